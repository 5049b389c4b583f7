import { Migrator, type Kysely, type Migration } from 'kysely';
import * as accounts from './migrations/010-accounts';
import * as listings from './migrations/020-listings';
import * as harvest from './migrations/030-harvest';
import * as orders from './migrations/040-orders';
import * as notices from './migrations/050-notices';
import * as invoices from './migrations/060-invoices';
import * as outboxClaims from './migrations/070-outbox-claims';
import type { Tables } from './tables';

// Listed rather than read from their folder, so that they are part of the server's bundle.
const MIGRATIONS: Record<string, Migration> = {
  '010-accounts': accounts,
  '020-listings': listings,
  '030-harvest': harvest,
  '040-orders': orders,
  '050-notices': notices,
  '060-invoices': invoices,
  '070-outbox-claims': outboxClaims,
};

const UNKNOWN_MIGRATION = /previously executed migration \S+ is missing/;

/** Also refuses a database that holds a migration which this version does not know. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error: cause } = await migrator.migrateToLatest();
  if (!cause) return;
  const reason = UNKNOWN_MIGRATION.test(String(cause))
    ? 'is from a newer version of Tidecall. Run that version, or restore an older backup.'
    : `cannot be migrated: ${String(cause)}`;
  throw new Error(`DATABASE_URL ${reason}`, { cause });
}
