import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('outbox').addColumn('claimedUntil', 'text').execute();
  await db.schema
    .createIndex('outbox_stuck')
    .on('outbox')
    .columns(['createdAt', 'id'])
    .where(sql.ref('lastError'), 'is not', null)
    .execute();
}
