import { createHmac, randomUUID } from 'node:crypto';
import type { Clock } from '../../server/adapters/clock';
import { takesCard, verdictOn, type Payment } from './payment';

/** The stand-in's state, which its API, its card page and tests all work on. */
export interface Bank {
  apiKey: string;
  webhookKey: string;
  clock: Clock;
  /** While there is none, every webhook is lost. */
  webhookUrl: string | null;
  /** `down` refuses every call. `mute` acts on each, then drops its connection. */
  fault: 'down' | 'mute' | null;
  /** Each answer waits for this, after its call has been acted on. */
  delay: () => Promise<unknown>;
  /** Oldest first. */
  payments: Payment[];
  find(id: string): Payment | undefined;
  /** What the card page's button does. */
  enterCard(payment: Payment, card: string): Promise<void>;
  webhookOf(payment: Payment): { body: string; headers: Record<string, string> };
}

export function createBank(clock: Clock): Bank {
  const bank: Bank = {
    apiKey: randomUUID(),
    webhookKey: randomUUID(),
    clock,
    webhookUrl: null,
    fault: null,
    delay: async () => undefined,
    payments: [],
    find: (id) => bank.payments.find((payment) => payment.payment_id === id),

    async enterCard(payment, card) {
      const verdict = verdictOn(card);
      if (!verdict || !takesCard(payment, bank.clock.now())) return;
      Object.assign(payment, verdict);
      if (!bank.webhookUrl) return;
      await fetch(bank.webhookUrl, { method: 'POST', ...bank.webhookOf(payment) }).catch(() =>
        console.error('Card processor: the webhook did not arrive.'),
      );
    },

    webhookOf(payment) {
      const body = JSON.stringify({
        merchant_id: 'tidecall',
        event_id: `evt_${randomUUID()}`,
        event_type: `payment_${payment.status}`,
        content: { type: 'payment_details', object: payment },
      });
      const signature = createHmac('sha512', bank.webhookKey).update(body).digest('hex');
      const headers = { 'content-type': 'application/json', 'x-webhook-signature-512': signature };
      return { body, headers };
    },
  };
  return bank;
}
