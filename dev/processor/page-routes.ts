import { fastifyFormbody } from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import { serveStyles } from '../page/serve-styles';
import type { ById } from './api-routes';
import type { Bank } from './bank';
import { cardPage, closedPage } from './card-page';
import { takesCard } from './payment';

const HTML = 'text/html; charset=utf-8';
const formSchema = z.object({ card: z.string() }).catch({ card: '' });

export async function pageRoutes(pages: FastifyInstance, bank: Bank): Promise<void> {
  await serveStyles(pages);
  await pages.register(fastifyFormbody);

  pages.get<ById>('/pay/:id', async ({ params }, reply) => {
    const payment = bank.find(params.id);
    const open = payment && takesCard(payment, bank.clock.now());
    reply.type(HTML).header('cache-control', 'no-store');
    return open ? cardPage(payment) : closedPage(payment);
  });

  pages.post<ById>('/pay/:id', async ({ params, body }, reply) => {
    const payment = bank.find(params.id);
    reply.type(HTML);
    if (!payment || !takesCard(payment, bank.clock.now())) return closedPage(payment);

    const { card } = formSchema.parse(body);
    await bank.enterCard(payment, card);
    if (takesCard(payment, bank.clock.now())) return cardPage(payment, card);
    return reply.redirect(`${payment.return_url}?status=${payment.status}`, 303);
  });
}
