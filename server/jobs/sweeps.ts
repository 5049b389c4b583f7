import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@tidecall/domain/calendar';
import type { Context } from '../context';
import { forgetExpired } from '../modules/accounts/forget-expired';
import { chaseSilentRequests } from '../modules/harvest/chase-silent-requests';
import { closeDueListings } from '../modules/listings/close-due-listings';
import { sendOutbox } from '../modules/notices/send-outbox';
import { sweepPayments } from '../modules/payments/sweep-payments';

/** Finds its work in the database, so it catches up after downtime and may run on every server. */
interface Sweep {
  run(context: Context, stop?: AbortSignal): Promise<void>;
  every: number;
}

// The outbox is last, so that one pass also sends what the others have queued.
const SWEEPS: Sweep[] = [
  { run: closeDueListings, every: SECOND },
  { run: chaseSilentRequests, every: 3 * SECOND },
  { run: sweepPayments, every: MINUTE },
  { run: forgetExpired, every: HOUR },
  { run: sendOutbox, every: SECOND },
];

/** Runs each sweep once, in turn. */
export async function runSweeps(context: Context): Promise<void> {
  for (const { run } of SWEEPS) await run(context);
}

async function repeat({ run, every }: Sweep, context: Context, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    await run(context, stop).catch((err: unknown) => {
      context.log.error({ err, sweep: run.name }, 'A sweep failed');
    });
    // The sleep rejects only when it is stopped, which also ends the loop.
    await sleep(every, undefined, { signal: stop }).catch(() => undefined);
  }
}

/**
 * Starts each sweep now, on a loop of its own, so that slow mail never delays a cutoff. Returns
 * the way to stop them, which waits for the work under way.
 */
export function startSweeps(context: Context): () => Promise<void> {
  const stopping = new AbortController();
  const loops = SWEEPS.map((sweep) => repeat(sweep, context, stopping.signal));
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
