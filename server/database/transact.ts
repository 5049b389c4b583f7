import type { Transaction } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { Context } from '../context';
import type { Database, Tables } from './tables';

/** A context inside a transaction. A function that takes one cannot be called outside of it. */
export interface Tx extends Context {
  db: Transaction<Tables>;
  /** The one instant at which everything in the transaction happens. */
  now: number;
  afterCommit(effect: () => void): void;
}

const queues = new WeakMap<Database, LimitFunction>();

/** Writers wait here and not for the lock itself, which would tie up the connections that reads need. */
function queueOf(db: Database): LimitFunction {
  const queue = queues.get(db) ?? pLimit(1);
  queues.set(db, queue);
  return queue;
}

function isTx(context: Context): context is Tx {
  return context.db.isTransaction;
}

/**
 * Does all of the work or none of it. Given a `Tx`, it joins that one, so use cases compose.
 * The work must use `tx` alone: SQLite has one connection, and the outer `db` would wait forever.
 *
 * Transactions run one at a time across all servers, on either engine. So what the work has read
 * stays true until it commits, and nothing can deadlock. In return it must be quick, and never wait
 * for the mail server, the card processor or anything else outside the database.
 */
export async function transact<Result>(
  context: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if (isTx(context)) return work(context);

  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  const result = await queueOf(context.db)(() =>
    context.db
      .transaction()
      .execute((db) => work({ ...context, db, now: context.clock.now(), afterCommit })),
  );

  for (const effect of effects) {
    try {
      effect();
    } catch (error) {
      context.log.error(error, 'An effect failed after its work was committed');
    }
  }
  return result;
}
