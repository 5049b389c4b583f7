import { deskSchema } from '@tidecall/domain/schemas/desk';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { readDesk } from './read-desk';

export function deskRoutes(api: Api, context: Context): void {
  api.get('/desk', {
    config: { access: ['operator'] },
    schema: { summary: 'Count what is waiting for an operator', response: { 200: deskSchema } },
    handler: () => readDesk(context),
  });
}
