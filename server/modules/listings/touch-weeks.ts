import type { Listing } from '@tidecall/domain/schemas/listings';
import { newId } from '../../database/columns';
import type { Tx } from '../../database/transact';

/** Outdates every server's copy of these listings' weeks. Whatever changes a listing must call it. */
export async function touchWeeks(
  { db }: Tx,
  listings: readonly Pick<Listing, 'weekStart'>[],
): Promise<void> {
  const weeks = [...new Set(listings.map((listing) => listing.weekStart))].sort();
  if (weeks.length === 0) return;

  const version = newId();
  await db
    .insertInto('weeks')
    .values(weeks.map((weekStart) => ({ weekStart, version })))
    .onConflict((conflict) => conflict.column('weekStart').doUpdateSet({ version }))
    .execute();
}
