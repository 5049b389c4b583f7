import type { Lot } from './schemas/harvest';
import type { Invoice } from './schemas/invoices';

/** Once paid, an invoice is its own receipt. */
export function invoiceTitle({ status }: Pick<Invoice, 'status'>): string {
  return status === 'paid' ? 'Receipt' : 'Invoice';
}

export function invoiceFileName({ number, status }: Pick<Invoice, 'number' | 'status'>): string {
  return status === 'paid' ? `${number}-receipt.pdf` : `${number}.pdf`;
}

export function cardFileName({ code }: Pick<Lot, 'code'>): string {
  return `${code}.pdf`;
}
