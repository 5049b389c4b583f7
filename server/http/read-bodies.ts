import { errorCodes, type FastifyInstance } from 'fastify';

/** JSON only. A call with no fields needs no body, whatever content type its client adds. */
export function readBodies(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  const asText = { parseAs: 'string' } as const;

  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', asText, (request, body, done) => {
    if (body) parseJson(request, body, done);
    else done(null);
  });
  api.addContentTypeParser<string>('*', asText, (_request, body, done) => {
    done(body ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null);
  });
  api.addHook('preValidation', (request, _reply, done) => {
    request.body ??= {};
    done();
  });
}
