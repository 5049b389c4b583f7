import { Refusal } from '@tidecall/domain/refusal';
import { idField } from '@tidecall/domain/schemas/fields';
import type { Page, PageQuery } from '@tidecall/domain/schemas/pages';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

/** The order of a paged list. Its keys are selected, unique together, and end an index. */
export interface Keyset {
  direction: 'asc' | 'desc';
  /** Each `table.column`, with what a cursor may hold for it. */
  keys: Record<string, z.ZodType<string | number>>;
}

export function newestFirst(table: string, column = 'createdAt'): Keyset {
  return {
    direction: 'desc',
    keys: { [`${table}.${column}`]: z.iso.datetime(), [`${table}.id`]: idField },
  };
}

/** Picks a row's keys, in their order. */
function placeSchema({ keys }: Keyset): z.ZodType<Record<string, string | number>> {
  const columns = Object.entries(keys).map(
    ([key, schema]) => [key.replace(/^.*\./, ''), schema] as const,
  );
  return z.object(Object.fromEntries(columns));
}

function readCursor(cursor: string, keyset: Keyset): (string | number)[] {
  try {
    const place: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return Object.values(placeSchema(keyset).parse(place));
  } catch {
    throw new Refusal('invalid', 'That cursor is not from this list.', { field: 'cursor' });
  }
}

function writeCursor(row: unknown, keyset: Keyset): string {
  return Buffer.from(JSON.stringify(placeSchema(keyset).parse(row))).toString('base64url');
}

/** A page starts from the last row's keys, so it costs the same however deep it is. */
export async function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  keyset: Keyset,
  { limit, cursor }: PageQuery,
): Promise<Page<Row>> {
  const columns = Object.keys(keyset.keys).map((key) => sql.ref(key));
  let page = query.limit(limit + 1);
  for (const column of columns) page = page.orderBy(column, keyset.direction);
  if (cursor) {
    const beyond = keyset.direction === 'asc' ? sql`>` : sql`<`;
    const place = sql.join(readCursor(cursor, keyset));
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${place})`);
  }

  const rows = await page.execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? writeCursor(items.at(-1), keyset) : null };
}
