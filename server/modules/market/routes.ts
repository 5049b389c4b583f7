import { marketSchema } from '@tidecall/domain/schemas/market';
import { z } from 'zod';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { Api } from '../../http/api';

const healthSchema = z.object({ status: z.literal('ok'), now: z.iso.datetime() });

export function marketRoutes(api: Api, { db, clock, settings, processor }: Context): void {
  api.get('/health', {
    config: { access: 'anyone' },
    schema: { summary: 'Check the server and its database', response: { 200: healthSchema } },
    async handler() {
      await db.selectFrom('users').select('id').limit(1).execute();
      return { status: 'ok' as const, now: toInstant(clock.now()) };
    },
  });

  api.get('/market', {
    config: { access: 'anyone' },
    schema: { summary: 'Read who runs the market', response: { 200: marketSchema } },
    handler: async () => ({
      seller: settings.seller,
      gstPercent: settings.gstPercent,
      takesCards: Boolean(processor),
    }),
  });
}
