import * as z from 'zod';
import { LIMITS } from '../limits';
import { dayField, idField, quantityField } from './fields';
import { invoiceSchema } from './invoices';
import { orderSchema } from './orders';
import { restaurantSchema } from './restaurants';

export const stopKeySchema = z.object({ day: dayField, restaurantId: idField });
export type StopKey = z.output<typeof stopKeySchema>;

/** One restaurant, with all its orders for one day. */
export const stopSchema = z.object({
  day: z.iso.date(),
  restaurant: restaurantSchema,
  /** `ready`: an order can be delivered now. `waiting`: what is left lacks a harvester's answer. */
  state: z.enum(['ready', 'waiting', 'done']),
  /** Its day has passed, and it is not done. */
  late: z.boolean(),
  orders: z.array(orderSchema),
  /** Those of its orders' invoices that are not void. */
  invoices: z.array(invoiceSchema),
});
export type Stop = z.output<typeof stopSchema>;

export const roundQuerySchema = z.object({ day: dayField.optional() });
export type RoundQuery = z.output<typeof roundQuerySchema>;

export const roundSchema = z.object({
  day: z.iso.date(),
  /** By area, window and name. Today's begin with the late stops of earlier days. */
  items: z.array(stopSchema),
  /** The next day after this one with something still to deliver. */
  nextDay: z.iso.date().nullable(),
});
export type Round = z.output<typeof roundSchema>;

export const newDeliverySchema = z.object({
  orderId: idField,
  lines: z
    .array(
      z.object({ lineId: idField, deliveredQty: quantityField }),
      'A delivery needs its lines.',
    )
    .max(LIMITS.checkoutLines, 'A delivery can have at most 100 lines.'),
  /** The operator has checked each weight that is more than 10% over. */
  confirmOver: z.boolean('Say yes or no to confirming the weights.').optional(),
});
export type NewDelivery = z.output<typeof newDeliverySchema>;

export const deliverySchema = z.object({ order: orderSchema, invoice: invoiceSchema.nullable() });
export type Delivery = z.output<typeof deliverySchema>;
