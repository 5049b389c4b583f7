import { Refusal } from '@tidecall/domain/refusal';
import type { LetterRetry, StuckLetter } from '@tidecall/domain/schemas/letters';
import type { Page, PageQuery } from '@tidecall/domain/schemas/pages';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { newestFirst, readPage } from '../../database/read-page';
import type { Filter } from '../../database/tables';
import type { OutboxRow } from '../../database/tables/notices';
import { transact } from '../../database/transact';
import { readLetter } from './letter';
import { claimLetters, tryLetter } from './try-letter';

export const isStuck: Filter<'outbox'> = (eb) => eb('lastError', 'is not', null);

function toStuckLetter(row: OutboxRow): StuckLetter {
  const { id, recipient, attempts, createdAt, dueAt: nextTryAt } = row;
  const { subject } = readLetter(row);
  return { id, recipient, subject, reason: row.lastError ?? '', attempts, nextTryAt, createdAt };
}

async function checkStuck({ db }: Context, id: string): Promise<void> {
  await db
    .selectFrom('outbox')
    .select('id')
    .where('id', '=', id)
    .where(isStuck)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', 'That message has already been sent or discarded.'),
    );
}

export async function listStuckLetters(
  { db }: Context,
  query: PageQuery,
): Promise<Page<StuckLetter>> {
  const stuck = db.selectFrom('outbox').selectAll().where(isStuck);
  const page = await readPage(stuck, newestFirst('outbox'), query);
  return { ...page, items: page.items.map(toStuckLetter) };
}

/** Tries at once, so that the operator sees whether their fix has worked. */
export async function retryLetter(context: Context, id: string): Promise<LetterRetry> {
  await checkStuck(context, id);
  const [claimed] = await claimLetters(context, (eb) => eb('id', '=', id));
  if (!claimed) throw new Refusal('conflict', 'That message is being tried right now.');
  return tryLetter(context, claimed);
}

/** For after an outage, by the end of which each letter may be waiting an hour between tries. */
export async function retryAllLetters(context: Context): Promise<void> {
  await transact(context, ({ db, now }) =>
    db.updateTable('outbox').set('dueAt', toInstant(now)).where(isStuck).execute(),
  );
}

/** Its notice stays in the recipient's inbox. */
export function discardLetter(context: Context, id: string): Promise<void> {
  return transact(context, async (tx) => {
    await checkStuck(tx, id);
    await tx.db.deleteFrom('outbox').where('id', '=', id).execute();
  });
}
