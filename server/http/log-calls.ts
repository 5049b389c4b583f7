import type { FastifyInstance } from 'fastify';

/** One line for each call. Reads that succeed are mostly polls, so they show only at `debug`. */
export function logCalls(app: FastifyInstance): void {
  app.addHook('onResponse', ({ method, url, log }, { statusCode, elapsedTime }, done) => {
    const level = method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    const [path] = url.split('?');
    log[level]({ method, path, status: statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });
}
