import * as z from 'zod';
import { nameField, optionalEmailField, optionalPhoneField } from './fields';

export const harvesterSchema = z.object({
  id: z.string(),
  publicName: z.string(),
  vessel: z.string(),
  licenceRef: z.string(),
  vetted: z.boolean(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  userId: z.string().nullable(),
});
export type Harvester = z.output<typeof harvesterSchema>;

export const newHarvesterSchema = z.object({
  publicName: nameField('Enter the name that restaurants will see.'),
  vessel: nameField('Enter the vessel or site.'),
  licenceRef: nameField('Enter the licence number.'),
  vetted: z.boolean('Say whether the harvester is vetted.'),
  email: optionalEmailField.optional(),
  phone: optionalPhoneField.optional(),
});
export type NewHarvester = z.output<typeof newHarvesterSchema>;

export const harvesterChangeSchema = newHarvesterSchema.partial();
export type HarvesterChange = z.output<typeof harvesterChangeSchema>;

/** What unvetting would do now: the listings withdrawn, and the restaurants told. */
export const unvettingSchema = z.object({ listingCount: z.int(), restaurantCount: z.int() });
export type Unvetting = z.output<typeof unvettingSchema>;
