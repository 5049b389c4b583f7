import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { CURRENCY, type Payment } from '../../adapters/payment-processor';
import type { Context } from '../../context';
import type { AttemptRow } from '../../database/tables/invoices';
import { transact, type Tx } from '../../database/transact';
import { markPaid } from '../invoices/mark-paid';
import { moveInvoice, reopenInvoice } from '../invoices/move-invoice';
import { getInvoice } from '../invoices/queries';
import { notify } from '../notices/notify';
import { cardDeclined, mismatchReason, strayCharge, wrongAmount } from './news';
import { getAttempt, saveAttempt } from './queries';

async function takeCharge(tx: Tx, invoice: Invoice, id: string, charge: Payment): Promise<void> {
  if (charge.amount === invoice.total && charge.currency === CURRENCY) {
    await saveAttempt(tx, id, { status: 'paid', reason: null });
    await markPaid(tx, invoice, 'card', id);
    return;
  }
  // The invoice stays in processing, so that no one pays or voids it while that money is out.
  const reason = mismatchReason(charge, invoice.total);
  await saveAttempt(tx, id, { status: 'mismatched', reason });
  await notify(tx, [wrongAmount(invoice, id, reason)]);
}

/** A processor may let a declined payment be tried again on its old page. */
async function takeLateCharge(
  tx: Tx,
  invoice: Invoice,
  id: string,
  charge: Payment,
): Promise<void> {
  if (invoice.status === 'open') {
    const resumed = await moveInvoice(tx, invoice, 'processing', { lastAttemptId: id });
    return takeCharge(tx, resumed, id, charge);
  }
  const reason = mismatchReason(charge, null);
  await saveAttempt(tx, id, { status: 'mismatched', reason });
  await notify(tx, [strayCharge(invoice, id, reason)]);
}

/** Acts on what the processor has said of an attempt. Hearing the same again changes nothing. */
export function settleAttempt(
  context: Context,
  { id, invoiceId }: AttemptRow,
  word: Payment | { outcome: 'cancelled' },
): Promise<void> {
  return transact(context, async (tx) => {
    const invoice = await getInvoice(tx, invoiceId);
    const { status } = await getAttempt(tx, id);

    if (word.outcome === 'charged' && (status === 'failed' || status === 'cancelled')) {
      return takeLateCharge(tx, invoice, id, word);
    }
    if (status !== 'processing') return;
    if (word.outcome === 'charged') return takeCharge(tx, invoice, id, word);
    if (word.outcome === 'pending') return;

    const reason = word.outcome === 'failed' ? (word.reason ?? 'The bank gave no reason') : null;
    await saveAttempt(tx, id, { status: word.outcome, reason });
    await reopenInvoice(tx, invoice);
    if (reason) await notify(tx, [cardDeclined(invoice, reason)]);
  });
}
