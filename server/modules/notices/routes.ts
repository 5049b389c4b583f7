import { noticeSchema, readMarkSchema, unreadSchema } from '@tidecall/domain/schemas/notices';
import { pageOf, pageQuerySchema } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { listNotices } from './list-notices';
import { markRead } from './mark-read';
import { summariseUnread } from './summarise-unread';

export function noticeRoutes(api: Api, context: Context): void {
  api.get('/notifications', {
    config: { access: 'signed-in' },
    schema: {
      summary: 'List your notices',
      querystring: pageQuerySchema,
      response: { 200: pageOf(noticeSchema) },
    },
    handler: ({ user, query }) => listNotices(context, user, query),
  });

  api.get('/notifications/unread', {
    config: { access: 'signed-in' },
    schema: { summary: 'Summarise your unread notices', response: { 200: unreadSchema } },
    handler: ({ user }) => summariseUnread(context, user),
  });

  api.post('/notifications/read', {
    config: { access: 'signed-in' },
    schema: {
      summary: "Mark as read one notice, one record's notices, or all",
      body: readMarkSchema,
      response: { 200: unreadSchema },
    },
    handler: ({ user, body }) => markRead(context, user, body),
  });
}
