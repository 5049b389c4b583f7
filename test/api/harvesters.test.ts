import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { HARVESTER } from '../support/samples';

test("a harvester's address gets the harvester role on its very next call", async () => {
  const { signIn, operator } = await openMarket();
  const mara = await signIn('mara@example.com');
  await mara.post('/auth/role-request', { role: 'harvester', displayName: 'Mara' });

  const email = 'Mara@example.com';
  const added = await operator.post<Harvester>('/harvesters', { ...HARVESTER, email });
  expect(added.userId).toBe(mara.user.id);
  expect(await mara.get('/me')).toMatchObject({
    role: 'harvester',
    harvesterId: added.id,
    requestedRole: null,
    displayName: 'Mara',
  });
});

test('a changed address takes the role from the old one', async () => {
  const { harvester, operator, signIn } = await openMarket();
  await operator.patch(`/harvesters/${harvester.id}`, { email: 'mate@example.com' });
  await expectRefused(harvester.get('/harvest-requests'), 403);
  expect((await signIn('mate@example.com')).user.harvesterId).toBe(harvester.id);
});

test('an address of an operator, a restaurant or another harvester is refused', async () => {
  const { operator, buyer, harvester } = await openMarket();
  const taken = [operator, buyer, harvester].map(({ user }) => user.contact);
  for (const email of [...taken, buyer.restaurant.billingEmail]) {
    await expectRefused(operator.post('/harvesters', { ...HARVESTER, email }), 400, /belongs to/);
  }
  expect(await itemsOf(operator, '/harvesters')).toHaveLength(1);
});

test('a change to a harvester leaves the fields that it does not name', async () => {
  const { operator, harvester } = await openMarket();
  const path = `/harvesters/${harvester.id}`;
  const before = await operator.get<Harvester>(path);
  expect(await operator.patch(path, { vessel: 'Tern' })).toEqual({ ...before, vessel: 'Tern' });
});

test('unvetting withdraws the listings from today on that can be, and tells the buyers', async () => {
  const market = await openMarket();
  const { operator, harvester, buyer, publish, order } = market;
  const past = await publish({ harvestDay: '2027-01-08' });
  const [today, caught] = [await publish(), await publish()];
  const future = await publish({ harvestDay: '2027-01-14' });
  const draft = await publish({ harvestDay: '2027-01-14', status: 'draft' });
  for (const listing of [past, today, caught, future]) await order(buyer, [listing, 2]);
  await market.reach('2027-01-09T20:00:00Z');
  await market.recordCatch(caught, { actualQty: 2 });

  await operator.patch(`/harvesters/${harvester.id}`, { vetted: false });

  const listings = await Promise.all([past, today, caught, future, draft].map(market.listingNow));
  const statuses = listings.map(({ status }) => status);
  expect(statuses).toEqual(['closed', 'withdrawn', 'closed', 'withdrawn', 'draft']);
  expect((await inboxOf(buyer)).filter(({ title }) => /withdrawn/.test(title))).toHaveLength(2);
});
