import { formatMoney } from '@tidecall/domain/money';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { asSentence } from '@tidecall/domain/words';
import { CURRENCY, type Payment } from '../../adapters/payment-processor';
import { aboutInvoice } from '../invoices/news';
import type { News } from '../notices/notify';

export function cardDeclined(invoice: Invoice, reason: string): News {
  return {
    ...aboutInvoice(invoice),
    subject: `Card declined for ${invoice.number}`,
    message: `The card for invoice ${invoice.number} was declined: ${asSentence(reason)} Nothing was charged, and you can try again.`,
  };
}

/** `owed` is what the invoice was waiting for from this payment, which may be nothing. */
export function mismatchReason({ amount, currency }: Payment, owed: number | null): string {
  const charged = `A card was charged ${formatMoney(amount)} ${currency}`;
  return owed === null
    ? `${charged} after its payment had been called off.`
    : `${charged}, but the invoice is for ${formatMoney(owed)} ${CURRENCY}.`;
}

export function wrongAmount(invoice: Invoice, paymentId: string, reason: string): News {
  return {
    ...aboutInvoice(invoice),
    to: 'operators',
    subject: `Wrong amount charged for ${invoice.number}`,
    message: `${reason} Check payment ${paymentId} at the processor, then settle ${invoice.number} by hand.`,
  };
}

export function strayCharge(invoice: Invoice, paymentId: string, reason: string): News {
  return {
    ...aboutInvoice(invoice),
    to: 'operators',
    subject: `A charge to refund for ${invoice.number}`,
    message: `${reason} It does not pay ${invoice.number}, so refund payment ${paymentId} at the processor.`,
  };
}
