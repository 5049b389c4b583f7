import { pageOf } from '@tidecall/domain/schemas/pages';
import { grantSchema, peopleQuerySchema, personSchema } from '@tidecall/domain/schemas/people';
import type { Context } from '../../context';
import { idParams, type Api } from '../../http/api';
import { declineRole } from './decline-role';
import { grantRole } from './grant-role';
import { listPeople } from './list-people';
import { removeRole } from './remove-role';

export function peopleRoutes(api: Api, context: Context): void {
  const response = { 200: personSchema };

  api.get('/people', {
    config: { access: ['operator'] },
    schema: {
      summary: 'List people: all, those asking for a role, or those who hold one',
      querystring: peopleQuerySchema,
      response: { 200: pageOf(personSchema) },
    },
    handler: ({ query }) => listPeople(context, query),
  });

  api.post('/people/:id/grant', {
    config: { access: ['operator'] },
    schema: { summary: 'Grant a role request', params: idParams, body: grantSchema, response },
    handler: ({ params, body }) => grantRole(context, params.id, body),
  });

  api.post('/people/:id/decline', {
    config: { access: ['operator'] },
    schema: { summary: 'Decline a role request', params: idParams, response },
    handler: ({ params }) => declineRole(context, params.id),
  });

  api.delete('/people/:id/role', {
    config: { access: ['operator'] },
    schema: { summary: "Take away a harvester's or operator's role", params: idParams, response },
    handler: ({ params }) => removeRole(context, params.id),
  });
}
