import { SECOND } from '@tidecall/domain/calendar';
import type { FastifyInstance, FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Bank } from './bank';
import { CANCELLABLE, newPaymentSchema, UNPAID, type Payment } from './payment';

export type ById = { Params: { id: string } };

function refuse(reply: FastifyReply, status: number, code: string, message: string): FastifyReply {
  const type = status < 500 ? 'invalid_request' : 'api';
  return reply.code(status).send({ error: { type, message, code } });
}

function unknownPayment(reply: FastifyReply): FastifyReply {
  return refuse(reply, 404, 'HE_02', 'No payment has this id');
}

/** The three calls of Hyperswitch that the server makes. `host` is where browsers find the card page. */
export function apiRoutes(api: FastifyInstance, bank: Bank, host: string): void {
  api.addHook('onRequest', async ({ headers }, reply) => {
    if (bank.fault === 'down') return refuse(reply, 500, 'HE_00', 'The processor is down');
    if (headers['api-key'] !== bank.apiKey) return refuse(reply, 401, 'IR_01', 'Wrong API key');
  });
  api.addHook('onSend', async ({ socket }) => {
    await bank.delay();
    if (bank.fault === 'mute') socket.destroy();
  });

  api.post('/payments', async ({ body, socket }, reply) => {
    const { data, error } = newPaymentSchema.safeParse(body);
    if (error) return refuse(reply, 400, 'IR_06', z.prettifyError(error));
    if (bank.find(data.payment_id)) return refuse(reply, 400, 'HE_01', 'This id is taken');

    const { confirm, payment_link, session_expiry, ...fields } = data;
    const expires_on = new Date(bank.clock.now() + session_expiry * SECOND).toISOString();
    const payment: Payment = { ...fields, expires_on, status: UNPAID, error_message: null };
    bank.payments.push(payment);
    const link = `http://${host}:${socket.localPort}/pay/${payment.payment_id}`;
    return { ...payment, payment_link: { link, payment_link_id: `plink_${bank.payments.length}` } };
  });

  api.get<ById>(
    '/payments/:id',
    async ({ params }, reply) => bank.find(params.id) ?? unknownPayment(reply),
  );

  api.post<ById>('/payments/:id/cancel', async ({ params }, reply) => {
    const payment = bank.find(params.id);
    if (!payment) return unknownPayment(reply);
    if (!CANCELLABLE.includes(payment.status)) {
      return refuse(reply, 400, 'IR_14', 'It is too late to cancel');
    }
    return Object.assign(payment, { status: 'cancelled' });
  });
}
