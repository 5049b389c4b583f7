import { idField } from '@tidecall/domain/schemas/fields';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** The server under /api, whose handlers take their types from their routes' schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const idParams = z.object({ id: idField });

const KEY_HINT = 'An Idempotency-Key has 1 to 255 characters.';

/** For a call that is safe to send again. */
export const repeatHeaders = z.looseObject({
  'idempotency-key': z.string().min(1, KEY_HINT).max(255, KEY_HINT).optional(),
});

/** The answer of a call that has nothing to report. */
export const doneSchema = z.object({ ok: z.literal(true) });

export function done(): z.output<typeof doneSchema> {
  return { ok: true };
}

/** Empty when the call has none, which matches no session. */
export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}
