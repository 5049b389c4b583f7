import { createHmac, timingSafeEqual } from 'node:crypto';
import { SECOND } from '@tidecall/domain/calendar';
import { plainLine } from '@tidecall/domain/plain-text';
import { idField } from '@tidecall/domain/schemas/fields';
import { z } from 'zod';
import {
  CURRENCY,
  PROCESSOR_TIMEOUT,
  ProcessorError,
  type Payment,
  type PaymentProcessor,
} from './payment-processor';

export interface HyperswitchAccount {
  url: string;
  apiKey: string;
  webhookKey: string;
}

interface Answer {
  status: number;
  body: unknown;
}

// Any other status, known or not, may still end in a charge.
const OUTCOMES = new Map<string, Payment['outcome']>([
  ['succeeded', 'charged'],
  ['failed', 'failed'],
  ['cancelled', 'cancelled'],
  ['expired', 'cancelled'],
]);

const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
const linkSchema = z.object({ payment_link: z.object({ link: z.url({ protocol: /^https?$/ }) }) });
const paymentSchema = z.object({
  status: z.string(),
  amount: z.int().min(0),
  currency: z.string().overwrite(plainLine),
  error_message: z.string().overwrite(plainLine).nullish(),
});
const eventSchema = z.object({ content: z.object({ object: z.object({ payment_id: idField }) }) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isError({ status, body }: Answer, expected: number, code: string): boolean {
  return status === expected && errorSchema.safeParse(body).data?.error.code === code;
}

function read<Body>({ status, body }: Answer, schema: z.ZodType<Body>): Body {
  const result = schema.safeParse(body);
  if (status === 200 && result.success) return result.data;
  const detail = errorSchema.safeParse(body).data?.error.message ?? 'an unexpected body';
  throw new ProcessorError(`Hyperswitch answered ${status}: ${detail}`);
}

/** Hyperswitch's v1 API, with its hosted payment links as the card page. */
export function createHyperswitch(
  { url, apiKey, webhookKey }: HyperswitchAccount,
  timeout = PROCESSOR_TIMEOUT,
): PaymentProcessor {
  async function call(path: string, body?: object, signal?: AbortSignal): Promise<Answer> {
    try {
      const answer = await fetch(url.replace(/\/+$/, '') + path, {
        method: body ? 'POST' : 'GET',
        headers: { 'api-key': apiKey, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        // Following one would hand the key to whatever address it names.
        redirect: 'error',
        signal: signal ?? AbortSignal.timeout(timeout),
      });
      return { status: answer.status, body: parseJson(await answer.text()) };
    } catch (cause) {
      throw new ProcessorError('Hyperswitch did not answer', { cause });
    }
  }

  return {
    async start({ id, amount, description, returnUrl, lifetime }) {
      const answer = await call('/payments', {
        payment_id: id,
        amount,
        currency: CURRENCY,
        description,
        confirm: false,
        payment_link: true,
        return_url: returnUrl,
        session_expiry: lifetime / SECOND,
      });
      return isError(answer, 400, 'HE_01') ? null : read(answer, linkSchema).payment_link.link;
    },

    async lookUp(id, signal) {
      const answer = await call(`/payments/${id}?force_sync=true`, undefined, signal);
      if (isError(answer, 404, 'HE_02')) return null;
      const { status, amount, currency, error_message } = read(answer, paymentSchema);
      const outcome = OUTCOMES.get(status) ?? 'pending';
      return { outcome, amount, currency, reason: error_message || null };
    },

    async cancel(id, reason) {
      const answer = await call(`/payments/${id}/cancel`, { cancellation_reason: reason });
      // A 400 is its answer for a payment that is past cancelling.
      if (answer.status !== 400 && !isError(answer, 404, 'HE_02')) read(answer, z.unknown());
    },

    readWebhook(body, headers) {
      const expected = createHmac('sha512', webhookKey).update(body).digest();
      const given = Buffer.from(String(headers['x-webhook-signature-512']), 'hex');
      if (given.length !== expected.length || !timingSafeEqual(given, expected)) return null;
      const event = eventSchema.safeParse(parseJson(body.toString())).data;
      return { paymentId: event?.content.object.payment_id };
    },
  };
}
