import type { FastifyInstance } from 'fastify';

/** One line for each call. Reads that succeed are mostly polls, so they show only at `debug`. */
export function logCalls(app: FastifyInstance): void {
  app.addHook('onResponse', ({ method, url, log }, { statusCode, elapsedTime }, done) => {
    const level = method === 'GET' && statusCode < 400 ? 'debug' : 'info';
    // A sign-in link's code follows a #, which a mail scanner may encode and send along.
    const [path] = url.split(/[?#]|%23/);
    log[level]({ method, path, status: statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    done();
  });
}
