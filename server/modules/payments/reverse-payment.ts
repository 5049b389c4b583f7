import { reversalBar } from '@tidecall/domain/invoice-states';
import type { Invoice, Reason } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkState } from '../../refuse';
import { moveInvoice } from '../invoices/move-invoice';
import { invoiceReopened } from '../invoices/news';
import { noteCorrection } from '../invoices/note-correction';
import { getInvoice } from '../invoices/queries';
import { tellAccounts } from '../invoices/tell-accounts';

const UNPAID = { paidAt: null, paymentMethod: null, paymentRef: null, lastAttemptId: null };

/** Takes back a cheque that bounced, or a payment recorded on the wrong invoice. */
export function reversePayment(context: Context, id: string, { reason }: Reason): Promise<Invoice> {
  return transact(context, async (tx) => {
    const invoice = await getInvoice(tx, id);
    checkState(reversalBar(invoice));
    const { paidAt, paymentMethod, paymentRef } = invoice;
    await noteCorrection(tx, id, { kind: 'reversed', reason, paidAt, paymentMethod, paymentRef });
    const reopened = await moveInvoice(tx, invoice, 'open', UNPAID);
    await tellAccounts(tx, reopened, invoiceReopened(reopened, reason));
    return reopened;
  });
}
