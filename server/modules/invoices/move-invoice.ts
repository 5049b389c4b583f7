import { INVOICE_MOVES } from '@tidecall/domain/invoice-states';
import type { Invoice, InvoiceStatus } from '@tidecall/domain/schemas/invoices';
import type { InvoiceRow } from '../../database/tables/invoices';
import type { Tx } from '../../database/transact';
import { getInvoice } from './queries';

/** All that can change on an invoice, besides its status. */
type Marks = Pick<
  InvoiceRow,
  'paidAt' | 'paymentMethod' | 'paymentRef' | 'lastAttemptId' | 'voidedAt' | 'voidReason'
>;

export async function moveInvoice(
  tx: Tx,
  invoice: Invoice,
  status: InvoiceStatus,
  marks: Partial<Marks> = {},
): Promise<Invoice> {
  if (!INVOICE_MOVES[invoice.status].includes(status)) {
    throw new Error(`An invoice cannot go from ${invoice.status} to ${status}.`);
  }
  const standing = status === 'paid' || status === 'void' ? status : 'unpaid';
  await tx.db
    .updateTable('invoices')
    .set({ ...marks, status, standing })
    .where('id', '=', invoice.id)
    .execute();
  return getInvoice(tx, invoice.id);
}

/** After a card payment that paid nothing. */
export async function reopenInvoice(tx: Tx, invoice: Invoice): Promise<Invoice> {
  return moveInvoice(tx, await moveInvoice(tx, invoice, 'failed'), 'open');
}
