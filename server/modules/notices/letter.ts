import { invoiceSchema } from '@tidecall/domain/schemas/invoices';
import { z } from 'zod';

/** What a mail or text message says, before it is laid out for either. */
const letterSchema = z.object({
  subject: z.string(),
  message: z.string(),
  /** Shown large: a code, or the one number that matters. */
  figure: z.string().optional(),
  facts: z.array(z.object({ label: z.string(), value: z.string() })).optional(),
  /** `path` is an address in the app. */
  link: z.object({ label: z.string(), path: z.string() }),
  /** Attached as a PDF. It is kept whole, so that a late mail still shows what its words tell of. */
  invoice: invoiceSchema.optional(),
});
export type Letter = z.output<typeof letterSchema>;

export function readLetter(stored: { letter: string }): Letter {
  return letterSchema.parse(JSON.parse(stored.letter));
}
