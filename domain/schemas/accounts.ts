import * as z from 'zod';
import { CODE_LENGTH } from '../contact';
import { contactField, nameField, readField } from './fields';

export const roleSchema = z.enum(
  ['buyer', 'harvester', 'operator'],
  'Choose buyer, harvester or operator.',
);
export type Role = z.output<typeof roleSchema>;

export const userSchema = z.object({
  id: z.string(),
  role: roleSchema,
  /** Null until the person has said who they are. */
  displayName: z.string().nullable(),
  contact: z.string(),
  /** The role that they are waiting for an operator to grant. */
  requestedRole: roleSchema.exclude(['buyer']).nullable(),
  /** The role that an operator declined them, until they choose again. */
  declinedRole: roleSchema.exclude(['buyer']).nullable(),
  restaurantId: z.string().nullable(),
  harvesterId: z.string().nullable(),
  pushToken: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const signInOptionsSchema = z.object({ sms: z.boolean() });
export type SignInOptions = z.output<typeof signInOptionsSchema>;

export const codeRequestSchema = z.object({ contact: contactField });
export type CodeRequest = z.output<typeof codeRequestSchema>;

function readCode(text: string): string | undefined {
  const code = text.replace(/[\s-]/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : undefined;
}

export const signInSchema = codeRequestSchema.extend({
  code: readField(readCode, `The code has ${CODE_LENGTH} digits.`),
});
export type SignIn = z.output<typeof signInSchema>;

export const personNameSchema = z.object({ displayName: nameField('Enter your name.') });

export const roleRequestSchema = personNameSchema.extend({ role: roleSchema });
export type RoleRequest = z.output<typeof roleRequestSchema>;

export const profileChangeSchema = personNameSchema
  .extend({
    pushToken: z
      .string('A push token must be text.')
      .max(512, 'A push token has at most 512 characters.')
      .regex(/^[ -~]*$/, 'A push token is plain ASCII text.')
      .nullable(),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChangeSchema>;
