import {
  deliverySchema,
  newDeliverySchema,
  roundQuerySchema,
  roundSchema,
  stopKeySchema,
  stopSchema,
} from '@tidecall/domain/schemas/deliveries';
import { orderSchema } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import { idParams, type Api } from '../../http/api';
import { readRound, readStop } from './read-stops';
import { recordDelivery } from './record-delivery';
import { undoDelivery } from './undo-delivery';

export function deliveryRoutes(api: Api, context: Context): void {
  api.get('/deliveries', {
    config: { access: ['operator'] },
    schema: {
      summary: "List a day's stops; today's if no day is given",
      querystring: roundQuerySchema,
      response: { 200: roundSchema },
    },
    handler: ({ query }) => readRound(context, query),
  });

  api.get('/deliveries/:day/:restaurantId', {
    config: { access: ['operator'] },
    schema: { summary: 'Read one stop', params: stopKeySchema, response: { 200: stopSchema } },
    handler: ({ params }) => readStop(context, params),
  });

  api.post('/deliveries', {
    config: { access: ['operator'] },
    schema: {
      summary: "Record an order's delivery, and issue its invoice",
      body: newDeliverySchema,
      response: { 200: deliverySchema },
    },
    handler: ({ body }) => recordDelivery(context, body),
  });

  api.post('/orders/:id/undo-delivery', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Put an order with no invoice back on its round, as not yet delivered',
      params: idParams,
      response: { 200: orderSchema },
    },
    handler: ({ params }) => undoDelivery(context, params.id),
  });
}
