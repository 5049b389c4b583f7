import { fastify, type FastifyInstance } from 'fastify';
import { renderToStaticMarkup } from 'react-dom/server';
import { messageOf } from '../../scripts/progress';
import type { DevSettings } from '../dev-settings';
import { recentMessages } from '../messages';
import { messageRoutes } from './message-routes';
import { SAMPLE_ROLES } from './sample-roles';
import { serveStyles } from './serve-styles';
import { fetchSignInLink } from './sign-in-link';
import { Page } from './views/page';

interface DevPageOptions {
  appUrl: string;
  apiUrl: string;
  dev: DevSettings;
}

const HTML = 'text/html; charset=utf-8';

export async function createDevPage(options: DevPageOptions): Promise<FastifyInstance> {
  const { appUrl, apiUrl, dev } = options;
  const page = fastify({ forceCloseConnections: true });

  function render(problem?: string): string {
    const view = <Page appUrl={appUrl} dev={dev} messages={recentMessages()} problem={problem} />;
    return `<!doctype html>${renderToStaticMarkup(view)}`;
  }

  // The page shows sign-in codes, so a site that points its own name at loopback gets nothing.
  page.addHook('onRequest', async (request, reply) => {
    if (['127.0.0.1', 'localhost'].includes(request.hostname)) return;
    return reply.code(403).send('Open this page at 127.0.0.1.');
  });

  await serveStyles(page);
  await page.register(messageRoutes, { prefix: '/messages' });

  page.get('/', (_, reply) => reply.type(HTML).header('cache-control', 'no-store').send(render()));

  // The buttons post forms that have no fields.
  page.addContentTypeParser('application/x-www-form-urlencoded', async () => undefined);
  for (const { role, person } of SAMPLE_ROLES) {
    page.post(`/open/${role}`, async (_, reply) => {
      try {
        return reply.redirect(await fetchSignInLink(apiUrl, person.email), 303);
      } catch (error) {
        return reply
          .code(409)
          .type(HTML)
          .send(render(messageOf(error)));
      }
    });
  }

  return page;
}
