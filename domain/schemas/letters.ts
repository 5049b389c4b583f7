import * as z from 'zod';

/** A mail or text message whose last try failed. It is tried until it goes or is discarded. */
export const stuckLetterSchema = z.object({
  id: z.string(),
  /** An e-mail address or a phone number. */
  recipient: z.string(),
  subject: z.string(),
  /** In the words of the mail server, or of the connection to it. */
  reason: z.string(),
  attempts: z.int(),
  nextTryAt: z.iso.datetime(),
  createdAt: z.iso.datetime(),
});
export type StuckLetter = z.output<typeof stuckLetterSchema>;

export const letterRetrySchema = z.object({
  sent: z.boolean(),
  /** Why not, if it is still stuck. */
  reason: z.string().nullable(),
});
export type LetterRetry = z.output<typeof letterRetrySchema>;
