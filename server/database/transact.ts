import type { Transaction } from 'kysely';
import type { Context } from '../context';
import type { Tables } from './tables';

/** A context inside a transaction. A function that takes one cannot be called outside of it. */
export interface Tx extends Context {
  db: Transaction<Tables>;
  /** The one instant at which everything in the transaction happens. */
  now: number;
  afterCommit(effect: () => void): void;
}

function isTx(context: Context): context is Tx {
  return context.db.isTransaction;
}

/**
 * Does all of the work or none of it. Given a `Tx`, it joins that one, so use cases compose.
 * The work must use `tx` alone: SQLite has one connection, and the outer `db` would wait forever.
 *
 * So that PostgreSQL never deadlocks, lock rows (`forNoKeyUpdate`) in this order, and several of
 * one table by id: harvester, user, restaurant, listings, orders, invoices, counters, weeks.
 */
export async function transact<Result>(
  context: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if (isTx(context)) return work(context);

  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void): void => void effects.push(effect);
  const result = await context.db
    .transaction()
    .execute((db) => work({ ...context, db, now: context.clock.now(), afterCommit }));

  for (const effect of effects) {
    try {
      effect();
    } catch (error) {
      context.log.error(error, 'An effect failed after its work was committed');
    }
  }
  return result;
}
