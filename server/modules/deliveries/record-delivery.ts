import { deliveryBar } from '@tidecall/domain/delivery-rules';
import { isUnfilled } from '@tidecall/domain/order-states';
import { toThousandths } from '@tidecall/domain/quantity';
import type { Delivery, NewDelivery } from '@tidecall/domain/schemas/deliveries';
import type { Context } from '../../context';
import { transact, type Tx } from '../../database/transact';
import { checkState } from '../../refuse';
import { issueInvoice } from '../invoices/issue-invoice';
import { getInvoice } from '../invoices/queries';
import { notify } from '../notices/notify';
import { moveOrder } from '../orders/move-order';
import { getOrder } from '../orders/queries';
import { nothingDelivered } from './news';
import { checkWeights, weighLines, type Weighed } from './weigh-lines';

/** Only a line that got some of a lot has its card. */
async function saveWeight({ db }: Tx, { line, qty }: Weighed): Promise<void> {
  const lot = db.selectFrom('lots').select('id').where('listingId', '=', line.listingId);
  await db
    .updateTable('orderLines')
    .set({ deliveredQty: toThousandths(qty), lotId: qty > 0 ? lot : null })
    .where('id', '=', line.id)
    .execute();
}

/** The same delivery sent again, as after a dropped connection, returns the invoice that it made. */
export function recordDelivery(context: Context, delivery: NewDelivery): Promise<Delivery> {
  return transact(context, async (tx) => {
    const before = await getOrder(tx, delivery.orderId);
    const { id } = before;
    const weighed = weighLines(before, delivery);
    const repeated = weighed.every(({ line, qty }) => line.deliveredQty === qty);
    if (repeated && before.invoiceId) {
      return { order: before, invoice: await getInvoice(tx, before.invoiceId) };
    }
    checkState(deliveryBar(before));
    checkWeights(weighed, delivery);
    const empty = weighed.every(({ qty }) => qty === 0);
    if (empty && (repeated || isUnfilled(before))) return { order: before, invoice: null };

    await moveOrder(tx, before, 'delivered');
    for (const each of weighed) await saveWeight(tx, each);
    if (empty) await notify(tx, [nothingDelivered(before)]);
    const invoice = empty ? null : await issueInvoice(tx, await getOrder(tx, id));
    return { order: await getOrder(tx, id), invoice };
  });
}
