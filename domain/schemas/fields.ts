import * as z from 'zod';
import { readPhone } from '../contact';
import { LIMITS } from '../limits';
import { plainLine, plainText } from '../plain-text';
import { isExactQty } from '../quantity';
import type { Reading } from '../typed-number';

export const idField = z
  .string('An id is needed.')
  .overwrite(plainText)
  .min(1, 'An id is needed.')
  .max(64, 'An id has at most 64 characters.');

/** One line of text. `missing` is the message for when it is left out. */
export function nameField(missing: string): z.ZodString {
  return z
    .string(missing)
    .overwrite(plainLine)
    .min(1, missing)
    .max(LIMITS.nameLength, 'Keep this to 120 characters or fewer.');
}

/** One line that may be left out. A blank one is stored as null. */
export const optionalNameField = z
  .string('This must be text.')
  .transform((text) => plainLine(text) || null)
  .pipe(nameField('This must be text.').nullable())
  .nullable();

/** Free text that may be left out. A blank one is stored as null. */
export const noteField = z
  .string('A note must be text.')
  .overwrite(plainText)
  .max(LIMITS.noteLength, 'Keep a note to 2,000 characters or fewer.')
  .transform((text) => text || null)
  .nullable();

/** Text that `read` puts in its one stored form, or turns down by giving nothing. */
export function readField<T>(
  read: (text: string) => T | undefined,
  problem: string,
): z.ZodType<T, string> {
  return z.string(problem).transform((text, context) => {
    const value = read(plainText(text));
    if (value !== undefined) return value;
    context.addIssue(problem);
    return z.NEVER;
  });
}

/** A form's text, with the value or the problem that `read` finds in it. */
export function typedField<T>(read: (text: string) => Reading<T>): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const reading = read(plainText(text));
    if (reading.problem === undefined) return reading.value;
    context.addIssue(reading.problem);
    return z.NEVER;
  });
}

const address = z.email().max(254);

function readEmail(text: string): string | undefined {
  return address.safeParse(text.toLowerCase()).data;
}

function orBlank<T>(read: (text: string) => T): (text: string) => T | null {
  return (text) => (text ? read(text) : null);
}

const EMAIL_HINT = 'Enter an e-mail address, like chef@example.com.';

export const emailField = readField(readEmail, EMAIL_HINT);
export const optionalEmailField = readField(orBlank(readEmail), EMAIL_HINT).nullable();
export const optionalPhoneField = readField(
  orBlank(readPhone),
  'Enter a phone number with its area code, like 604-555-0123.',
).nullable();
export const contactField = readField(
  (text) => readEmail(text) ?? readPhone(text),
  'Enter an e-mail address or a phone number with its area code.',
);

// Years are bounded so that every day has a week and a cutoff that can be written down.
const inThisCentury = (text: string): boolean => text.startsWith('20');

export const dayField = z.iso
  .date('Give the day as year-month-day, like 2027-01-14.')
  .refine(inThisCentury, 'The year must be from 2000 to 2099.');

export const instantField = z.iso
  .datetime({ offset: true, error: 'Give the time with its zone, like 2027-01-12T07:00:00Z.' })
  .refine(inThisCentury, 'The year must be from 2000 to 2099.');

export const quantityField = z
  .number('A quantity must be a number.')
  .min(0, 'A quantity cannot be negative.')
  .max(LIMITS.quantity, 'A quantity can be at most 100,000.')
  .refine(isExactQty, 'A quantity has at most three decimals.');

export const priceField = z
  .int('A price must be in whole cents.')
  .min(1, 'A price must be above zero.')
  .max(LIMITS.priceCents, 'A price can be at most $10,000.');
