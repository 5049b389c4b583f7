import type { Kysely } from 'kysely';
import { addIndex } from './add-index';
import { idOf, primary, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('orders')
    .addColumn('id', 'text', primary)
    .addColumn('number', 'integer', (column) => column.notNull().unique())
    .addColumn('restaurantId', 'text', idOf('restaurants'))
    .addColumn('weekStart', 'text', required)
    .addColumn('deliveryDate', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('upcoming', 'integer', required)
    .addColumn('checkoutKey', 'text')
    .addColumn('cartHash', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('forwardedAt', 'text')
    .addColumn('confirmedAt', 'text')
    .addColumn('deliveredAt', 'text')
    .addColumn('cancelledAt', 'text')
    .addColumn('asCancelled', 'text')
    .execute();
  await addIndex(db, 'orders', ['restaurantId', 'number']);
  await addIndex(db, 'orders', ['restaurantId', 'checkoutKey']);
  await addIndex(db, 'orders', ['restaurantId', 'upcoming', 'deliveryDate', 'number']);
  await addIndex(db, 'orders', ['upcoming', 'deliveryDate', 'number']);

  await db.schema
    .createTable('orderLines')
    .addColumn('id', 'text', primary)
    .addColumn('orderId', 'text', idOf('orders'))
    .addColumn('listingId', 'text', idOf('listings'))
    .addColumn('position', 'integer', required)
    .addColumn('queuePlace', 'integer', required)
    .addColumn('species', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('unitPrice', 'integer', required)
    .addColumn('requestedQty', 'integer', required)
    .addColumn('confirmedQty', 'integer')
    .addColumn('deliveredQty', 'integer')
    .addColumn('shortfall', 'text')
    .addColumn('lotId', 'text', (column) => column.references('lots.id'))
    .execute();
  await addIndex(db, 'orderLines', ['orderId', 'position']);
  await addIndex(db, 'orderLines', ['listingId', 'queuePlace']);
  await db.schema
    .createIndex('orderLines_delivered')
    .on('orderLines')
    .columns(['listingId', 'deliveredQty'])
    .where('deliveredQty', 'is not', null)
    .execute();

  await db.schema
    .createTable('counters')
    .addColumn('name', 'text', primary)
    .addColumn('value', 'integer', required)
    .execute();
}
