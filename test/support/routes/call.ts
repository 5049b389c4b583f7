import type { InjectOptions } from 'fastify';
import { z } from 'zod';
import type { Client } from '../client';
import type { Row } from './table';

type Fields = Record<string, unknown>;

/** A call in its parts, any of which a test may spoil. */
export interface Call {
  method: InjectOptions['method'];
  pattern: string;
  params: Fields;
  querystring: Fields;
  headers: Record<string, string>;
  /** A Buffer is sent as it is, and anything else as JSON. */
  body: unknown;
}

const nameSchema = z.tuple([z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']), z.string()]);

export function callOf(name: string, { who, headers = {}, body, ...input }: Row): Call {
  const [method, pattern] = nameSchema.parse(name.split(' '));
  const fields = (inPath: boolean) =>
    Object.fromEntries(
      Object.entries(input).filter(([key]) => pattern.split('/').includes(`:${key}`) === inPath),
    );
  const call = { method, pattern, headers, params: fields(true) };
  if (method === 'GET') return { ...call, querystring: fields(false), body: undefined };
  return { ...call, querystring: {}, body: body ? Buffer.from(body) : fields(false) };
}

/** Byte by byte, so that an address can hold what is not text at all. */
function inAddress(value: unknown): string {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  const bytes = Buffer.isBuffer(value) ? value : Buffer.from(text);
  return bytes
    .toString('latin1')
    .replace(/[^\w-]/g, (byte) => `%${Buffer.from(byte, 'latin1').toString('hex')}`);
}

export function pathOf({ pattern, params, querystring }: Call): string {
  const pairs = Object.entries(querystring).flatMap(([key, value = []]) =>
    [value].flat().map((each) => `${key}=${inAddress(each)}`),
  );
  const path = pattern.replace(/:(\w+)/g, (_, key: string) => inAddress(params[key]));
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export function bodyOf({ body }: Call): Buffer | string | undefined {
  return Buffer.isBuffer(body) ? body : JSON.stringify(body);
}

export function sendCall(client: Client, call: Call) {
  const headers = { 'content-type': 'application/json', ...call.headers };
  return client.send(call.method, pathOf(call), { headers, body: bodyOf(call) });
}
