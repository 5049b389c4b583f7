import type { Invoice, PaymentMethod } from '@tidecall/domain/schemas/invoices';
import { toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';
import { moveInvoice } from './move-invoice';
import { invoicePaid } from './news';
import { tellAccounts } from './tell-accounts';

/** Pays an invoice, and sends its receipt. */
export async function markPaid(
  tx: Tx,
  invoice: Invoice,
  paymentMethod: PaymentMethod,
  paymentRef: string | null,
): Promise<Invoice> {
  const paidAt = toInstant(tx.now);
  const paid = await moveInvoice(tx, invoice, 'paid', { paidAt, paymentMethod, paymentRef });
  await tellAccounts(tx, paid, invoicePaid(paid, paymentMethod));
  return paid;
}
