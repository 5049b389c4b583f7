/**
 * What the sample has made so far, in a table of its own beside the market's. It is how a restart
 * tells the sample's records from the user's, even after the user has renamed them.
 */
import type { Context } from '../../server/context';
import { transact, type Tx } from '../../server/database/transact';
import { unlessRefused } from './unless-refused';

type LedgerTables = { sampleLedger: { key: string; value: string } };

export async function openLedger({ db }: Context): Promise<void> {
  await db.schema
    .createTable('sampleLedger')
    .ifNotExists()
    .addColumn('key', 'text', (column) => column.primaryKey())
    .addColumn('value', 'text', (column) => column.notNull())
    .execute();
}

export async function recall({ db }: Context, key: string): Promise<string | undefined> {
  const entry = await db
    .withTables<LedgerTables>()
    .selectFrom('sampleLedger')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return entry?.value;
}

export async function remember(context: Context, key: string, value: string): Promise<void> {
  await transact(context, ({ db }) =>
    db
      .withTables<LedgerTables>()
      .insertInto('sampleLedger')
      .values({ key, value })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
      .execute(),
  );
}

/** Makes a record on the first start that asks for this key, and remembers its id under it. */
export function once(
  context: Context,
  key: string,
  make: (tx: Tx) => Promise<{ id: string }>,
): Promise<void> {
  const making = transact(context, async (tx) => {
    if (!(await recall(tx, key))) await remember(tx, key, (await make(tx)).id);
  });
  return unlessRefused(key, making);
}
