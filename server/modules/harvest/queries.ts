import { fromThousandths } from '@tidecall/domain/quantity';
import { FAILURE_REASONS } from '@tidecall/domain/request-states';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import type { Context } from '../../context';
import { optionalQty } from '../../database/columns';
import type { Database, Tables } from '../../database/tables';
import { notFound } from '../../refuse';

type Row = Omit<HarvestRequest, 'failureReason' | 'catchDefaults' | 'deliveryStarted'> &
  HarvestRequest['catchDefaults'] & { deliveryStarted: SqlBool };

/** What requests and lots both show of their listing and its harvester. */
export const PRODUCT_COLUMNS = [
  'harvesters.publicName as harvesterName',
  'listings.species',
  'listings.category',
  'listings.form',
  'listings.unit',
  'listings.increment',
  'listings.harvestDay',
] as const;

export function selectRequests(
  db: Database,
): SelectQueryBuilder<Tables, 'harvestRequests' | 'listings' | 'harvesters', Row> {
  return db
    .selectFrom('harvestRequests')
    .innerJoin('listings', 'listings.id', 'harvestRequests.listingId')
    .innerJoin('harvesters', 'harvesters.id', 'harvestRequests.harvesterId')
    .selectAll('harvestRequests')
    .select(PRODUCT_COLUMNS)
    .select(['listings.region as area', 'listings.harvestMethod as method', 'harvesters.vessel'])
    .select((eb) => {
      const lot = eb.selectFrom('lots').whereRef('lots.listingId', '=', 'listings.id');
      const delivery = eb
        .selectFrom('orderLines')
        .select('orderLines.listingId')
        .whereRef('orderLines.listingId', '=', 'listings.id')
        .where('orderLines.deliveredQty', 'is not', null);
      return [
        lot.select('lots.id').as('lotId'),
        lot.select('lots.code').as('lotCode'),
        eb.exists(delivery).as('deliveryStarted'),
      ];
    });
}

export function toRequest({ area, method, vessel, ...row }: Row): HarvestRequest {
  return {
    ...row,
    increment: fromThousandths(row.increment),
    totalQty: fromThousandths(row.totalQty),
    confirmedQty: optionalQty(row.confirmedQty),
    answeredQty: optionalQty(row.answeredQty),
    failureReason: row.failure && FAILURE_REASONS[row.failure],
    deliveryStarted: Boolean(row.deliveryStarted),
    catchDefaults: { area, method, vessel },
  };
}

export async function getRequest({ db }: Context, id: string): Promise<HarvestRequest> {
  const row = await selectRequests(db).where('harvestRequests.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('request');
  return toRequest(row);
}

/** By their listings' ids. */
export async function findRequestsOf(
  { db }: Context,
  listingIds: string[],
): Promise<Map<string, HarvestRequest>> {
  if (listingIds.length === 0) return new Map();
  const rows = await selectRequests(db).where('listings.id', 'in', listingIds).execute();
  return new Map(rows.map((row) => [row.listingId, toRequest(row)]));
}

export async function findRequestOf(
  context: Context,
  listingId: string,
): Promise<HarvestRequest | undefined> {
  return (await findRequestsOf(context, [listingId])).get(listingId);
}
