import * as z from 'zod';
import { LIMITS } from '../limits';
import { idField, priceField, quantityField } from './fields';
import { listingSchema } from './listings';
import { pageQuerySchema } from './pages';

export const orderLineSchema = listingSchema
  .pick({ species: true, category: true, form: true, unit: true, harvesterName: true })
  .extend({
    id: z.string(),
    orderId: z.string(),
    listingId: z.string(),
    requestedQty: z.number(),
    confirmedQty: z.number().nullable(),
    deliveredQty: z.number().nullable(),
    unitPrice: z.int(),
    lotId: z.string().nullable(),
    lotCode: z.string().nullable(),
    /** Why less is confirmed than was asked for. */
    shortfall: z.enum(['withdrawn', 'short_answer', 'short_catch']).nullable(),
  });
export type OrderLine = z.output<typeof orderLineSchema>;

export const orderSchema = z.object({
  id: z.string(),
  /** Short enough to say on the phone. */
  number: z.int(),
  restaurantId: z.string(),
  restaurantName: z.string(),
  weekStart: z.iso.date(),
  status: z.enum([
    'submitted',
    'forwarded',
    'partially_confirmed',
    'confirmed',
    'delivered',
    'cancelled',
  ]),
  deliveryDate: z.iso.date(),
  /** The earliest cutoff of its lines that are not withdrawn: it can be cancelled until then. */
  cutoffAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
  forwardedAt: z.iso.datetime().nullable(),
  confirmedAt: z.iso.datetime().nullable(),
  deliveredAt: z.iso.datetime().nullable(),
  cancelledAt: z.iso.datetime().nullable(),
  /** Its invoice, unless that is void. */
  invoiceId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  /** The rate on that invoice, which the market's may have left behind. */
  gstPercent: z.number().nullable(),
  lines: z.array(orderLineSchema),
});
export type Order = z.output<typeof orderSchema>;
export type OrderStatus = Order['status'];

export const checkoutSchema = z.object({
  lines: z
    .array(
      z.object({ listingId: idField, requestedQty: quantityField, unitPrice: priceField }),
      'An order needs its lines.',
    )
    .min(1, 'Your cart is empty.')
    .max(LIMITS.checkoutLines, 'A checkout can have at most 100 lines.'),
});
export type Checkout = z.output<typeof checkoutSchema>;

export const orderQuerySchema = pageQuerySchema.extend({
  /** By delivery day: `upcoming` soonest first, `past` latest first. */
  view: z.enum(['upcoming', 'past'], 'The view must be upcoming or past.').optional(),
  /** For operators: one restaurant's orders. */
  restaurantId: idField.optional(),
});
export type OrderQuery = z.output<typeof orderQuerySchema>;
