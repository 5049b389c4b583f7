import { cancelBar } from '@tidecall/domain/order-states';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkState } from '../../refuse';
import { touchWeeks } from '../listings/touch-weeks';
import { notify } from '../notices/notify';
import { moveOrder } from './move-order';
import { orderCancelledByMarket } from './news';
import { getOrder } from './queries';
import { readOrder } from './read-order';
import { releaseStock } from './stock';

export function cancelOrder(context: Context, user: User, id: string): Promise<Order> {
  return transact(context, async (tx) => {
    const order = await readOrder(tx, user, id);
    checkState(cancelBar(order, tx.now));

    await moveOrder(tx, order, 'cancelled');
    const asCancelled = JSON.stringify({ cutoffAt: order.cutoffAt, lines: order.lines });
    await tx.db.updateTable('orders').set({ asCancelled }).where('id', '=', id).execute();
    await releaseStock(tx, order.lines);
    if (user.role === 'operator') await notify(tx, [orderCancelledByMarket(order)]);
    await touchWeeks(tx, [order]);
    return getOrder(tx, id);
  });
}
