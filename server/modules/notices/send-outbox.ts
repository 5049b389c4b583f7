import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tidecall/domain/calendar';
import { groupBy } from '@tidecall/domain/group-by';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { OutboxRow } from '../../database/tables/notices';
import { claimLetters, isUnclaimed, tryLetter } from './try-letter';

const AT_ONCE = 8;

/** The first letters that are due, one for each recipient who has none on its way. */
async function claimDue(context: Context, busy: string[]): Promise<OutboxRow[]> {
  const now = context.clock.now();
  const due = await context.db
    .selectFrom('outbox')
    .select(['id', 'recipient'])
    .where('dueAt', '<=', toInstant(now))
    .where(isUnclaimed(now))
    .$if(busy.length > 0, (letters) => letters.where('recipient', 'not in', busy))
    .orderBy('dueAt')
    .orderBy('id')
    .limit(AT_ONCE - busy.length)
    .execute();
  const ids = [...groupBy(due, (row) => row.recipient).values()].map(([first]) => first.id);
  if (ids.length === 0) return [];

  // Asking again that they be due leaves out those which another server has just tried.
  return claimLetters(context, (eb) => eb('id', 'in', ids).and('dueAt', '<=', toInstant(now)));
}

/**
 * Sends every letter that is due. Each recipient's go one at a time, so an address that fails or
 * hangs holds up no other.
 */
export async function sendOutbox(context: Context, stop?: AbortSignal): Promise<void> {
  const sending = new Map<string, Promise<unknown>>();

  function send(row: OutboxRow): void {
    const sent = tryLetter(context, row)
      .catch((err: unknown) => context.log.error({ err, letterId: row.id }, 'The outbox failed'))
      .finally(() => sending.delete(row.recipient));
    sending.set(row.recipient, sent);
  }

  try {
    while (!stop?.aborted) {
      const underWay = [...sending.values()];
      const claimed = await claimDue(context, [...sending.keys()]);
      claimed.forEach(send);
      if (claimed.length > 0) continue;
      if (underWay.length === 0) return;
      await Promise.race([...underWay, sleep(SECOND, undefined, { ref: false })]);
    }
  } finally {
    await Promise.all(sending.values());
  }
}
