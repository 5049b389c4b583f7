import * as z from 'zod';
import { harvestRequestSchema } from './harvest';
import { harvesterSchema } from './harvesters';
import { orderLineSchema, orderSchema } from './orders';

/** What the operator's badges and first-day guidance show. */
export const deskSchema = z.object({
  roleRequestCount: z.int(),
  /** Harvest requests that need the operator. */
  needCount: z.int(),
  /** Mails and text messages that could not be sent. */
  stuckLetterCount: z.int(),
  /** What a new market does next. Null once a listing has been published. */
  firstStep: z.enum(['add_harvester', 'vet_harvester', 'publish_listing']).nullable(),
});
export type Desk = z.output<typeof deskSchema>;

/** One order's line on a listing, which is also its share of the request. */
export const listingLineSchema = orderLineSchema
  .pick({
    id: true,
    orderId: true,
    requestedQty: true,
    confirmedQty: true,
    deliveredQty: true,
    unitPrice: true,
    shortfall: true,
  })
  .extend({
    orderNumber: z.int(),
    orderStatus: orderSchema.shape.status,
    restaurantId: z.string(),
    restaurantName: z.string(),
    /** Other listings stand on its order, so a postponement would give it an order of its own. */
    sharesOrder: z.boolean(),
  });
export type ListingLine = z.output<typeof listingLineSchema>;

export const listingOrdersSchema = z.object({
  /** In the order that they are filled, without those on cancelled orders. */
  items: z.array(listingLineSchema),
  /** How many restaurants a withdrawal or a postponement would tell. */
  restaurantCount: z.int(),
  /** It has a lot or a delivery, and can no longer be withdrawn or postponed. */
  harvested: z.boolean(),
  /** The harvest day that it had before it was first postponed, and can go back to. */
  postponedFrom: z.iso.date().nullable(),
  request: harvestRequestSchema.nullable(),
  harvester: harvesterSchema,
  /** A mail or a text message can be sent to the harvester. */
  harvesterReachable: z.boolean(),
});
export type ListingOrders = z.output<typeof listingOrdersSchema>;
