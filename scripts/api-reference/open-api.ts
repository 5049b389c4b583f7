import { fastifySwagger } from '@fastify/swagger';
import { fastify, type FastifySchema } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import type { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { systemClock } from '../../server/adapters/clock';
import { createSmtpSender } from '../../server/adapters/smtp';
import { createContext, type Context } from '../../server/context';
import { openDatabase } from '../../server/database/open-database';
import type { Access } from '../../server/http/guard-routes';
import { serveApi } from '../../server/http/serve-api';
import { readSettings } from '../../server/settings';
import { readSchemaNotes } from './schema-notes';

/** Routes are declared around a context, though none of them is called here. */
async function idleContext(): Promise<Context> {
  const env = { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'a@example.com', SELLER_NAME: 'Any' };
  return createContext(readSettings(env), {
    db: await openDatabase('sqlite::memory:'),
    clock: systemClock,
    mail: createSmtpSender(env.SMTP_URL, env.MAIL_FROM),
    sms: null,
    processor: null,
  });
}

/** Zod spells out what a format or "integer" already says. */
function dropTheObvious({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void {
  if (jsonSchema.format) delete jsonSchema.pattern;
  if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // A later version may add fields.
  delete jsonSchema.additionalProperties;
}

function describeAccess(access: Access = []): FastifySchema & { 'x-access': string[] } {
  const open = access === 'anyone' || access === 'signing-in';
  return { 'x-access': [access].flat(), security: open ? [] : [{ session: [] }] };
}

/** The OpenAPI document of the routes that the server really declares, as JSON. */
export async function describeApi(): Promise<string> {
  const zod = {
    schemaRegistry: await readSchemaNotes(),
    zodToJsonConfig: { override: dropTheObvious },
  };
  const toJsonSchema = createJsonSchemaTransform(zod);
  const [app, context] = [fastify(), await idleContext()];

  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tidecall', version: manifest.version, description: manifest.description },
      servers: [{ url: '/api' }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(call) {
      const { schema, url } = toJsonSchema(call);
      const tags = url.split('/').slice(1, 2);
      return { url, schema: { ...schema, tags, ...describeAccess(call.route.config?.access) } };
    },
    transformObject: createJsonSchemaTransformObject(zod),
  });
  await app.register((api) => serveApi(api, context)).ready();
  await context.db.destroy();

  // Each record also gets a twin for use as input, which no call takes.
  return JSON.stringify(app.swagger(), (key, value) => (key.endsWith('Input') ? undefined : value));
}
