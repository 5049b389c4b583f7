import type { Tx } from './transact';

/** 1, 2, 3… for each name. Unlike a sequence, it rolls back with its work, so it leaves no gaps. */
export async function nextCount({ db }: Tx, name: string): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ name, value: 1 })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((eb) => ({ value: eb('counters.value', '+', 1) })),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
