import type { Context } from '../context';
import { transact, type Tx } from './transact';

/**
 * A sweep's loop: one transaction for each record, so that calls are answered in between. A record
 * that fails holds up no other, and the next sweep finds it again.
 */
export async function transactEach<Item extends { id: string }>(
  context: Context,
  records: readonly Item[],
  stop: AbortSignal | undefined,
  work: (tx: Tx, record: Item) => Promise<void>,
): Promise<void> {
  for (const record of records) {
    if (stop?.aborted) return;
    try {
      await transact(context, (tx) => work(tx, record));
    } catch (err) {
      context.log.error({ err, recordId: record.id }, 'A sweep failed on one record');
    }
  }
}
