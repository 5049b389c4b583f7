import { CompiledQuery, type Compilable } from 'kysely';
import type { Database } from './tables';

/**
 * Finds one row by one key, building its SQL only once. For the queries that every call makes,
 * where building costs more than running. The key must be the query's only parameter.
 */
export function compiledLookup<Row>(
  build: (db: Database, key: string) => Compilable<Row>,
): (db: Database, key: string) => Promise<Row | undefined> {
  const texts = new WeakMap<Database, string>();
  return async (db, key) => {
    let text = texts.get(db);
    if (!text) texts.set(db, (text = build(db, key).compile().sql));
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(text, [key]));
    return rows[0];
  };
}
