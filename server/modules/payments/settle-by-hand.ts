import { needsSettling } from '@tidecall/domain/invoice-states';
import { Refusal } from '@tidecall/domain/refusal';
import type { Invoice, Settlement } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { markPaid } from '../invoices/mark-paid';
import { reopenInvoice } from '../invoices/move-invoice';
import { invoiceReopened } from '../invoices/news';
import { noteCorrection } from '../invoices/note-correction';
import { getInvoice } from '../invoices/queries';
import { tellAccounts } from '../invoices/tell-accounts';
import { getLastAttempt, saveAttempt } from './queries';

/** Ends the wait after a charge of the wrong amount. The money itself is moved at the processor. */
export function settleByHand(
  context: Context,
  id: string,
  { outcome, reason }: Settlement,
): Promise<Invoice> {
  return transact(context, async (tx) => {
    const invoice = await getInvoice(tx, id);
    if (!needsSettling(invoice)) {
      throw new Refusal('conflict', 'This invoice has no wrong charge to settle.');
    }
    const attempt = await getLastAttempt(tx, id);
    await saveAttempt(tx, attempt.id, { status: 'settled' });
    await noteCorrection(tx, id, { kind: 'settled', reason });
    if (outcome === 'paid') return markPaid(tx, invoice, 'card', attempt.id);

    const reopened = await reopenInvoice(tx, invoice);
    await tellAccounts(tx, reopened, invoiceReopened(reopened, reason));
    return reopened;
  });
}
