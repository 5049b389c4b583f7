import { batches } from '../../database/batches';
import { newId, toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';
import type { Letter } from './letter';
import { canReach } from './send-letter';

export interface Envelope {
  to: string;
  letter: Letter;
}

/** Commits letters with the work that they tell of, so mail trouble loses and fails nothing. */
export async function queueLetters(tx: Tx, envelopes: Envelope[]): Promise<void> {
  const now = toInstant(tx.now);
  const rows = envelopes
    .filter(({ to }) => canReach(tx, to))
    .map(({ to, letter }) => ({
      id: newId(),
      recipient: to,
      letter: JSON.stringify(letter),
      attempts: 0,
      dueAt: now,
      createdAt: now,
    }));
  for (const batch of batches(rows)) await tx.db.insertInto('outbox').values(batch).execute();
}
