import { LIMITS } from '@tidecall/domain/limits';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { createContext, type Parts } from './context';
import { answerError } from './http/answer-error';
import { logCalls } from './http/log-calls';
import { securityHeaders } from './http/security-headers';
import { serveApi, stampAnswer } from './http/serve-api';
import { serveWebApp } from './http/serve-web-app';
import { appointFirstOperator } from './modules/accounts/appoint-first-operator';
import type { Settings } from './settings';

/** Builds the whole server. It does not listen or run the sweeps: `serve` does that. */
export async function createServer(settings: Settings, parts: Parts): Promise<FastifyInstance> {
  const context = createContext(settings, parts);
  await appointFirstOperator(context);

  const secure = securityHeaders(settings);
  const app = fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    trustProxy: settings.trustedProxies ?? false,
    // No hook runs for an address that cannot be routed.
    frameworkErrors: (error, request, reply) =>
      secure(request, reply, () => answerError(error, request, stampAnswer(reply, context))),
  });
  app.setErrorHandler(answerError);
  logCalls(app);
  app.addHook('onRequest', secure);

  if (parts.webRoot) await serveWebApp(app, parts.webRoot);
  // Not awaited: routes are added when the server starts, so a caller can still watch `onRoute`.
  app.register((api) => serveApi(api, context), { prefix: '/api' });
  return app;
}
