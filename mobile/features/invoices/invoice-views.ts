import type { Day } from '@tidecall/domain/calendar';
import { isOverdue, isOwed } from '@tidecall/domain/invoice-states';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { InvoiceView } from './invoices-api';

export interface StateView extends Pick<InvoiceView, 'state'> {
  name: string;
  empty: { title: string; message: string };
}

export function isInState(invoice: Invoice, state: InvoiceView['state'], today: Day): boolean {
  if (state === 'unpaid') return isOwed(invoice);
  return state === 'overdue' ? isOverdue(invoice, today) : invoice.status === state;
}

export const ALL_INVOICES: StateView = {
  name: 'All',
  empty: {
    title: 'No invoices yet',
    message: 'Each delivery brings one, for the weight delivered, with 14 days to pay.',
  },
};

export const BUYER_VIEWS: readonly StateView[] = [
  ALL_INVOICES,
  {
    state: 'unpaid',
    name: 'Open',
    empty: { title: 'Nothing is owed', message: 'The next invoice comes with the next delivery.' },
  },
  {
    state: 'overdue',
    name: 'Overdue',
    empty: {
      title: 'Nothing is overdue',
      message: 'An open invoice shows here after its due date.',
    },
  },
  {
    state: 'paid',
    name: 'Paid',
    empty: {
      title: 'No receipts yet',
      message: 'Once an invoice is paid, it is kept here as a receipt.',
    },
  },
];

export const OPERATOR_VIEWS: readonly StateView[] = [
  ...BUYER_VIEWS,
  {
    state: 'processing',
    name: 'Processing',
    empty: {
      title: 'No card payments under way',
      message: 'One shows here until the bank decides, or until you settle a wrong charge.',
    },
  },
  {
    state: 'void',
    name: 'Void',
    empty: {
      title: 'No void invoices',
      message: 'One that you void is kept here, with its reason.',
    },
  },
];
