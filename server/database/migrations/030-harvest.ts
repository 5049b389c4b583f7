import type { Kysely } from 'kysely';
import { addIndex } from './add-index';
import { idOf, primary, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('harvestRequests')
    .addColumn('id', 'text', primary)
    .addColumn('listingId', 'text', idOf('listings'))
    .addColumn('harvesterId', 'text', idOf('harvesters'))
    .addColumn('status', 'text', required)
    .addColumn('awaiting', 'text', required)
    .addColumn('failure', 'text')
    .addColumn('totalQty', 'integer', required)
    .addColumn('confirmedQty', 'integer')
    .addColumn('answeredQty', 'integer')
    .addColumn('restaurantCount', 'integer', required)
    .addColumn('orderCount', 'integer', required)
    .addColumn('sentAt', 'text', required)
    .addColumn('remindedAt', 'text')
    .addColumn('answeredAt', 'text')
    .addUniqueConstraint('harvestRequests_one_per_listing', ['listingId'])
    .execute();
  await addIndex(db, 'harvestRequests', ['sentAt', 'id']);
  await addIndex(db, 'harvestRequests', ['harvesterId', 'sentAt', 'id']);
  await addIndex(db, 'harvestRequests', ['harvesterId', 'listingId']);
  await addIndex(db, 'harvestRequests', ['awaiting', 'sentAt']);

  await db.schema
    .createTable('lots')
    .addColumn('id', 'text', primary)
    .addColumn('code', 'text', (column) => column.notNull().unique())
    .addColumn('listingId', 'text', idOf('listings'))
    .addColumn('harvesterId', 'text', idOf('harvesters'))
    .addColumn('actualQty', 'integer', required)
    .addColumn('harvestedAt', 'text', required)
    .addColumn('area', 'text', required)
    .addColumn('method', 'text', required)
    .addColumn('vessel', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('lots_one_per_listing', ['listingId'])
    .execute();
  await addIndex(db, 'lots', ['createdAt', 'id']);
  await addIndex(db, 'lots', ['harvesterId', 'createdAt', 'id']);
}
