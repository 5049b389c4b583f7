import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** An answer that is made once and sent many times. */
export interface PreparedJson {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

const compress = promisify(gzip);

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  // From the content, so that every server gives the same tag. Weak, as both encodings share it.
  const etag = `W/"${hash('sha1', plain, 'base64url')}"`;
  return { etag, plain, gzipped: await compress(plain) };
}

export function sendPrepared(reply: FastifyReply, { etag, plain, gzipped }: PreparedJson): void {
  const { 'if-none-match': held, 'accept-encoding': accepted = '' } = reply.request.headers;
  reply.header('etag', etag).header('vary', 'accept-encoding');
  if (held?.includes(etag.slice('W/'.length))) return void reply.code(304).send();

  reply.type('application/json; charset=utf-8');
  if (negotiate(accepted, ['gzip'])) reply.header('content-encoding', 'gzip').send(gzipped);
  else reply.send(plain);
}
