import { existsSync, mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sqlitePath } from './database-url';

// Copied in several steps, a backup would start over at each write that the server makes.
const ALL_PAGES = 0x7fffffff;

export async function backUpDatabase(databaseUrl: string, file: string): Promise<void> {
  const path = sqlitePath(databaseUrl);
  if (!path) {
    throw new Error(
      `This command copies SQLite only. For PostgreSQL, run:\npg_dump --format=custom --file=${file} "$DATABASE_URL"`,
    );
  }
  if (!existsSync(path)) throw new Error(`DATABASE_URL names no database: ${path} is missing.`);
  if (resolve(path) === resolve(file))
    throw new Error('Back up to a file other than the database.');

  mkdirSync(dirname(file), { recursive: true });
  const source = new Sqlite(path, { readonly: true });
  try {
    await source.backup(file, { progress: () => ALL_PAGES });
  } finally {
    source.close();
  }
}
