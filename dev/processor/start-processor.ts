import { fastify } from 'fastify';
import { systemClock } from '../../server/adapters/clock';
import { apiRoutes } from './api-routes';
import { createBank, type Bank } from './bank';
import { pageRoutes } from './page-routes';

export interface Processor extends Bank {
  /** The settings that point a server at it. */
  env: Record<'PAYMENT_URL' | 'PAYMENT_API_KEY' | 'PAYMENT_WEBHOOK_KEY', string>;
  close(): Promise<void>;
}

/**
 * A stand-in for Hyperswitch on a free port, which keeps its payments in memory. It listens on
 * loopback alone, unless a phone has to reach its card page at `lanAddress`.
 */
export async function startProcessor(lanAddress?: string): Promise<Processor> {
  const bank = createBank(systemClock);
  const app = fastify({ forceCloseConnections: true });
  app.register(async (api) => apiRoutes(api, bank, lanAddress ?? '127.0.0.1'));
  app.register((pages) => pageRoutes(pages, bank));

  const { port } = new URL(
    await app.listen({ host: lanAddress ? '0.0.0.0' : '127.0.0.1', port: 0 }),
  );
  const env = {
    PAYMENT_URL: `http://127.0.0.1:${port}`,
    PAYMENT_API_KEY: bank.apiKey,
    PAYMENT_WEBHOOK_KEY: bank.webhookKey,
  };
  return Object.assign(bank, { env, close: () => app.close() });
}
