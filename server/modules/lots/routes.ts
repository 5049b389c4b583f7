import { lotChangeSchema, lotSchema, newLotSchema } from '@tidecall/domain/schemas/harvest';
import { restaurantFilterSchema } from '@tidecall/domain/schemas/invoices';
import { pageOf, pageQuerySchema } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { idParams, type Api } from '../../http/api';
import { sendPdf } from '../../http/send-pdf';
import { correctLot } from './correct-lot';
import { listLots } from './list-lots';
import { printLotCard } from './print-lot-card';
import { readLot } from './read-lot';
import { recordCatch } from './record-catch';

export function lotRoutes(api: Api, context: Context): void {
  const response = { 200: lotSchema };

  api.post('/lots', {
    config: { access: ['harvester', 'operator'] },
    schema: { summary: "Record a request's catch", body: newLotSchema, response },
    handler: ({ user, body }) => recordCatch(context, user, body),
  });

  api.get('/lots', {
    config: { access: ['harvester', 'operator'] },
    schema: {
      summary: 'List lots',
      querystring: pageQuerySchema,
      response: { 200: pageOf(lotSchema) },
    },
    handler: ({ user, query }) => listLots(context, user, query),
  });

  api.get('/lots/:id', {
    config: { access: 'signed-in' },
    schema: { summary: 'Read a lot that you caught or bought', params: idParams, response },
    handler: ({ user, params }) => readLot(context, user, params.id),
  });

  api.get('/lots/:id/pdf', {
    config: { access: 'signed-in' },
    schema: {
      summary: "Download a lot's traceability card",
      description: 'Answers with the PDF.',
      params: idParams,
      querystring: restaurantFilterSchema,
    },
    handler: async ({ user, params, query }, reply) =>
      sendPdf(reply, await printLotCard(context, user, params.id, query)),
  });

  api.patch('/lots/:id', {
    config: { access: ['harvester', 'operator'] },
    schema: { summary: 'Correct a lot', params: idParams, body: lotChangeSchema, response },
    handler: ({ user, params, body }) => correctLot(context, user, params.id, body),
  });
}
