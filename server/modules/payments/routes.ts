import {
  cardCheckoutSchema,
  cardPaymentSchema,
  directPaymentSchema,
  invoiceSchema,
  reasonSchema,
  settlementSchema,
} from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { done, doneSchema, idParams, type Api } from '../../http/api';
import { cancelPayment } from './cancel-payment';
import { findWayBack } from './find-way-back';
import { hearWebhook } from './hear-webhook';
import { payByCard } from './pay-by-card';
import { recordPayment } from './record-payment';
import { reversePayment } from './reverse-payment';
import { settleByHand } from './settle-by-hand';

export function paymentRoutes(api: Api, context: Context): void {
  const onInvoice = { params: idParams, response: { 200: invoiceSchema } };

  api.post('/invoices/:id/pay', {
    config: { access: ['buyer'] },
    schema: {
      summary: 'Start or resume a card payment',
      params: idParams,
      body: cardPaymentSchema,
      response: { 200: cardCheckoutSchema },
    },
    handler: ({ user, params, body }) => payByCard(context, user, params.id, body),
  });

  api.post('/invoices/:id/cancel-payment', {
    config: { access: ['buyer', 'operator'] },
    schema: { summary: 'Back out of a card payment', ...onInvoice },
    handler: ({ user, params }) => cancelPayment(context, user, params.id),
  });

  api.post('/invoices/:id/record-payment', {
    config: { access: ['operator'] },
    schema: { summary: 'Record a cheque or e-transfer', body: directPaymentSchema, ...onInvoice },
    handler: ({ params, body }) => recordPayment(context, params.id, body),
  });

  api.post('/invoices/:id/reverse-payment', {
    config: { access: ['operator'] },
    schema: { summary: 'Reverse a cheque or e-transfer', body: reasonSchema, ...onInvoice },
    handler: ({ params, body }) => reversePayment(context, params.id, body),
  });

  api.post('/invoices/:id/settle', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Settle a charge of the wrong amount',
      body: settlementSchema,
      ...onInvoice,
    },
    handler: ({ params, body }) => settleByHand(context, params.id, body),
  });

  api.get('/payments/:id/return', {
    config: { access: 'anyone' },
    schema: {
      summary: 'Go back from the card page to the invoice',
      description: 'Answers 303.',
      params: idParams,
    },
    handler: async ({ params }, reply) =>
      reply.redirect(await findWayBack(context, params.id), 303),
  });

  // In a scope of its own, since the signature is of the body's very bytes.
  api.register(async (raw) => {
    raw.removeAllContentTypeParsers();
    raw.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, give) =>
      give(null, body),
    );
    raw.post('/payments/webhook', {
      config: { access: 'anyone' },
      schema: {
        summary: "Take the card processor's signed event",
        description: 'X-Webhook-Signature-512 is the hex HMAC-SHA512 of the body.',
        response: { 200: doneSchema },
      },
      handler: ({ body, headers }) =>
        hearWebhook(context, Buffer.isBuffer(body) ? body : Buffer.alloc(0), headers).then(done),
    });
  });
}
