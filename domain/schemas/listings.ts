import * as z from 'zod';
import { CATEGORIES } from '../species';
import { UNITS } from '../units';
import {
  dayField,
  idField,
  instantField,
  nameField,
  noteField,
  priceField,
  quantityField,
} from './fields';

export const categorySchema = z.enum(CATEGORIES, 'Choose finfish, shellfish, crustacean or other.');
export const unitSchema = z.enum(UNITS, 'Choose kg, lb, piece or dozen.');

export const listingSchema = z.object({
  id: z.string(),
  weekStart: z.iso.date(),
  harvesterId: z.string(),
  harvesterName: z.string(),
  species: z.string(),
  category: categorySchema,
  form: z.string(),
  unit: unitSchema,
  increment: z.number(),
  pricePerUnit: z.int(),
  estQty: z.number(),
  reservedQty: z.number(),
  harvestMethod: z.string(),
  region: z.string(),
  harvestDay: z.iso.date(),
  deliveryDate: z.iso.date(),
  cutoffAt: z.iso.datetime(),
  status: z.enum(['draft', 'published', 'withdrawn', 'closed']),
  notes: z.string().nullable(),
});
export type Listing = z.output<typeof listingSchema>;
export type ListingStatus = Listing['status'];

export const weekSchema = z.object({ weekStart: z.iso.date(), items: z.array(listingSchema) });
export type Week = z.output<typeof weekSchema>;

export const newListingSchema = z.object({
  harvesterId: idField,
  species: nameField('Enter the species.'),
  category: categorySchema,
  form: nameField('Enter the form, like “Headed and gutted”.'),
  unit: unitSchema,
  increment: quantityField.gt(0, 'The order step must be above zero.'),
  pricePerUnit: priceField,
  estQty: quantityField.gt(0, 'The estimated quantity must be above zero.'),
  harvestMethod: nameField('Enter the harvest method.'),
  region: nameField('Enter the region.'),
  harvestDay: dayField,
  status: z.enum(['draft', 'published'], 'The status must be draft or published.'),
  /** By default, 48 hours before the harvest day begins. */
  cutoffAt: instantField.nullish(),
  notes: noteField.optional(),
});
export type NewListing = z.output<typeof newListingSchema>;

export const listingChangeSchema = newListingSchema.partial();
export type ListingChange = z.output<typeof listingChangeSchema>;

export const postponementSchema = newListingSchema.pick({ harvestDay: true });
export type Postponement = z.output<typeof postponementSchema>;

/** Both are zero when the week before had nothing to copy. */
export const weekCopySchema = z.object({ copiedCount: z.int(), alreadyThereCount: z.int() });
export type WeekCopy = z.output<typeof weekCopySchema>;

export const weekPublicationSchema = z.object({
  publishedCount: z.int(),
  /** Each draft that could not be published, with the field to put right. */
  held: z.array(z.object({ listing: listingSchema, field: z.string(), message: z.string() })),
});
export type WeekPublication = z.output<typeof weekPublicationSchema>;
