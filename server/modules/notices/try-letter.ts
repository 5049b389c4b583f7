import { HOUR, MINUTE, SECOND } from '@tidecall/domain/calendar';
import type { LetterRetry } from '@tidecall/domain/schemas/letters';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { Filter } from '../../database/tables';
import type { OutboxRow } from '../../database/tables/notices';
import { transact } from '../../database/transact';
import { readLetter } from './letter';
import { sendLetter } from './send-letter';

// If its server dies while sending, a letter is free again after this long.
const CLAIM = MINUTE;

function retryDelay(attempts: number): number {
  return Math.min(5 * SECOND * 2 ** (attempts - 1), HOUR);
}

export function isUnclaimed(now: number): Filter<'outbox'> {
  return (eb) => eb('claimedUntil', 'is', null).or('claimedUntil', '<=', toInstant(now));
}

/** Takes those of the chosen letters that no one else is sending. */
export function claimLetters(context: Context, chosen: Filter<'outbox'>): Promise<OutboxRow[]> {
  return transact(context, ({ db, now }) =>
    db
      .updateTable('outbox')
      .set((eb) => ({ claimedUntil: toInstant(now + CLAIM), attempts: eb('attempts', '+', 1) }))
      .where(chosen)
      .where(isUnclaimed(now))
      .returningAll()
      .execute(),
  );
}

/** Sends a claimed letter, or sets the time of its next try. */
export async function tryLetter(context: Context, row: OutboxRow): Promise<LetterRetry> {
  const { id, attempts } = row;
  try {
    await sendLetter(context, row.recipient, readLetter(row));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    context.log.warn({ letterId: id, attempts, reason }, 'A letter was not sent');
    await transact(context, ({ db, now }) => {
      const dueAt = toInstant(now + retryDelay(attempts));
      const waiting = { dueAt, lastError: reason, claimedUntil: null };
      return db.updateTable('outbox').set(waiting).where('id', '=', id).execute();
    });
    return { sent: false, reason };
  }
  await transact(context, ({ db }) => db.deleteFrom('outbox').where('id', '=', id).execute());
  return { sent: true, reason: null };
}
