import * as z from 'zod';
import {
  areaProblem,
  AREAS,
  DELIVERY_WINDOWS,
  OUTSIDE_AREA,
  readPostalCode,
} from '../service-area';
import { emailField, nameField, noteField, optionalPhoneField, readField } from './fields';

export const restaurantSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  postalCode: z.string(),
  area: z.enum(AREAS),
  deliveryWindow: z.enum(DELIVERY_WINDOWS),
  deliveryNotes: z.string().nullable(),
  billingEmail: z.string(),
  phone: z.string().nullable(),
  ownerUserId: z.string(),
  ownerName: z.string().nullable(),
  /** What the owner signs in with. Null once they have deleted their account. */
  ownerContact: z.string().nullable(),
  /** An operator has stopped it from ordering on credit. */
  orderingPaused: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Restaurant = z.output<typeof restaurantSchema>;

const restaurantFields = z.object({
  name: nameField("Enter the restaurant's name."),
  address: nameField('Enter the street address.'),
  postalCode: readField(readPostalCode, 'Enter a postal code, like V6B 1A1.'),
  /** `vancouver` or `whistler`. The postal code must be in it. */
  area: readField((text) => AREAS.find((area) => area === text.trim().toLowerCase()), OUTSIDE_AREA),
  deliveryWindow: z.enum(DELIVERY_WINDOWS, 'Choose morning, midday or afternoon.'),
  billingEmail: emailField,
  deliveryNotes: noteField.optional(),
  phone: optionalPhoneField.optional(),
});

export const newRestaurantSchema = restaurantFields.superRefine(
  ({ postalCode, area }, context) => {
    const message = areaProblem(postalCode, area);
    if (message) context.addIssue({ code: 'custom', path: ['postalCode'], message });
  },
  // No one should fill in the rest of the form only to learn that we don't deliver to them.
  {
    when: ({ issues }) =>
      issues.every(({ path }) => path?.[0] && path[0] !== 'postalCode' && path[0] !== 'area'),
  },
);
export type NewRestaurant = z.output<typeof newRestaurantSchema>;

/** The area is checked once the change is laid over the stored restaurant. */
export const restaurantChangeSchema = restaurantFields.partial();
export type RestaurantChange = z.output<typeof restaurantChangeSchema>;
