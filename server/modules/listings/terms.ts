import { weekOf, type Day } from '@tidecall/domain/calendar';
import { LIMITS } from '@tidecall/domain/limits';
import type { ListingTerms, TermFault } from '@tidecall/domain/listing-rules';
import { toThousandths } from '@tidecall/domain/quantity';
import { Refusal } from '@tidecall/domain/refusal';
import type { ListingRow } from '../../database/tables/listings';
import type { Tx } from '../../database/transact';

export function checkTerms(fault: TermFault | undefined): void {
  if (fault) throw new Refusal('invalid', fault.message, { field: fault.field });
}

export function termColumns(
  terms: ListingTerms,
): Pick<ListingRow, keyof ListingTerms | 'weekStart'> {
  return {
    ...terms,
    weekStart: weekOf(terms.harvestDay),
    increment: toThousandths(terms.increment),
    estQty: toThousandths(terms.estQty),
  };
}

/** For after a listing has joined the week. */
export async function checkWeekSize({ db }: Tx, weekStart: Day): Promise<void> {
  const surplus = await db
    .selectFrom('listings')
    .select('weekStart')
    .where('weekStart', '=', weekStart)
    .limit(1)
    .offset(LIMITS.listingsPerWeek)
    .executeTakeFirst();
  if (surplus) throw new Refusal('conflict', 'A week can have at most 2,000 listings.');
}
