import type {
  Attempt,
  CardPayment,
  Correction,
  Invoice,
  InvoiceLine,
  Parties,
} from '@tidecall/domain/schemas/invoices';
import type { Instant, Thousandths } from '../columns';

/** A sum in cents, which can pass 32 bits. PostgreSQL's driver gives such a column as text. */
type Cents = number | string;

type Sums = 'subtotal' | 'gst' | 'total';

export interface InvoiceRow
  extends
    Omit<Invoice, keyof Parties | Sums | 'lines' | 'lastAttempt' | 'corrections'>,
    Record<Sums, Cents> {
  /** `Parties`, as JSON: the seller and the buyer as they were on the day. */
  parties: string;
  gstPercent: Thousandths;
  /** The status, less the steps of a card payment, so that each list reads one run of an index. */
  standing: 'unpaid' | 'paid' | 'void';
  lastAttemptId: string | null;
}

interface InvoiceLineRow extends Omit<InvoiceLine, 'lotId' | 'amount'> {
  invoiceId: string;
  position: number;
  deliveredQty: Thousandths;
  amount: Cents;
}

export interface AttemptRow extends Attempt, CardPayment {
  /** Also the payment's id at the processor. */
  id: string;
  invoiceId: string;
  /** The processor gives it only once. */
  checkoutUrl: string | null;
  /** Until then, one server is asking the processor for the link, and the others wait. */
  claimedUntil: Instant | null;
  expiresAt: Instant;
  createdAt: Instant;
}

export interface InvoiceTables {
  invoices: InvoiceRow;
  invoiceLines: InvoiceLineRow;
  invoiceCorrections: Correction & { id: string; invoiceId: string };
  paymentAttempts: AttemptRow;
}
