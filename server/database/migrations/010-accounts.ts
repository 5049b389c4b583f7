import { sql, type Kysely } from 'kysely';
import { addIndex } from './add-index';
import { ownedByUser, primary, required } from './constraints';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('restaurants')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('postalCode', 'text', required)
    .addColumn('area', 'text', required)
    .addColumn('deliveryWindow', 'text', required)
    .addColumn('deliveryNotes', 'text')
    .addColumn('billingEmail', 'text', required)
    .addColumn('phone', 'text')
    // No foreign key: a restaurant's records outlive its owner's account.
    .addColumn('ownerUserId', 'text', required)
    .addColumn('orderingPaused', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('closedAt', 'text')
    .execute();

  await db.schema
    .createTable('harvesters')
    .addColumn('id', 'text', primary)
    .addColumn('publicName', 'text', required)
    .addColumn('vessel', 'text', required)
    .addColumn('licenceRef', 'text', required)
    .addColumn('vetted', 'integer', required)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('phone', 'text')
    .execute();

  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('contact', 'text', (column) => column.notNull().unique())
    .addColumn('role', 'text', required)
    .addColumn('displayName', 'text')
    .addColumn('requestedRole', 'text')
    .addColumn('declinedRole', 'text')
    .addColumn('restaurantId', 'text', (column) => column.references('restaurants.id'))
    .addColumn('harvesterId', 'text', (column) => column.unique().references('harvesters.id'))
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'users', ['createdAt', 'id']);
  await addIndex(db, 'users', ['role', 'createdAt', 'id']);
  await db.schema
    .createIndex('users_asking')
    .on('users')
    .columns(['createdAt', 'id'])
    .where(sql.ref('requestedRole'), 'is not', null)
    .execute();
  await addIndex(db, 'users', ['restaurantId']);

  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primary)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('lastUsedAt', 'text', required)
    .execute();
  await addIndex(db, 'sessions', ['userId']);

  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primary)
    .addColumn('contact', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('replaced', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await addIndex(db, 'signInCodes', ['contact', 'createdAt']);
  await db.schema
    .createIndex('signInCodes_current')
    .on('signInCodes')
    .column('contact')
    .unique()
    .where(sql.ref('replaced'), '=', 0)
    .execute();
}
