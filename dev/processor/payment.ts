import * as z from 'zod';

export const TEST_CARDS = { accepted: '4242 4242 4242 4242', declined: '4000 0000 0000 0002' };

/** The fields that Tidecall sends, with the limits that Hyperswitch's API description gives them. */
export const newPaymentSchema = z.strictObject({
  payment_id: z.string().length(30),
  amount: z.int().min(0),
  currency: z.string().length(3),
  description: z.string(),
  confirm: z.literal(false),
  payment_link: z.literal(true),
  return_url: z.url().max(2048),
  session_expiry: z.int32().min(0).default(900),
});

export interface Payment {
  payment_id: string;
  status: string;
  amount: number;
  currency: string;
  description: string;
  return_url: string;
  expires_on: string;
  error_message: string | null;
}

export const UNPAID = 'requires_payment_method';

/** The statuses from which Hyperswitch's API description allows a payment to be cancelled. */
export const CANCELLABLE = [
  UNPAID,
  'requires_confirmation',
  'requires_customer_action',
  'requires_capture',
];

/** An expired link takes no card, but its payment stays unpaid until someone cancels it. */
export function takesCard({ status, expires_on }: Payment, now: number): boolean {
  return status === UNPAID && now < Date.parse(expires_on);
}

/** What the bank says to a card. Any number but the two test cards gets no answer. */
export function verdictOn(card: string): Pick<Payment, 'status' | 'error_message'> | undefined {
  const is = (known: string): boolean => card.replace(/\D/g, '') === known.replace(/\D/g, '');
  if (is(TEST_CARDS.accepted)) return { status: 'succeeded', error_message: null };
  if (is(TEST_CARDS.declined)) return { status: 'failed', error_message: 'Insufficient funds' };
  return undefined;
}
