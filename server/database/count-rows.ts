import type { AliasableExpression } from 'kysely';
import type { Database } from './tables';

export async function countRows(db: Database, query: AliasableExpression<object>): Promise<number> {
  const { count } = await db
    .selectFrom(query.as('counted'))
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  // PostgreSQL's driver gives a count as text.
  return Number(count);
}
