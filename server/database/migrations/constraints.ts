import type { ColumnBuilderCallback } from 'kysely';

export const required: ColumnBuilderCallback = (column) => column.notNull();

export const primary: ColumnBuilderCallback = (column) => column.notNull().primaryKey();

export function idOf(table: string): ColumnBuilderCallback {
  return (column) => column.notNull().references(`${table}.id`);
}

/** The row goes when its user does. */
export const ownedByUser: ColumnBuilderCallback = (column) =>
  column.notNull().references('users.id').onDelete('cascade');
