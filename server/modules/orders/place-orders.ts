import { groupBy } from '@tidecall/domain/group-by';
import { ORDERING_PAUSED } from '@tidecall/domain/ordering';
import { sumQty } from '@tidecall/domain/quantity';
import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Checkout, Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { touchWeeks } from '../listings/touch-weeks';
import { notify } from '../notices/notify';
import { getRestaurantRow } from '../restaurants/queries';
import { findRepeat, hashCart } from './find-repeat';
import { insertOrder } from './insert-order';
import { orderPlaced } from './news';
import { findOrders } from './queries';
import { reserveStock } from './stock';

function mergeTwins(lines: Checkout['lines']): Checkout['lines'] {
  return [...groupBy(lines, (line) => line.listingId)].map(([listingId, twins]) => {
    const { unitPrice } = twins[0];
    if (twins.some((twin) => twin.unitPrice !== unitPrice)) {
      const message = 'This item is in the cart at two different prices.';
      throw new Refusal('conflict', message, { lines: [{ listingId, message }] });
    }
    return { listingId, unitPrice, requestedQty: sumQty(twins.map((twin) => twin.requestedQty)) };
  });
}

/** Turns a cart into one order for each delivery day, earliest first: all of them, or none. */
export function placeOrders(
  context: Context,
  { restaurantId }: User,
  { lines }: Checkout,
  checkoutKey: string | null = null,
): Promise<Order[]> {
  return transact(context, async (tx) => {
    if (!restaurantId) throw new Refusal('conflict', 'Set up your restaurant before you order.');
    const cart = mergeTwins(lines);
    const checkout = { restaurantId, checkoutKey, cartHash: checkoutKey && hashCart(cart) };

    const repeat = await findRepeat(tx, checkout);
    if (repeat) return repeat;
    const { orderingPaused } = await getRestaurantRow(tx, restaurantId);
    if (orderingPaused) throw new Refusal('conflict', ORDERING_PAUSED);

    const reservations = await reserveStock(tx, cart);
    reservations.sort((a, b) => a.listing.deliveryDate.localeCompare(b.listing.deliveryDate));
    const ids: string[] = [];
    for (const day of groupBy(reservations, ({ listing }) => listing.deliveryDate).values()) {
      ids.push(await insertOrder(tx, checkout, day));
    }

    const orders = await findOrders(tx, (eb) => eb('orders.id', 'in', ids));
    await notify(tx, orders.map(orderPlaced));
    await touchWeeks(tx, orders);
    return orders;
  });
}
