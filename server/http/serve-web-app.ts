import { extname, resolve } from 'node:path';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { notFound } from '../refuse';

// The export puts a hash of each file's content in its name.
const HASHED = /^\/(_expo\/static|assets)\//;

function isPage({ method, url }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return ['GET', 'HEAD'].includes(method) && !extname(path) && !HASHED.test(path);
}

export async function serveWebApp(app: FastifyInstance, webRoot: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: resolve(webRoot),
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply) {
      const hashed = HASHED.test(reply.request.url);
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // The app routes its own pages, so each of their addresses gets the same document.
  app.setNotFoundHandler(async (request, reply) => {
    if (!isPage(request)) throw notFound('file');
    return reply.sendFile('index.html');
  });
}
