import { dayField } from '@tidecall/domain/schemas/fields';
import { weekCopySchema, weekPublicationSchema } from '@tidecall/domain/schemas/listings';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { copyLastWeek } from './copy-last-week';
import { publishDrafts } from './publish-drafts';

const weekParams = z.object({ week: dayField });

export function weekRoutes(api: Api, context: Context): void {
  api.post('/weeks/:week/copy-last', {
    config: { access: ['operator'] },
    schema: {
      summary: 'Copy the week before into this one, as drafts',
      description: 'A week is named by any of its days.',
      params: weekParams,
      response: { 200: weekCopySchema },
    },
    handler: ({ params }) => copyLastWeek(context, params.week),
  });

  api.post('/weeks/:week/publish', {
    config: { access: ['operator'] },
    schema: {
      summary: "Publish a week's drafts, and name those that cannot be",
      params: weekParams,
      response: { 200: weekPublicationSchema },
    },
    handler: ({ params }) => publishDrafts(context, params.week),
  });
}
