import { letterRetrySchema, stuckLetterSchema } from '@tidecall/domain/schemas/letters';
import { pageOf, pageQuerySchema } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { done, doneSchema, idParams, type Api } from '../../http/api';
import { discardLetter, listStuckLetters, retryAllLetters, retryLetter } from './stuck-letters';

export function letterRoutes(api: Api, context: Context): void {
  api.get('/stuck-letters', {
    config: { access: ['operator'] },
    schema: {
      summary: 'List the mails and text messages that could not be sent',
      querystring: pageQuerySchema,
      response: { 200: pageOf(stuckLetterSchema) },
    },
    handler: ({ query }) => listStuckLetters(context, query),
  });

  api.post('/stuck-letters/retry', {
    config: { access: ['operator'] },
    schema: { summary: 'Make every stuck letter due now', response: { 200: doneSchema } },
    handler: () => retryAllLetters(context).then(done),
  });

  api.post('/stuck-letters/:id/retry', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Try a stuck letter now, and hear how it went',
      params: idParams,
      response: { 200: letterRetrySchema },
    },
    handler: ({ params }) => retryLetter(context, params.id),
  });

  api.delete('/stuck-letters/:id', {
    config: { access: ['operator'] },
    schema: { summary: 'Discard a stuck letter', params: idParams, response: { 200: doneSchema } },
    handler: ({ params }) => discardLetter(context, params.id).then(done),
  });
}
