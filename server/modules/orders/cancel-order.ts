import { cancelBar } from '@tidecall/domain/order-states';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkState } from '../../refuse';
import { lockListings } from '../listings/queries';
import { touchWeeks } from '../listings/touch-weeks';
import { notify } from '../notices/notify';
import { moveOrder } from './move-order';
import { orderCancelledByMarket } from './news';
import { getOrder } from './queries';
import { readOrder } from './read-order';
import { releaseStock } from './stock';

export function cancelOrder(context: Context, user: User, id: string): Promise<Order> {
  return transact(context, async (tx) => {
    const listingIds = (await readOrder(tx, user, id)).lines.map((line) => line.listingId);
    const listings = await lockListings(tx, (eb) => eb('listings.id', 'in', listingIds));

    // Read again under the locks, without which a cutoff or a withdrawal could still change it.
    const order = await getOrder(tx, id);
    checkState(cancelBar(order, tx.now));

    await moveOrder(tx, order, 'cancelled');
    await releaseStock(tx, order.lines);
    if (user.role === 'operator') await notify(tx, [orderCancelledByMarket(order)]);
    await touchWeeks(tx, listings);
    return getOrder(tx, id);
  });
}
