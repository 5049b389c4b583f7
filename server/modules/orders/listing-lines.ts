import type { ListingLine } from '@tidecall/domain/schemas/desk';
import type { Context } from '../../context';
import { selectQueue, withQuantities } from './queue';

/** A listing's queue, with what an operator needs to know of each line's order. */
export async function readListingLines({ db }: Context, listingId: string): Promise<ListingLine[]> {
  const rows = await selectQueue(db, listingId)
    .innerJoin('restaurants', 'restaurants.id', 'orders.restaurantId')
    .select(['unitPrice', 'orders.status as orderStatus', 'restaurants.name as restaurantName'])
    .select((eb) => {
      const neighbour = eb
        .selectFrom('orderLines as other')
        .select('other.id')
        .whereRef('other.orderId', '=', 'orders.id')
        .whereRef('other.id', '!=', 'orderLines.id')
        .where('other.shortfall', 'is distinct from', 'withdrawn');
      return eb.exists(neighbour).as('sharesOrder');
    })
    .execute();
  return rows.map((row) => ({ ...withQuantities(row), sharesOrder: Boolean(row.sharesOrder) }));
}
