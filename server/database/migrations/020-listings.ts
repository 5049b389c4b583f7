import { sql, type Kysely } from 'kysely';
import { addIndex } from './add-index';
import { idOf, primary, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('listings')
    .addColumn('id', 'text', primary)
    .addColumn('weekStart', 'text', required)
    .addColumn('harvesterId', 'text', idOf('harvesters'))
    .addColumn('species', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('form', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('increment', 'integer', required)
    .addColumn('pricePerUnit', 'integer', required)
    .addColumn('estQty', 'integer', required)
    .addColumn('reservedQty', 'integer', required)
    .addColumn('harvestMethod', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('harvestDay', 'text', required)
    .addColumn('cutoffAt', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('publishedAt', 'text')
    .addColumn('aggregatedAt', 'text')
    .addColumn('plannedCutoffAt', 'text')
    .addColumn('postponedFrom', 'text')
    // No foreign key: a copy outlives a draft that it was made from.
    .addColumn('copiedFromId', 'text')
    .addColumn('notes', 'text')
    .addCheckConstraint('listings_never_oversold', sql`"reservedQty" between 0 and "estQty"`)
    .execute();
  await addIndex(db, 'listings', ['weekStart']);
  await addIndex(db, 'listings', ['harvestDay']);
  await addIndex(db, 'listings', ['status', 'cutoffAt']);
  await addIndex(db, 'listings', ['harvesterId', 'harvestDay']);
  await db.schema
    .createIndex('listings_aggregated')
    .on('listings')
    .columns(['cutoffAt', 'id'])
    .where(sql.ref('aggregatedAt'), 'is not', null)
    .execute();
  await db.schema
    .createIndex('listings_copied_once')
    .on('listings')
    .column('copiedFromId')
    .unique()
    .where('copiedFromId', 'is not', null)
    .execute();

  await db.schema
    .createTable('weeks')
    .addColumn('weekStart', 'text', primary)
    .addColumn('version', 'text', required)
    .execute();

  await db.schema
    .createTable('repeatKeys')
    .addColumn('key', 'text', primary)
    .addColumn('recordId', 'text', required)
    .execute();
}
