import type { Context } from '../context';
import { transact, type Tx } from './transact';

interface Writers<Input, Added> {
  kind: 'listing' | 'harvester';
  add: (tx: Tx, input: Input) => Promise<Added>;
  change: (tx: Tx, id: string, input: Input) => Promise<Added>;
}

/**
 * A form whose answer was lost is sent again with the same key, and perhaps with more typing. That
 * changes the record which the first try added, and makes no twin.
 */
export function addOnce<Input, Added extends { id: string }>(
  context: Context,
  { kind, add, change }: Writers<NoInfer<Input>, Added>,
  input: Input,
  repeatKey?: string,
): Promise<Added> {
  return transact(context, async (tx) => {
    if (repeatKey === undefined) return add(tx, input);
    const key = `${kind} ${repeatKey}`;
    const first = await tx.db
      .selectFrom('repeatKeys')
      .select('recordId')
      .where('key', '=', key)
      .executeTakeFirst();
    if (first) return change(tx, first.recordId, input);

    const added = await add(tx, input);
    await tx.db.insertInto('repeatKeys').values({ key, recordId: added.id }).execute();
    return added;
  });
}
