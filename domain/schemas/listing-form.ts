import * as z from 'zod';
import { dayOf } from '../calendar';
import { saveFault, type ListingTerms } from '../listing-rules';
import { cutoffOn, readCutoff, writeCutoff } from '../typed-cutoff';
import { readDay } from '../typed-day';
import { readPrice, readQuantity } from '../typed-number';
import { readTime } from '../typed-time';
import type { Unit } from '../units';
import { noteField, typedField } from './fields';
import { listingSchema, newListingSchema, type Listing } from './listings';

type Chosen = Pick<ListingTerms, 'unit' | 'status'> & Partial<Pick<ListingTerms, 'category'>>;

/** A listing as it is typed. */
export type TypedListing = Chosen &
  Record<Exclude<keyof ListingTerms, keyof Chosen> | 'cutoffTime', string>;

interface Circumstances {
  /** The listing that is being edited, if it is not a new one. */
  stored?: Listing;
  unit: Unit;
  vetted: boolean;
  now: number;
}

/** The form shows a cutoff to the minute, so one that was left alone keeps its seconds. */
function exactCutoff(cutoff: number, { stored, now }: Circumstances): string {
  const today = dayOf(now);
  const shown = stored && readCutoff(writeCutoff(Date.parse(stored.cutoffAt), today), today);
  return stored && shown === cutoff ? stored.cutoffAt : new Date(cutoff).toISOString();
}

export function listingFormSchema(given: Circumstances): z.ZodType<ListingTerms, TypedListing> {
  const { shape } = newListingSchema;
  const quantity = typedField((text) => readQuantity(text, given.unit));
  const day = typedField((text) => readDay(text, dayOf(given.now), 'future'));
  return z
    .object({
      ...shape,
      harvesterId: z.string().min(1, 'Choose the harvester.'),
      increment: quantity.pipe(shape.increment),
      estQty: quantity.pipe(shape.estQty),
      pricePerUnit: typedField((text) => readPrice(text, given.unit)).pipe(shape.pricePerUnit),
      harvestDay: day,
      cutoffAt: day,
      cutoffTime: typedField(readTime),
      status: listingSchema.shape.status,
      notes: noteField.unwrap(),
    })
    .transform(({ cutoffAt, cutoffTime, ...rest }, context) => {
      const terms = { ...rest, cutoffAt: exactCutoff(cutoffOn(cutoffAt, cutoffTime), given) };
      const fault = saveFault(terms, given);
      if (fault) context.addIssue({ code: 'custom', message: fault.message, path: [fault.field] });
      return terms;
    });
}
