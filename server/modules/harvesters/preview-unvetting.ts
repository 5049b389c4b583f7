import { dayOf } from '@tidecall/domain/calendar';
import type { Unvetting } from '@tidecall/domain/schemas/harvesters';
import type { Context } from '../../context';
import { countRows } from '../../database/count-rows';
import { isFutureListingOf, isUnharvested } from '../listings/withdraw-listing';
import { getHarvester } from './queries';

export async function previewUnvetting(context: Context, id: string): Promise<Unvetting> {
  const { db, clock } = context;
  const harvester = await getHarvester(context, id);
  const listings = db
    .selectFrom('listings')
    .select('listings.id')
    .where(isFutureListingOf(harvester.id, dayOf(clock.now())))
    .where(isUnharvested);
  const restaurants = db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select('orders.restaurantId')
    .distinct()
    .where('orderLines.listingId', 'in', listings)
    .where('orders.status', '!=', 'cancelled');
  return {
    listingCount: await countRows(db, listings),
    restaurantCount: await countRows(db, restaurants),
  };
}
