import type { IncomingHttpHeaders } from 'node:http';
import { SECOND } from '@tidecall/domain/calendar';

export const CURRENCY = 'CAD';

/** The longest that one call may take. Pay can make several before the app gives up at 15 seconds. */
export const PROCESSOR_TIMEOUT = 5 * SECOND;

interface NewPayment {
  id: string;
  /** In cents. */
  amount: number;
  description: string;
  returnUrl: string;
  /** How long the card page stays open, in milliseconds. */
  lifetime: number;
}

export interface Payment {
  /** `failed` and `cancelled` mean that nothing was or can be charged. */
  outcome: 'pending' | 'charged' | 'failed' | 'cancelled';
  amount: number;
  currency: string;
  /** Why it failed, in the processor's words. */
  reason: string | null;
}

export type CancelReason = 'requested_by_customer' | 'abandoned';

/** The processor did not answer, or not in a way that can be relied on. */
export class ProcessorError extends Error {}

export interface PaymentProcessor {
  /** Gives the card page's address, or null if a payment already has this id. */
  start(payment: NewPayment): Promise<string | null>;
  /** Null if no payment has this id. */
  lookUp(id: string, signal?: AbortSignal): Promise<Payment | null>;
  /** Only asks. It may be too late, so a look-up has to say how the payment ended. */
  cancel(id: string, reason: CancelReason): Promise<void>;
  /** Null unless the processor signed it. An event that is about no payment has no id. */
  readWebhook(body: Buffer, headers: IncomingHttpHeaders): { paymentId?: string } | null;
}
