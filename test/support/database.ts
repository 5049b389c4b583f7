import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { tempFolder } from './temp-folder';

/** `npm run test:postgres` sets this for its workers. */
const POSTGRES_URL = process.env.TIDECALL_TESTS_RUN_ON;

export const ON_POSTGRES = POSTGRES_URL !== undefined;

/**
 * The setting for an empty database of the engine under test, which several servers or processes
 * can open. It is deleted when the test ends.
 */
export async function freshDatabase(): Promise<{ DATABASE_URL: string }> {
  if (!POSTGRES_URL) return { DATABASE_URL: `sqlite:${join(tempFolder(), 'market.db')}` };
  const { createPostgresDatabase } = await import('./postgres');
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  onTestFinished(drop);
  return { DATABASE_URL: url };
}
