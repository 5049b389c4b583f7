import { fromThousandths } from '@tidecall/domain/quantity';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database, Tables } from '../../database/tables';
import { notFound } from '../../refuse';
import { PRODUCT_COLUMNS } from '../harvest/queries';

export function selectLots(
  db: Database,
): SelectQueryBuilder<Tables, 'lots' | 'listings' | 'harvesters' | 'harvestRequests', Lot> {
  return db
    .selectFrom('lots')
    .innerJoin('listings', 'listings.id', 'lots.listingId')
    .innerJoin('harvesters', 'harvesters.id', 'lots.harvesterId')
    .innerJoin('harvestRequests', 'harvestRequests.listingId', 'lots.listingId')
    .selectAll('lots')
    .select(PRODUCT_COLUMNS)
    .select('harvestRequests.id as requestId');
}

/** A selected row has a lot's fields, but its quantities are still thousandths. */
export function toLot(row: Lot): Lot {
  return {
    ...row,
    increment: fromThousandths(row.increment),
    actualQty: fromThousandths(row.actualQty),
  };
}

export async function getLot({ db }: Context, id: string): Promise<Lot> {
  const row = await selectLots(db).where('lots.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('lot');
  return toLot(row);
}
