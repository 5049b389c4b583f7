import * as z from 'zod';
import { NEEDS } from '../request-needs';
import { harvestRequestSchema } from './harvest';
import { listingSchema } from './listings';

/** The overview's lists stop here. Their counts say how many there are in all. */
export const OVERVIEW_CAP = 50;

export const aggregationSchema = z.object({
  nextCutoff: z
    .object({
      cutoffAt: z.iso.datetime(),
      listingCount: z.int(),
      /** How many of them have orders, and so will make a request. */
      orderedCount: z.int(),
      /** Those with orders first. */
      listings: z.array(listingSchema),
    })
    .nullable(),
  /** Of the requests that are unfinished or harvested from today on, less the withdrawn. */
  counts: z.object({ sent: z.int(), waiting: z.int(), answered: z.int(), failed: z.int() }),
  needCount: z.int(),
  /** Failures first, then silence, then missing catches; each by harvest day. */
  needs: z.array(
    z.object({
      need: z.enum(NEEDS),
      reason: z.string(),
      request: harvestRequestSchema,
      /** Sending it now would reach its harvester. */
      reachable: z.boolean(),
    }),
  ),
});
export type Aggregation = z.output<typeof aggregationSchema>;

/** What a cutoff made of one listing. Without a request, it closed with no orders. */
export const cutoffEntrySchema = z.object({
  listing: listingSchema,
  request: harvestRequestSchema.nullable(),
});
export type CutoffEntry = z.output<typeof cutoffEntrySchema>;
