import * as z from 'zod';
import { idField, instantField, nameField, quantityField } from './fields';
import { listingSchema } from './listings';
import { pageQuerySchema } from './pages';

const product = listingSchema.pick({
  harvesterId: true,
  harvesterName: true,
  species: true,
  category: true,
  form: true,
  unit: true,
  increment: true,
  harvestDay: true,
});

export const harvestRequestSchema = product.extend({
  id: z.string(),
  listingId: z.string(),
  status: z.enum(['pending', 'confirmed', 'shorted', 'failed']),
  /** What the harvester has to do next. */
  awaiting: z.enum(['answer', 'catch', 'nothing']),
  totalQty: z.number(),
  /** The answer, or the catch where that was smaller. */
  confirmedQty: z.number().nullable(),
  /** The answer as it was given. Null where only the catch answered. */
  answeredQty: z.number().nullable(),
  restaurantCount: z.int(),
  orderCount: z.int(),
  failure: z.enum(['no_contact', 'no_answer', 'withdrawn']).nullable(),
  /** The failure as a sentence. */
  failureReason: z.string().nullable(),
  /** A line has been delivered, so no quantity can be changed any more. */
  deliveryStarted: z.boolean(),
  lotId: z.string().nullable(),
  lotCode: z.string().nullable(),
  /** What the catch record starts from. */
  catchDefaults: z.object({ area: z.string(), method: z.string(), vessel: z.string() }),
  sentAt: z.iso.datetime(),
  remindedAt: z.iso.datetime().nullable(),
  answeredAt: z.iso.datetime().nullable(),
});
export type HarvestRequest = z.output<typeof harvestRequestSchema>;
export type RequestStatus = HarvestRequest['status'];
export type RequestFailure = NonNullable<HarvestRequest['failure']>;

export const requestQuerySchema = pageQuerySchema.extend({
  /** `open`: those awaiting an answer, then a catch, then the rest from today on, soonest first. */
  view: z.enum(['open'], 'The only view is open.').optional(),
});
export type RequestQuery = z.output<typeof requestQuerySchema>;

export const answerSchema = z.object({ confirmedQty: quantityField });
export type Answer = z.output<typeof answerSchema>;

export const lotSchema = product.extend({
  id: z.string(),
  code: z.string(),
  listingId: z.string(),
  requestId: z.string(),
  harvestedAt: z.iso.datetime(),
  area: z.string(),
  method: z.string(),
  vessel: z.string(),
  actualQty: z.number(),
  createdAt: z.iso.datetime(),
});
export type Lot = z.output<typeof lotSchema>;

export const newLotSchema = z.object({
  listingId: idField,
  actualQty: quantityField,
  harvestedAt: instantField,
  area: nameField('Enter where it was caught.'),
  method: nameField('Enter how it was caught.'),
  vessel: nameField('Enter the vessel or site.'),
});
export type NewLot = z.output<typeof newLotSchema>;

export const lotChangeSchema = newLotSchema.omit({ listingId: true }).partial();
export type LotChange = z.output<typeof lotChangeSchema>;
