import { checkoutSchema, orderQuerySchema, orderSchema } from '@tidecall/domain/schemas/orders';
import { pageOf } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { idParams, listOf, repeatHeaders, type Api } from '../../http/api';
import { cancelOrder } from './cancel-order';
import { listOrders } from './list-orders';
import { placeOrders } from './place-orders';
import { readOrder } from './read-order';

export function orderRoutes(api: Api, context: Context): void {
  const response = { 200: orderSchema };

  api.post('/orders', {
    config: { access: ['buyer'] },
    schema: {
      summary: 'Place a cart, as one order for each delivery day',
      headers: repeatHeaders,
      body: checkoutSchema,
      response: { 200: listOf(orderSchema) },
    },
    handler: async ({ user, body, headers }) => ({
      items: await placeOrders(context, user, body, headers['idempotency-key']),
    }),
  });

  api.get('/orders', {
    config: { access: ['buyer', 'operator'] },
    schema: {
      summary: 'List orders: newest first, or a view by delivery day',
      querystring: orderQuerySchema,
      response: { 200: pageOf(orderSchema) },
    },
    handler: ({ user, query }) => listOrders(context, user, query),
  });

  api.get('/orders/:id', {
    config: { access: ['buyer', 'operator'] },
    schema: { summary: 'Read an order', params: idParams, response },
    handler: ({ user, params }) => readOrder(context, user, params.id),
  });

  api.post('/orders/:id/cancel', {
    config: { access: ['buyer', 'operator'] },
    schema: { summary: 'Cancel an order before its cutoff', params: idParams, response },
    handler: ({ user, params }) => cancelOrder(context, user, params.id),
  });
}
