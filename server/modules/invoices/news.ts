import { PAYMENT_WORDS } from '@tidecall/domain/invoice-states';
import { formatMoney } from '@tidecall/domain/money';
import type { Invoice, PaymentMethod } from '@tidecall/domain/schemas/invoices';
import { formatDay } from '@tidecall/domain/time-words';
import { asSentence } from '@tidecall/domain/words';
import type { News } from '../notices/notify';

/** Addresses news of an invoice to its restaurant. */
export function aboutInvoice(invoice: Invoice): Omit<News, 'subject' | 'message'> {
  return {
    to: { restaurantId: invoice.restaurantId },
    record: { type: 'invoice', id: invoice.id },
    orderId: invoice.orderId,
    facts: [
      { label: 'Billed to', value: invoice.buyer.name },
      { label: 'Order', value: String(invoice.orderNumber) },
      { label: 'Subtotal', value: formatMoney(invoice.subtotal) },
      { label: `GST ${invoice.gstPercent}%`, value: formatMoney(invoice.gst) },
      { label: 'Total', value: formatMoney(invoice.total) },
    ],
  };
}

function amountDue({ total, dueDate }: Invoice): string {
  return `${formatMoney(total)}, due ${formatDay(dueDate)}`;
}

export function invoiceIssued(invoice: Invoice): News {
  return {
    ...aboutInvoice(invoice),
    subject: `Invoice ${invoice.number}`,
    message: `Order ${invoice.orderNumber} is delivered. Invoice ${invoice.number} is for ${amountDue(invoice)}.`,
    figure: formatMoney(invoice.total),
  };
}

export function invoicePaid(invoice: Invoice, method: PaymentMethod): News {
  return {
    ...aboutInvoice(invoice),
    subject: `Receipt for ${invoice.number}`,
    message: `Invoice ${invoice.number} is paid: ${formatMoney(invoice.total)} ${PAYMENT_WORDS[method].phrase}. Thank you.`,
    figure: formatMoney(invoice.total),
  };
}

export function invoiceVoided(invoice: Invoice, reason: string): News {
  return {
    ...aboutInvoice(invoice),
    subject: `Invoice ${invoice.number} is void`,
    message: `Invoice ${invoice.number} was voided, and nothing is owed on it. Reason: ${asSentence(reason)}`,
  };
}

export function invoiceReopened(invoice: Invoice, reason: string): News {
  return {
    ...aboutInvoice(invoice),
    subject: `Invoice ${invoice.number} is open again`,
    message: `Invoice ${invoice.number} is open again, for ${amountDue(invoice)}. Reason: ${asSentence(reason)}`,
  };
}
