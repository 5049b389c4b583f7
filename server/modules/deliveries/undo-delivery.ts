import { deliveryBar } from '@tidecall/domain/delivery-rules';
import { statusFromLines } from '@tidecall/domain/order-states';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkState } from '../../refuse';
import { findRequestOf } from '../harvest/queries';
import { getLot } from '../lots/queries';
import { shareCatch } from '../lots/share-catch';
import { notify } from '../notices/notify';
import { moveOrder } from '../orders/move-order';
import { getOrder } from '../orders/queries';
import { saveLines } from '../orders/queue';
import { stillToCome } from './news';

/** Puts an order back on its round, once any invoice for it is void. A repeat changes nothing. */
export function undoDelivery(context: Context, id: string): Promise<Order> {
  return transact(context, async (tx) => {
    const order = await getOrder(tx, id);
    checkState(deliveryBar(order));
    if (order.status !== 'delivered') return order;

    const { lines } = order;
    await moveOrder(tx, order, statusFromLines({ status: 'forwarded', lines }, true));
    await saveLines(tx, lines, { deliveredQty: null });
    await notify(tx, [stillToCome(order)]);
    for (const { listingId } of lines) {
      const request = await findRequestOf(tx, listingId);
      if (request?.lotId) await shareCatch(tx, request, await getLot(tx, request.lotId));
    }
    return getOrder(tx, id);
  });
}
