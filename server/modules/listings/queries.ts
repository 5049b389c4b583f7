import { deliveryDayOf } from '@tidecall/domain/calendar';
import { fromThousandths } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database, Filter, Tables } from '../../database/tables';
import type { ListingRow } from '../../database/tables/listings';
import { notFound } from '../../refuse';

type Row = ListingRow & Pick<Listing, 'harvesterName'>;

export function selectListings(
  db: Database,
  filter: Filter<'listings'>,
): SelectQueryBuilder<Tables, 'listings' | 'harvesters', Row> {
  return db
    .selectFrom('listings')
    .where(filter)
    .innerJoin('harvesters', 'harvesters.id', 'listings.harvesterId')
    .selectAll('listings')
    .select('harvesters.publicName as harvesterName');
}

export function toListing(stored: Row): Listing {
  const { publishedAt, aggregatedAt, plannedCutoffAt, postponedFrom, copiedFromId, ...row } =
    stored;
  return {
    ...row,
    increment: fromThousandths(row.increment),
    estQty: fromThousandths(row.estQty),
    reservedQty: fromThousandths(row.reservedQty),
    deliveryDate: deliveryDayOf(row.harvestDay),
  };
}

/** Closing soonest first. */
export async function findListings(
  { db }: Context,
  filter: Filter<'listings'>,
): Promise<Listing[]> {
  const rows = await selectListings(db, filter)
    .orderBy('listings.cutoffAt')
    .orderBy('listings.id')
    .execute();
  return rows.map(toListing);
}

export async function getListing(context: Context, id: string): Promise<Listing> {
  const [listing] = await findListings(context, (eb) => eb('listings.id', '=', id));
  if (!listing) throw notFound('listing');
  return listing;
}

/** How a listing stood before the weather or an early close changed it. */
export function getPlan(
  { db }: Context,
  id: string,
): Promise<Pick<ListingRow, 'plannedCutoffAt' | 'postponedFrom'>> {
  return db
    .selectFrom('listings')
    .select(['plannedCutoffAt', 'postponedFrom'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
