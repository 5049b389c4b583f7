import { sql, type Kysely } from 'kysely';
import { addIndex } from './add-index';
import { idOf, primary, required } from './constraints';

const NEWEST = ['dueDate', 'issuedAt', 'id'];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('invoices')
    .addColumn('id', 'text', primary)
    .addColumn('number', 'text', (column) => column.notNull().unique())
    .addColumn('restaurantId', 'text', idOf('restaurants'))
    .addColumn('orderId', 'text', idOf('orders'))
    .addColumn('orderNumber', 'integer', required)
    .addColumn('deliveryDate', 'text', required)
    .addColumn('parties', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('standing', 'text', required)
    .addColumn('issuedAt', 'text', required)
    .addColumn('issueDate', 'text', required)
    .addColumn('dueDate', 'text', required)
    .addColumn('subtotal', 'bigint', required)
    .addColumn('gstPercent', 'integer', required)
    .addColumn('gst', 'bigint', required)
    .addColumn('total', 'bigint', required)
    .addColumn('paidAt', 'text')
    .addColumn('paymentMethod', 'text')
    .addColumn('paymentRef', 'text')
    .addColumn('lastAttemptId', 'text')
    .addColumn('voidedAt', 'text')
    .addColumn('voidReason', 'text')
    .execute();
  await addIndex(db, 'invoices', NEWEST);
  await addIndex(db, 'invoices', ['restaurantId', ...NEWEST]);
  // These end in the total, so that a balance is summed without reading a row.
  await addIndex(db, 'invoices', ['standing', ...NEWEST, 'total']);
  await addIndex(db, 'invoices', ['restaurantId', 'standing', ...NEWEST, 'total']);
  await db.schema
    .createIndex('invoices_one_per_order')
    .on('invoices')
    .column('orderId')
    .unique()
    .where(sql.ref('voidedAt'), 'is', null)
    .execute();

  await db.schema
    .createTable('invoiceLines')
    .addColumn('invoiceId', 'text', idOf('invoices'))
    .addColumn('position', 'integer', required)
    .addColumn('lineId', 'text', idOf('orderLines'))
    .addColumn('species', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('form', 'text', required)
    .addColumn('harvesterName', 'text', required)
    .addColumn('lotCode', 'text')
    .addColumn('unit', 'text', required)
    .addColumn('unitPrice', 'integer', required)
    .addColumn('deliveredQty', 'integer', required)
    .addColumn('amount', 'bigint', required)
    .addPrimaryKeyConstraint('invoiceLines_key', ['invoiceId', 'position'])
    .execute();

  await db.schema
    .createTable('invoiceCorrections')
    .addColumn('id', 'text', primary)
    .addColumn('invoiceId', 'text', idOf('invoices'))
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('paidAt', 'text')
    .addColumn('paymentMethod', 'text')
    .addColumn('paymentRef', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'invoiceCorrections', ['invoiceId', 'id']);

  await db.schema
    .createTable('paymentAttempts')
    .addColumn('id', 'text', primary)
    .addColumn('invoiceId', 'text', idOf('invoices'))
    .addColumn('status', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('returnTo', 'text', required)
    .addColumn('checkoutUrl', 'text')
    .addColumn('claimedUntil', 'text')
    .addColumn('expiresAt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'paymentAttempts', ['status']);
}
