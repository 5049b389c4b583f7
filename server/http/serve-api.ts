import type { FastifyInstance, FastifyReply } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { accountRoutes } from '../modules/accounts/routes';
import { aggregationRoutes } from '../modules/aggregation/routes';
import { deskRoutes } from '../modules/desk/routes';
import { deliveryRoutes } from '../modules/deliveries/routes';
import { harvestRoutes } from '../modules/harvest/routes';
import { harvesterRoutes } from '../modules/harvesters/routes';
import { invoiceRoutes } from '../modules/invoices/routes';
import { listingRoutes } from '../modules/listings/routes';
import { weekRoutes } from '../modules/listings/week-routes';
import { lotRoutes } from '../modules/lots/routes';
import { marketRoutes } from '../modules/market/routes';
import { letterRoutes } from '../modules/notices/letter-routes';
import { noticeRoutes } from '../modules/notices/routes';
import { orderRoutes } from '../modules/orders/routes';
import { peopleRoutes } from '../modules/people/routes';
import { paymentRoutes } from '../modules/payments/routes';
import { restaurantRoutes } from '../modules/restaurants/routes';
import { notFound } from '../refuse';
import { guardRoutes } from './guard-routes';
import { readBodies } from './read-bodies';

const MODULES = [
  marketRoutes,
  accountRoutes,
  peopleRoutes,
  deskRoutes,
  restaurantRoutes,
  harvesterRoutes,
  listingRoutes,
  weekRoutes,
  orderRoutes,
  aggregationRoutes,
  harvestRoutes,
  lotRoutes,
  deliveryRoutes,
  invoiceRoutes,
  paymentRoutes,
  noticeRoutes,
  letterRoutes,
];

/** The app sets its countdowns by the server's time, and keeps its own cache. */
export function stampAnswer(reply: FastifyReply, { clock }: Context): FastifyReply {
  return reply.header('x-server-time', clock.now()).header('cache-control', 'no-store');
}

export async function serveApi(api: FastifyInstance, context: Context): Promise<void> {
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.addHook('onRequest', (_request, reply, done) => {
    stampAnswer(reply, context);
    done();
  });
  readBodies(api);
  await guardRoutes(api, context);

  for (const addRoutes of MODULES) addRoutes(api.withTypeProvider(), context);

  // A route rather than a not-found handler, which the web app's wildcard would get ahead of.
  for (const url of ['/', '/*']) {
    api.all(url, { config: { access: 'anyone' }, schema: { hide: true } }, () => {
      throw notFound('address');
    });
  }
}
