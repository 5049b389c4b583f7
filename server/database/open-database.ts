import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { migrate } from './migrate';
import { sqliteDialect } from './sqlite-dialect';
import type { Database, Tables } from './tables';

export function sqlitePath(databaseUrl: string): string {
  return databaseUrl.replace(/^sqlite:/, '');
}

function connect(path: string): Sqlite.Database {
  try {
    mkdirSync(dirname(path), { recursive: true });
    const connection = new Sqlite(path);
    connection.pragma('journal_mode = WAL');
    // An order is on disk before its buyer hears that it was placed.
    connection.pragma('synchronous = FULL');
    connection.pragma('foreign_keys = ON');
    return connection;
  } catch (cause) {
    throw new Error(`DATABASE_URL cannot be opened: ${String(cause)}`, { cause });
  }
}

/** Opens the database, creating it if need be, and brings its tables up to date. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(connect(sqlitePath(databaseUrl))) });
  await migrate(db);
  return db;
}
