import type { Kysely } from 'kysely';
import type { Tables } from '../../../server/database/tables';

type Row = Record<string, unknown>;

// The tables that others refer to, each after those that it refers to itself.
const PARENTS: (keyof Tables)[] = [
  'restaurants',
  'harvesters',
  'users',
  'listings',
  'lots',
  'orders',
  'orderLines',
  'invoices',
];

/** Remembers every row of every table, to say what has changed since or to put it all back. */
export async function takeSnapshot(database: Kysely<Tables>) {
  const db = database.withTables<Record<string, Row>>();
  const found = await db.introspection.getTables();
  const names = [...new Set([...PARENTS, ...found.map(({ name }) => name)])];

  const read = () =>
    Promise.all(
      names.map(async (name) => ({ name, rows: await db.selectFrom(name).selectAll().execute() })),
    );
  const tables = await read();
  const linesOf = (all: typeof tables) =>
    new Set(all.flatMap(({ name, rows }) => rows.map((row) => `${name} ${JSON.stringify(row)}`)));
  const before = linesOf(tables);
  const refill = [
    ...names.toReversed().map((name) => db.deleteFrom(name).compile()),
    ...tables
      .filter(({ rows }) => rows.length > 0)
      .map(({ name, rows }) => db.insertInto(name).values(rows).compile()),
  ];

  return {
    /** Each row that has gone (-) or come (+), after its table's name. */
    async changes(): Promise<string[]> {
      const now = linesOf(await read());
      return [
        ...[...before].filter((line) => !now.has(line)).map((line) => `- ${line}`),
        ...[...now].filter((line) => !before.has(line)).map((line) => `+ ${line}`),
      ];
    },

    restore: () =>
      db.transaction().execute(async (tx) => {
        for (const query of refill) await tx.executeQuery(query);
      }),
  };
}
