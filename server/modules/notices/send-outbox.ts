import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, MINUTE, SECOND } from '@tidecall/domain/calendar';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { OutboxRow } from '../../database/tables/notices';
import { transact } from '../../database/transact';
import { groupBy } from '../../group-by';
import { letterSchema } from './letter';
import { sendLetter } from './send-letter';

const AT_ONCE = 8;
// If its server dies while sending, a letter comes due again after this long.
const LEASE = MINUTE;

function retryDelay(attempts: number): number {
  return Math.min(5 * SECOND * 2 ** (attempts - 1), HOUR);
}

/** The first letters that are due, one for each recipient who has none on its way. */
async function claimDue(context: Context, busy: string[]): Promise<OutboxRow[]> {
  const due = await context.db
    .selectFrom('outbox')
    .select(['id', 'recipient'])
    .where('dueAt', '<=', toInstant(context.clock.now()))
    .$if(busy.length > 0, (letters) => letters.where('recipient', 'not in', busy))
    .orderBy('dueAt')
    .orderBy('id')
    .limit(AT_ONCE - busy.length)
    .execute();
  const ids = [...groupBy(due, (row) => row.recipient).values()].map(([first]) => first.id);
  if (ids.length === 0) return [];

  // Asking again that they be due leaves out those which another server has just claimed.
  return transact(context, ({ db, now }) =>
    db
      .updateTable('outbox')
      .set((eb) => ({ dueAt: toInstant(now + LEASE), attempts: eb('attempts', '+', 1) }))
      .where('id', 'in', ids)
      .where('dueAt', '<=', toInstant(now))
      .returningAll()
      .execute(),
  );
}

async function attempt(context: Context, row: OutboxRow): Promise<void> {
  const { id, attempts } = row;
  try {
    await sendLetter(context, row.recipient, letterSchema.parse(JSON.parse(row.letter)));
  } catch (error) {
    const lastError = error instanceof Error ? error.message : String(error);
    context.log.warn({ letterId: id, attempts, lastError }, 'A letter was not sent');
    await transact(context, ({ db, now }) => {
      const dueAt = toInstant(now + retryDelay(attempts));
      return db.updateTable('outbox').set({ dueAt, lastError }).where('id', '=', id).execute();
    });
    return;
  }
  await transact(context, ({ db }) => db.deleteFrom('outbox').where('id', '=', id).execute());
}

/**
 * Sends every letter that is due. Each recipient's go one at a time, so an address that fails or
 * hangs holds up no other.
 */
export async function sendOutbox(context: Context, stop?: AbortSignal): Promise<void> {
  const sending = new Map<string, Promise<unknown>>();

  function send(row: OutboxRow): Promise<unknown> {
    const sent = attempt(context, row)
      .catch((err: unknown) => context.log.error({ err, letterId: row.id }, 'The outbox failed'))
      .finally(() => sending.delete(row.recipient));
    sending.set(row.recipient, sent);
    return sent;
  }

  try {
    while (!stop?.aborted) {
      const underWay = [...sending.values()];
      underWay.push(...(await claimDue(context, [...sending.keys()])).map(send));
      if (underWay.length === 0) return;
      await Promise.race([...underWay, sleep(SECOND, undefined, { ref: false })]);
    }
  } finally {
    await Promise.all(sending.values());
  }
}
