import { OVERVIEW_CAP, type Aggregation } from '@tidecall/domain/schemas/aggregation';
import type { Context } from '../../context';
import { countRows } from '../../database/count-rows';
import { selectListings, toListing } from '../listings/queries';

export async function readNextCutoff({ db }: Context): Promise<Aggregation['nextCutoff']> {
  const published = selectListings(db, (eb) => eb('listings.status', '=', 'published'));
  const soonest = await published.orderBy('cutoffAt').limit(1).executeTakeFirst();
  if (!soonest) return null;

  const closing = published.where('cutoffAt', '=', soonest.cutoffAt);
  const rows = await closing
    .orderBy((eb) => eb('reservedQty', '=', 0))
    .orderBy('listings.id')
    .limit(OVERVIEW_CAP)
    .execute();
  return {
    cutoffAt: soonest.cutoffAt,
    listingCount: await countRows(db, closing),
    orderedCount: await countRows(db, closing.where('reservedQty', '>', 0)),
    listings: rows.map(toListing),
  };
}
