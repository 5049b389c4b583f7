import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, noteField, optionalNameField } from './fields';
import { marketSchema } from './market';
import { orderLineSchema } from './orders';
import { pageQuerySchema } from './pages';

export const invoiceLineSchema = orderLineSchema
  .pick({
    species: true,
    category: true,
    form: true,
    harvesterName: true,
    unit: true,
    unitPrice: true,
  })
  .extend({
    /** The order line that it bills. */
    lineId: z.string(),
    deliveredQty: z.number(),
    amount: z.int(),
    /** As it was known when the invoice was issued. */
    lotCode: z.string().nullable(),
    /** The way to the traceability card. Alone on the line, it can still arrive later. */
    lotId: z.string().nullable(),
  });
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export const partiesSchema = z.object({
  seller: marketSchema.shape.seller.extend({ gstNumber: z.string().nullable() }),
  buyer: z.object({ name: z.string(), address: z.string(), email: z.string() }),
});
export type Parties = z.output<typeof partiesSchema>;

const attemptSchema = z.object({
  /** `mismatched`: a card was charged, but not what was owed. `settled`: an operator saw to that. */
  status: z.enum(['processing', 'paid', 'failed', 'cancelled', 'mismatched', 'settled']),
  reason: z.string().nullable(),
});
export type Attempt = z.output<typeof attemptSchema>;

const paymentSchema = z.object({
  paidAt: z.iso.datetime().nullable(),
  paymentMethod: z.enum(['card', 'cheque', 'e_transfer']).nullable(),
  /** The processor's id of the payment, or what the operator noted, such as a cheque's number. */
  paymentRef: z.string().nullable(),
});

/** A reversal keeps the payment that it took back. */
const correctionSchema = paymentSchema.extend({
  /** A cheque or e-transfer was taken back, or a charge of the wrong amount was settled by hand. */
  kind: z.enum(['reversed', 'settled']),
  reason: z.string(),
  createdAt: z.iso.datetime(),
});
export type Correction = z.output<typeof correctionSchema>;

export const invoiceSchema = partiesSchema.extend({
  id: z.string(),
  number: z.string(),
  restaurantId: z.string(),
  orderId: z.string(),
  orderNumber: z.int(),
  /** The order's delivery day. With `restaurantId`, it names the stop. */
  deliveryDate: z.iso.date(),
  status: z.enum(['open', 'processing', 'paid', 'failed', 'void']),
  issuedAt: z.iso.datetime(),
  issueDate: z.iso.date(),
  dueDate: z.iso.date(),
  /** Only what was delivered. */
  lines: z.array(invoiceLineSchema),
  subtotal: z.int(),
  gstPercent: z.number(),
  gst: z.int(),
  total: z.int(),
  ...paymentSchema.shape,
  /** The latest try at paying by card. */
  lastAttempt: attemptSchema.nullable(),
  /** Oldest first. */
  corrections: z.array(correctionSchema),
  voidedAt: z.iso.datetime().nullable(),
  voidReason: z.string().nullable(),
});
export type Invoice = z.output<typeof invoiceSchema>;
export type InvoiceStatus = Invoice['status'];
export type PaymentMethod = NonNullable<Invoice['paymentMethod']>;

export const restaurantFilterSchema = z.object({
  /** For operators: one restaurant's. */
  restaurantId: idField.optional(),
});
export type RestaurantFilter = z.output<typeof restaurantFilterSchema>;

export const invoiceQuerySchema = pageQuerySchema.extend(restaurantFilterSchema.shape).extend({
  /** `unpaid` is all that is owed. `overdue` and `processing` are parts of it. */
  state: z
    .enum(
      ['unpaid', 'overdue', 'processing', 'paid', 'void'],
      'The state must be unpaid, overdue, processing, paid or void.',
    )
    .optional(),
});
export type InvoiceQuery = z.output<typeof invoiceQuerySchema>;

const tallySchema = z.object({ count: z.int(), total: z.int() });

/** What is overdue is part of what is owed. */
export const balanceSchema = z.object({ owed: tallySchema, overdue: tallySchema });
export type Balance = z.output<typeof balanceSchema>;

const NO_REASON = 'Give the reason. The restaurant will see it.';

export const reasonSchema = z.object({
  reason: z
    .string(NO_REASON)
    .pipe(noteField.unwrap())
    .pipe(
      z.string(NO_REASON).max(LIMITS.reasonLength, 'Keep a reason to 500 characters or fewer.'),
    ),
});
export type Reason = z.output<typeof reasonSchema>;

export const directPaymentSchema = z.object({
  method: z.enum(['cheque', 'e_transfer'], 'Choose cheque or e-transfer.'),
  reference: optionalNameField.optional(),
});
export type DirectPayment = z.output<typeof directPaymentSchema>;

export const settlementSchema = reasonSchema.extend({
  /** `paid`: the difference is made good. `open`: the charge is refunded, so the invoice is owed. */
  outcome: z.enum(['paid', 'open'], 'Choose whether the invoice is now paid or still open.'),
});
export type Settlement = z.output<typeof settlementSchema>;

export const cardPaymentSchema = z.object({
  /** Where the card page leads afterwards: `/invoice/:id`, or `tidecall://invoice/:id`. */
  returnTo: z.enum(['web', 'app'], 'Return to web or app.').default('web'),
});
export type CardPayment = z.output<typeof cardPaymentSchema>;

export const cardCheckoutSchema = z.object({ invoice: invoiceSchema, checkoutUrl: z.string() });
export type CardCheckout = z.output<typeof cardCheckoutSchema>;
