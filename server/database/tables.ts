import type { Expression, ExpressionBuilder, Kysely, SqlBool } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { HarvestTables } from './tables/harvest';
import type { InvoiceTables } from './tables/invoices';
import type { ListingTables } from './tables/listings';
import type { NoticeTables } from './tables/notices';
import type { OrderTables } from './tables/orders';

export interface Tables
  extends AccountTables, ListingTables, OrderTables, HarvestTables, InvoiceTables, NoticeTables {}

/** It cannot write. That takes a `Tx`, so that no change is made without the market's write lock. */
export type Database = Omit<Kysely<Tables>, 'insertInto' | 'updateTable' | 'deleteFrom'>;

/** A condition on the named tables, for a module's queries to take from their callers. */
export type Filter<Table extends keyof Tables> = (
  eb: ExpressionBuilder<Tables, Table>,
) => Expression<SqlBool>;
