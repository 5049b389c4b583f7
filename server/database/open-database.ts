import { Kysely, sql, type Dialect } from 'kysely';
import { sqlitePath } from './database-url';
import { migrate } from './migrate';
import type { Tables } from './tables';

/** Only the driver in use is loaded. */
async function dialectOf(databaseUrl: string): Promise<Dialect> {
  const path = sqlitePath(databaseUrl);
  if (path) return (await import('./sqlite-dialect')).sqliteDialect(path);
  return (await import('./postgres-dialect')).postgresDialect(databaseUrl);
}

async function connect(db: Kysely<Tables>): Promise<void> {
  try {
    await sql`select 1`.execute(db);
  } catch (cause) {
    // A host with several addresses, such as localhost, fails with one error for each.
    const reason = cause instanceof AggregateError ? cause.errors.join(', ') : String(cause);
    throw new Error(`DATABASE_URL cannot be opened: ${reason}`, { cause });
  }
}

/** Opens the database, creating a SQLite file if need be, and brings its tables up to date. */
export async function openDatabase(databaseUrl: string): Promise<Kysely<Tables>> {
  const db = new Kysely<Tables>({ dialect: await dialectOf(databaseUrl) });
  try {
    await connect(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
