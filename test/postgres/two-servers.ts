import { expect } from 'vitest';
import { createClient, type Client } from '../support/client';
import { freshDatabase } from '../support/database';
import { openCardMarket } from '../support/processor';
import { startServer } from '../support/server';

/** One market on two servers, which share only its database, clock, mailbox and card processor. */
export async function openOnTwoServers(settings: Record<string, string> = {}) {
  const env = { ...settings, ...(await freshDatabase()) };
  const market = await openCardMarket({ env });
  const { clock, mail, processor } = market;
  const second = await startServer({ env: { ...env, ...processor.env }, parts: { clock, mail } });

  return {
    ...market,
    second,
    /** The person's client on one server or the other, by turns. */
    on: (turn: number, person?: { token: string }): Client =>
      createClient(turn % 2 === 0 ? market.app : second.app, person?.token),
    sweepBoth: () => Promise.all([market.sweep(), second.sweep()]),
  };
}

/** Makes the calls at once. Some may be refused, but none may fail. */
export async function race<Answer>(count: number, call: (turn: number) => Promise<Answer>) {
  const results = await Promise.allSettled(Array.from({ length: count }, (_, turn) => call(turn)));
  const answers = results.flatMap((each) => (each.status === 'fulfilled' ? [each.value] : []));
  const refusals: { status: number; message: string }[] = results.flatMap((each) =>
    each.status === 'rejected' ? [each.reason] : [],
  );
  for (const { status, message } of refusals) expect(status, message).toBeLessThan(500);
  return { answers, refusals: refusals.map(({ message }) => message) };
}
