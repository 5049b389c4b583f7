import { aggregationSchema, cutoffEntrySchema } from '@tidecall/domain/schemas/aggregation';
import { pageOf, pageQuerySchema } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { listCutoffs } from './list-cutoffs';
import { readAggregation } from './read-aggregation';

export function aggregationRoutes(api: Api, context: Context): void {
  api.get('/aggregation', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Read the next cutoff, and the requests that need an operator',
      response: { 200: aggregationSchema },
    },
    handler: () => readAggregation(context),
  });

  api.get('/aggregation/cutoffs', {
    config: { access: ['operator'] },
    schema: {
      summary: 'List what past cutoffs made of each listing, the latest cutoff first',
      querystring: pageQuerySchema,
      response: { 200: pageOf(cutoffEntrySchema) },
    },
    handler: ({ query }) => listCutoffs(context, query),
  });
}
