import type { FastifyReply } from 'fastify';
import type { Pdf } from '../adapters/pdf/print';

export function sendPdf(reply: FastifyReply, { filename, content }: Pdf): FastifyReply {
  return reply
    .type('application/pdf')
    .header('content-disposition', `inline; filename="${filename}"`)
    .send(content);
}
