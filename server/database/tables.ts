import type { Expression, ExpressionBuilder, Kysely, SqlBool } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { HarvestTables } from './tables/harvest';
import type { InvoiceTables } from './tables/invoices';
import type { ListingTables } from './tables/listings';
import type { NoticeTables } from './tables/notices';
import type { OrderTables } from './tables/orders';

export interface Tables
  extends AccountTables, ListingTables, OrderTables, HarvestTables, InvoiceTables, NoticeTables {}

export type Database = Kysely<Tables>;

/** A condition on the named tables, for a module's queries to take from their callers. */
export type Filter<Table extends keyof Tables> = (
  eb: ExpressionBuilder<Tables, Table>,
) => Expression<SqlBool>;
