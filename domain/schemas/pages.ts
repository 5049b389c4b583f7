import * as z from 'zod';

const LIMIT_HINT = 'The limit must be a whole number from 1 to 200.';

export const pageQuerySchema = z.object({
  limit: z.coerce
    .number(LIMIT_HINT)
    .int(LIMIT_HINT)
    .min(1, LIMIT_HINT)
    .max(200, LIMIT_HINT)
    .default(50),
  cursor: z.string('Give only one cursor.').optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T>(item: z.ZodType<T, T>): z.ZodType<Page<T>, Page<T>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
