import { HOUR, MINUTE, SECOND } from '@tidecall/domain/calendar';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { OutboxRow } from '../../database/tables/notices';
import { letterSchema } from './letter';
import { sendLetter } from './send-letter';

const AT_ONCE = 8;
// If its server dies while sending, a letter comes due again after this long.
const LEASE = MINUTE;

function retryDelay(attempts: number): number {
  return Math.min(5 * SECOND * 2 ** (attempts - 1), HOUR);
}

async function claimDue({ db, clock }: Context): Promise<OutboxRow[]> {
  const now = clock.now();
  const due = await db
    .selectFrom('outbox')
    .select('id')
    .where('dueAt', '<=', toInstant(now))
    .orderBy('dueAt')
    .orderBy('id')
    .limit(AT_ONCE)
    .execute();
  const ids = due.map(({ id }) => id);
  if (ids.length === 0) return [];

  // Asking again that they be due leaves out those which another server has just claimed.
  return db
    .updateTable('outbox')
    .set((eb) => ({ dueAt: toInstant(now + LEASE), attempts: eb('attempts', '+', 1) }))
    .where('id', 'in', ids)
    .where('dueAt', '<=', toInstant(now))
    .returningAll()
    .execute();
}

async function attempt(context: Context, row: OutboxRow): Promise<void> {
  const { db, clock, log } = context;
  try {
    await sendLetter(context, row.recipient, letterSchema.parse(JSON.parse(row.letter)));
  } catch (error) {
    const lastError = error instanceof Error ? error.message : String(error);
    log.warn({ letterId: row.id, attempts: row.attempts, lastError }, 'A letter was not sent');
    const dueAt = toInstant(clock.now() + retryDelay(row.attempts));
    await db.updateTable('outbox').set({ dueAt, lastError }).where('id', '=', row.id).execute();
    return;
  }
  await db.deleteFrom('outbox').where('id', '=', row.id).execute();
}

/** Sends every letter that is due. One that fails waits, and holds up no other. */
export async function sendOutbox(context: Context, stop?: AbortSignal): Promise<void> {
  while (!stop?.aborted) {
    const claimed = await claimDue(context);
    if (claimed.length === 0) return;
    await Promise.all(claimed.map((row) => attempt(context, row)));
  }
}
