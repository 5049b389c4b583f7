import * as z from 'zod';
import { roleSchema, userSchema } from './accounts';
import { idField } from './fields';
import { newHarvesterSchema } from './harvesters';
import { pageQuerySchema } from './pages';

/** An account as an operator sees it. */
export const personSchema = userSchema.omit({ pushToken: true }).extend({
  restaurantName: z.string().nullable(),
  harvesterName: z.string().nullable(),
});
export type Person = z.output<typeof personSchema>;

export const peopleQuerySchema = pageQuerySchema.extend({
  /** Those who are waiting for a role, or those who hold one. */
  view: z
    .enum(['requests', ...roleSchema.options], 'The view must be requests or a role.')
    .optional(),
});
export type PeopleQuery = z.output<typeof peopleQuerySchema>;

export const grantSchema = z
  .object({
    /** The role that the operator saw them ask for, in case they have changed their mind since. */
    role: roleSchema.exclude(['buyer'], 'Choose harvester or operator.'),
    /** A harvester on record to link them to. */
    harvesterId: idField.optional(),
    /** Or a new one, whose address will be theirs. */
    harvester: newHarvesterSchema.omit({ email: true }).optional(),
  })
  .refine(
    ({ role, harvesterId, harvester }) =>
      [harvesterId, harvester].filter(Boolean).length === (role === 'harvester' ? 1 : 0),
    {
      path: ['harvesterId'],
      error: 'For the harvester role only, choose one harvester or add a new one.',
    },
  );
export type Grant = z.output<typeof grantSchema>;
