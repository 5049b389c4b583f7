import { marketSchema } from '@tidecall/domain/schemas/market';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { checkHealth, healthSchema } from './check-health';

export function marketRoutes(api: Api, context: Context): void {
  const { settings, processor } = context;

  api.get('/health', {
    config: { access: 'anyone' },
    schema: { summary: 'Check the server and its database', response: { 200: healthSchema } },
    handler: () => checkHealth(context),
  });

  api.get('/market', {
    config: { access: 'anyone' },
    schema: { summary: 'Read who runs the market', response: { 200: marketSchema } },
    handler: async () => ({
      seller: settings.seller,
      gstPercent: settings.gstPercent,
      takesCards: Boolean(processor),
      sentryDsn: settings.sentryDsn,
    }),
  });
}
