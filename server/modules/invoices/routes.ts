import {
  balanceSchema,
  invoiceQuerySchema,
  invoiceSchema,
  reasonSchema,
  restaurantFilterSchema,
} from '@tidecall/domain/schemas/invoices';
import { pageOf } from '@tidecall/domain/schemas/pages';
import { printInvoice } from '../../adapters/pdf/print';
import type { Context } from '../../context';
import { idParams, type Api } from '../../http/api';
import { sendPdf } from '../../http/send-pdf';
import { followInvoice } from '../payments/follow-invoice';
import { listInvoices, readBalance } from './list-invoices';
import { readInvoice } from './read-invoice';
import { voidInvoice } from './void-invoice';

export function invoiceRoutes(api: Api, context: Context): void {
  const response = { 200: invoiceSchema };

  api.get('/invoices', {
    config: { access: ['buyer', 'operator'] },
    schema: {
      summary: 'List invoices',
      querystring: invoiceQuerySchema,
      response: { 200: pageOf(invoiceSchema) },
    },
    handler: ({ user, query }) => listInvoices(context, user, query),
  });

  api.get('/invoices/balance', {
    config: { access: ['buyer', 'operator'] },
    schema: {
      summary: 'Total what is owed and what is overdue',
      querystring: restaurantFilterSchema,
      response: { 200: balanceSchema },
    },
    handler: ({ user, query }) => readBalance(context, user, query),
  });

  api.get('/invoices/:id', {
    config: { access: ['buyer', 'operator'] },
    schema: { summary: 'Read an invoice, and check its card payment', params: idParams, response },
    handler: ({ user, params }) => followInvoice(context, user, params.id),
  });

  api.get('/invoices/:id/pdf', {
    config: { access: ['buyer', 'operator'] },
    schema: {
      summary: 'Download an invoice, or its receipt once paid',
      description: 'Answers with the PDF.',
      params: idParams,
    },
    async handler({ user, params }, reply) {
      const invoice = await readInvoice(context, user, params.id);
      return sendPdf(reply, await printInvoice(context, invoice));
    },
  });

  api.post('/invoices/:id/void', {
    config: { access: ['operator'] },
    schema: { summary: 'Void an open invoice', params: idParams, body: reasonSchema, response },
    handler: ({ params, body }) => voidInvoice(context, params.id, body),
  });
}
