import { Refusal, type RefusalCode } from '@tidecall/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUSES: Record<RefusalCode, number> = {
  invalid: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_often: 429,
  unavailable: 503,
};

const UNREADABLE: Record<number, string> = {
  413: 'A request can be at most 256 KB.',
  415: 'Send the request as JSON.',
};

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const issue = error.validation?.[0];
  if (!issue) return undefined;
  const field = issue.instancePath.slice(1).replaceAll('/', '.');
  const message =
    issue.params.expected === 'object' ? 'Send the fields as a JSON object.' : issue.message;
  return new Refusal('invalid', message ?? error.message, field ? { field } : {});
}

/** The one place where an error becomes an HTTP answer. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const refusal = asRefusal(error);
  if (refusal) {
    const { code, message, details } = refusal;
    return reply.code(STATUSES[code]).send({ code, message, ...details });
  }

  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    const message = UNREADABLE[status] ?? "We couldn't read that request.";
    return reply.code(status).send({ code: 'invalid', message });
  }

  request.log.error(error, 'A call failed');
  const message = 'Something went wrong on our side. Please try again.';
  return reply.code(500).send({ code: 'internal', message });
}
