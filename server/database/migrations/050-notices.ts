import { sql, type Kysely } from 'kysely';
import { addIndex } from './add-index';
import { ownedByUser, primary, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('notices')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('title', 'text', required)
    .addColumn('message', 'text', required)
    .addColumn('recordType', 'text')
    .addColumn('recordId', 'text')
    .addColumn('orderId', 'text')
    .addColumn('readAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'notices', ['userId', 'createdAt', 'id']);
  await db.schema
    .createIndex('notices_unread')
    .on('notices')
    .columns(['userId', 'createdAt'])
    .where(sql.ref('readAt'), 'is', null)
    .execute();
  await addIndex(db, 'notices', ['recordId', 'userId']);

  await db.schema
    .createTable('outbox')
    .addColumn('id', 'text', primary)
    .addColumn('recipient', 'text', required)
    .addColumn('letter', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('lastError', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'outbox', ['dueAt', 'id']);
}
