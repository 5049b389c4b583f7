import {
  answerSchema,
  harvestRequestSchema,
  requestQuerySchema,
} from '@tidecall/domain/schemas/harvest';
import { pageOf } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { idParams, type Api } from '../../http/api';
import { answerRequest } from './answer-request';
import { listRequests } from './list-requests';
import { readRequest } from './read-request';
import { resendRequest } from './resend-request';

export function harvestRoutes(api: Api, context: Context): void {
  const response = { 200: harvestRequestSchema };

  api.get('/harvest-requests', {
    config: { access: ['harvester', 'operator'] },
    schema: {
      summary: 'List harvest requests: newest first, or open work first',
      querystring: requestQuerySchema,
      response: { 200: pageOf(harvestRequestSchema) },
    },
    handler: ({ user, query }) => listRequests(context, user, query),
  });

  api.get('/harvest-requests/:id', {
    config: { access: ['harvester', 'operator'] },
    schema: { summary: 'Read a harvest request', params: idParams, response },
    handler: ({ user, params }) => readRequest(context, user, params.id),
  });

  api.post('/harvest-requests/:id/confirm', {
    config: { access: ['harvester', 'operator'] },
    schema: {
      summary: 'Answer a harvest request, or change the answer',
      params: idParams,
      body: answerSchema,
      response,
    },
    handler: ({ user, params, body }) => answerRequest(context, user, params.id, body),
  });

  api.post('/harvest-requests/:id/resend', {
    config: { access: ['operator'] },
    schema: { summary: 'Send a failed request again', params: idParams, response },
    handler: ({ params }) => resendRequest(context, params.id),
  });
}
