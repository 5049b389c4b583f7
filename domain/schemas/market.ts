import * as z from 'zod';

/** Who runs this market, and the tax that it adds. */
export const marketSchema = z.object({
  seller: z.object({
    name: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  }),
  gstPercent: z.number(),
  /** Without a card processor, invoices are paid to the seller directly. */
  takesCards: z.boolean(),
  /** Where the app sends its crash reports, if anywhere. */
  sentryDsn: z.string().nullable(),
});
export type Market = z.output<typeof marketSchema>;
