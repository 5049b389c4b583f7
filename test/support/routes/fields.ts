import type { FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Call } from './call';

export interface Field {
  /** Such as `body.lines.0.unitPrice`. */
  name: string;
  /** What the good call has there, if anything. */
  good: unknown;
  /** The call with this value in its place. */
  set(value: unknown): Call;
}

function entriesOf(value: unknown): [string, unknown][] {
  return value instanceof Object && !Buffer.isBuffer(value) ? Object.entries(value) : [];
}

function fieldsWithin(parent: Field, schema?: unknown): Field[] {
  const given = Object.fromEntries(entriesOf(parent.good));
  const declared: Record<string, unknown> = schema instanceof z.ZodObject ? schema.shape : {};
  return Object.keys({ ...declared, ...given }).flatMap((key) => {
    const set = (value: unknown) =>
      parent.set(
        Array.isArray(parent.good)
          ? parent.good.with(Number(key), value)
          : { ...given, [key]: value },
      );
    const field = { name: `${parent.name}.${key}`, good: given[key], set };
    return [field, ...fieldsWithin(field)];
  });
}

/** Each field of a call's path, query and body, at any depth, and each that its route could also take. */
export function fieldsOf(call: Call, schema: FastifySchema = {}): Field[] {
  return (['params', 'querystring', 'body'] as const).flatMap((part) => {
    const set = (value: unknown): Call => ({ ...call, [part]: value });
    return fieldsWithin({ name: part, good: call[part], set }, schema[part]);
  });
}
