import { addDays, dayOf, type Day } from './calendar';
import type { Invoice, InvoiceStatus, PaymentMethod } from './schemas/invoices';

/** Where an invoice may go from each state. */
export const INVOICE_MOVES: Record<InvoiceStatus, readonly InvoiceStatus[]> = {
  open: ['processing', 'paid', 'void'],
  processing: ['paid', 'failed'],
  // Passed through in one transaction, so no answer ever shows it.
  failed: ['open'],
  paid: ['open'],
  void: [],
};

export const PAYMENT_WORDS: Record<PaymentMethod, { name: string; phrase: string }> = {
  card: { name: 'Card', phrase: 'by card' },
  cheque: { name: 'Cheque', phrase: 'by cheque' },
  e_transfer: { name: 'E-transfer', phrase: 'by e-transfer' },
};

export const WITH_THE_BANK = 'The bank is still deciding on this payment. Check again in a minute.';

const DAYS_TO_PAY = 14;

export function invoiceDates(issuedAt: number): Pick<Invoice, 'issueDate' | 'dueDate'> {
  const issueDate = dayOf(issuedAt);
  return { issueDate, dueDate: addDays(issueDate, DAYS_TO_PAY) };
}

/** "INV-2027": the year of issue, in which invoices are counted. */
export function invoiceSeries(issueDate: Day): string {
  return `INV-${issueDate.slice(0, 4)}`;
}

export function isOwed({ status }: Pick<Invoice, 'status'>): boolean {
  return status !== 'paid' && status !== 'void';
}

/** Opening the card page does not make an invoice any less overdue. */
export function isOverdue(invoice: Pick<Invoice, 'status' | 'dueDate'>, today: Day): boolean {
  return isOwed(invoice) && invoice.dueDate < today;
}

type Standing = Pick<Invoice, 'status' | 'lastAttempt' | 'paymentMethod'>;

/** A card was charged the wrong amount, and the invoice waits for an operator. */
export function needsSettling({ status, lastAttempt }: Standing): boolean {
  return status === 'processing' && lastAttempt?.status === 'mismatched';
}

// Each of the rest says why something cannot be done, if it cannot.

export function cardBar(invoice: Standing): string | undefined {
  if (invoice.status === 'paid') return 'This invoice is already paid.';
  if (invoice.status === 'void') return 'This invoice is void, so nothing is owed on it.';
  return needsSettling(invoice)
    ? 'A card was charged the wrong amount for this invoice. The market has to settle that first.'
    : undefined;
}

export function directPaymentBar(invoice: Standing): string | undefined {
  if (invoice.status === 'open') return undefined;
  return cardBar(invoice) ?? 'A card payment is under way. Wait for it, or cancel it first.';
}

export function voidBar(invoice: Standing): string | undefined {
  return invoice.status === 'paid' ? 'A paid invoice cannot be voided.' : directPaymentBar(invoice);
}

export function reversalBar({ status, paymentMethod }: Standing): string | undefined {
  if (status !== 'paid') return 'This invoice has no payment to reverse.';
  return paymentMethod === 'card' ? 'Only a cheque or an e-transfer can be reversed.' : undefined;
}
