import { fastifyRateLimit } from '@fastify/rate-limit';
import { MINUTE } from '@tidecall/domain/calendar';
import { Refusal } from '@tidecall/domain/refusal';
import type { Role, User } from '@tidecall/domain/schemas/accounts';
import type { FastifyInstance, FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import type { Context } from '../context';
import { authenticate } from '../modules/accounts/authenticate';
import { bearerToken } from './api';

/** `signing-in` is open to anyone too, but counts against the address's sign-in limit. */
export type Access = 'anyone' | 'signing-in' | 'signed-in' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that needs a session. */
    user: User;
  }
}

function allowOnly(roles: readonly Role[]): onRequestAsyncHookHandler {
  return async ({ user }) => {
    if (!roles.includes(user.role)) throw new Refusal('forbidden', "Your account can't do that.");
  };
}

/** Enforces each route's `config.access` before its body is read. A route must have one. */
export async function guardRoutes(api: FastifyInstance, context: Context): Promise<void> {
  await api.register(fastifyRateLimit, {
    global: false,
    timeWindow: MINUTE,
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal('too_often', `That is more than ${max} calls a minute. Try again in ${after}.`),
  });
  const limitAddress = api.rateLimit({ max: context.settings.signInRateLimit });
  const limitPerson = api.rateLimit({
    max: context.settings.rateLimit,
    keyGenerator: (request) => request.user.id,
  });

  async function identify(request: FastifyRequest): Promise<void> {
    request.user = await authenticate(context, bearerToken(request));
  }

  function guardsFor(access: Access): onRequestAsyncHookHandler[] {
    if (access === 'anyone') return [];
    if (access === 'signing-in') return [limitAddress];
    if (access === 'signed-in') return [identify, limitPerson];
    return [identify, limitPerson, allowOnly(access)];
  }

  api.decorateRequest('user');
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.url} must say who may call it, in config.access.`);
    route.onRequest = [guardsFor(access), route.onRequest ?? []].flat();
  });
}
