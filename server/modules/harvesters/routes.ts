import {
  harvesterChangeSchema,
  harvesterSchema,
  newHarvesterSchema,
  unvettingSchema,
} from '@tidecall/domain/schemas/harvesters';
import type { Context } from '../../context';
import { addOnce } from '../../database/add-once';
import { idParams, listOf, repeatHeaders, type Api } from '../../http/api';
import { addHarvester } from './add-harvester';
import { changeHarvester } from './change-harvester';
import { previewUnvetting } from './preview-unvetting';
import { findHarvesters, getHarvester } from './queries';

export function harvesterRoutes(api: Api, context: Context): void {
  const response = { 200: harvesterSchema };

  api.get('/harvesters', {
    config: { access: ['operator'] },
    schema: { summary: 'List the harvesters', response: { 200: listOf(harvesterSchema) } },
    handler: async () => ({ items: await findHarvesters(context) }),
  });

  api.post('/harvesters', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Add a harvester',
      headers: repeatHeaders,
      body: newHarvesterSchema,
      response,
    },
    handler: ({ body, headers }) =>
      addOnce(
        context,
        { kind: 'harvester', add: addHarvester, change: changeHarvester },
        body,
        headers['idempotency-key'],
      ),
  });

  api.get('/harvesters/:id', {
    config: { access: ['operator'] },
    schema: { summary: 'Read a harvester', params: idParams, response },
    handler: ({ params }) => getHarvester(context, params.id),
  });

  api.get('/harvesters/:id/unvetting', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Count the listings that unvetting would withdraw, and the restaurants told',
      params: idParams,
      response: { 200: unvettingSchema },
    },
    handler: ({ params }) => previewUnvetting(context, params.id),
  });

  api.patch('/harvesters/:id', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Change a harvester. Unvetting withdraws their listings from today on',
      params: idParams,
      body: harvesterChangeSchema,
      response,
    },
    handler: ({ params, body }) => changeHarvester(context, params.id, body),
  });
}
