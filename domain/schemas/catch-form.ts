import * as z from 'zod';
import { dayOf, startOfDay } from '../calendar';
import { harvestTimeProblem, readCount } from '../harvest-rules';
import { readDay } from '../typed-day';
import { readTime } from '../typed-time';
import type { Unit } from '../units';
import { typedField } from './fields';
import { newLotSchema, type NewLot } from './harvest';

export type CatchDetails = Omit<NewLot, 'listingId'>;

/** A catch record as it is typed. `harvestedOn` is the date, and `harvestedAt` the time on it. */
export type TypedCatch = Record<keyof CatchDetails | 'harvestedOn', string>;

export function catchFormSchema(
  unit: Unit,
  now: () => number,
): z.ZodType<CatchDetails, TypedCatch> {
  return z
    .object({
      ...newLotSchema.pick({ area: true, method: true, vessel: true }).shape,
      actualQty: typedField((text) => readCount(text, unit)),
      harvestedOn: typedField((text) => readDay(text, dayOf(now()), 'past')),
      harvestedAt: typedField(readTime),
    })
    .transform(({ harvestedOn, harvestedAt, ...details }, context) => {
      const instant = startOfDay(harvestedOn) + harvestedAt;
      const message = harvestTimeProblem(instant, now());
      const field = harvestedOn > dayOf(now()) ? 'harvestedOn' : 'harvestedAt';
      if (message) context.addIssue({ code: 'custom', message, path: [field] });
      return { ...details, harvestedAt: new Date(instant).toISOString() };
    });
}
