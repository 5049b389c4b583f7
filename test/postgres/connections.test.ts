import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openDatabase } from '../../server/database/open-database';
import { transact } from '../../server/database/transact';
import { freshDatabase } from '../support/database';
import { itemsOf } from '../support/market';
import { OPERATOR_EMAIL } from '../support/parts';
import { startServer } from '../support/server';
import { openOnTwoServers, race } from './two-servers';

const OTHERS = sql`pg_stat_activity where datname = current_database() and pid != pg_backend_pid()`;

test('servers that start together on an empty database make one market', async () => {
  const env = await freshDatabase();
  const servers = await Promise.all([1, 2, 3, 4].map(() => startServer({ env })));
  for (const { signIn } of servers) {
    const people = await itemsOf(await signIn(OPERATOR_EMAIL), '/people');
    expect(people).toMatchObject([{ role: 'operator' }]);
  }
});

test('reads are answered while more checkouts wait than there are connections', async () => {
  const { buyer, publish, order, second } = await openOnTwoServers();
  const listing = await publish();

  const { checkouts } = await transact(second.context, async () => {
    const checkouts = race(30, () => order(buyer, [listing, 1]));
    const waiting = sql`select 1 from ${OTHERS} and wait_event = 'advisory'`;
    await expect.poll(async () => (await waiting.execute(second.db)).rows).not.toEqual([]);
    expect(await itemsOf(buyer, '/listings')).toMatchObject([{ reservedQty: 0 }]);
    return { checkouts };
  });
  expect((await checkouts).answers).toHaveLength(30);
});

test('a server outlives the loss of its connections, and keeps none of the work that was cut off', async () => {
  const { context, buyer, publish, order, second } = await openOnTwoServers();
  const listing = await publish();
  await race(5, () => buyer.get('/orders'));

  const cutOff = transact(context, async ({ db }) => {
    await db.updateTable('listings').set({ status: 'withdrawn' }).execute();
    await sql`select pg_terminate_backend(pid, 5000) from ${OTHERS}`.execute(second.db);
  });
  await expect(cutOff).rejects.toThrow();
  expect(await order(buyer, [listing, 1])).toMatchObject({ number: 1001 });
});

test('a server that freezes in mid-write holds up the others only until it is cut off', async () => {
  const { buyer, publish, order, second } = await openOnTwoServers();
  const listing = await publish();
  await expect(transact(second.context, () => order(buyer, [listing, 1]))).rejects.toThrow();
  expect(await itemsOf(buyer, '/orders')).toHaveLength(1);
});

test('a wrong password stops the start, and is not repeated', async () => {
  const url = new URL((await freshDatabase()).DATABASE_URL);
  Object.assign(url, { username: 'stranger', password: 'not-the-password' });
  const message = await openDatabase(url.href).catch(String);
  expect(message).toMatch(/DATABASE_URL cannot be opened.*stranger/);
  expect(message).not.toContain(url.password);
});
