import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { FastifyInstance, RouteOptions } from 'fastify';
import { z } from 'zod';
import { startServer } from '../server';

// These answer 404 to whatever no other route takes.
const CATCH_ALLS = ['/api', '/api/', '/api/*'];

// Fastify announces each new server here, before any route is added to it.
const CHANNEL = 'fastify.initialization';
const announcement = z.object({ fastify: z.custom<FastifyInstance>() });

/** What the server really serves, by names like `GET /orders/:id`. A HEAD goes with its GET. */
export async function registeredRoutes(): Promise<Map<string, RouteOptions>> {
  const routes = new Map<string, RouteOptions>();
  function note(route: RouteOptions): void {
    if (CATCH_ALLS.includes(route.url)) return;
    for (const method of [route.method].flat()) {
      if (method !== 'HEAD') routes.set(`${method} ${route.url.replace(/^\/api/, '')}`, route);
    }
  }

  const watch = (message: unknown) => announcement.parse(message).fastify.addHook('onRoute', note);
  subscribe(CHANNEL, watch);
  const { app } = await startServer().finally(() => unsubscribe(CHANNEL, watch));
  await app.ready();
  return routes;
}
