import type { Role } from '@tidecall/domain/schemas/accounts';
import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { Person } from '@tidecall/domain/schemas/people';
import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { HARVESTER } from '../support/samples';

async function openAsking(role: Role, contact = 'mara@example.com') {
  const market = await openMarket({ withSms: true });
  const { operator } = market;
  const mara = await market.signIn(contact);
  const ask = (wanted: Role) =>
    mara.post('/auth/role-request', { role: wanted, displayName: 'Mara' });
  await ask(role);
  const path = `/people/${mara.user.id}`;
  return {
    ...market,
    mara,
    ask,
    grant: (details = {}) => operator.post<Person>(`${path}/grant`, { role, ...details }),
    decline: () => operator.post(`${path}/decline`),
    removeRole: () => operator.delete(`${path}/role`),
    people: (view: string) => itemsOf<Person>(operator, `/people?view=${view}`),
  };
}

test('people are listed by the role that they hold or ask for, without push tokens', async () => {
  const { people } = await openAsking('operator');
  expect(await people('requests')).toMatchObject([{ displayName: 'Mara' }]);
  expect(await people('harvester')).toMatchObject([{ harvesterName: HARVESTER.publicName }]);
  const [, chef] = await people('buyer');
  expect(chef).toMatchObject({ restaurantName: 'Example Kitchen' });
  expect(chef).not.toHaveProperty('pushToken');
});

test('granting twice at once adds one harvester, and the role applies to the next call', async () => {
  const { operator, mara, grant, people } = await openAsking('harvester');
  const harvester = { ...HARVESTER, publicName: 'Arbutus Oysters' };
  const [{ harvesterId }] = await Promise.all([grant({ harvester }), grant({ harvester })]);

  expect(await itemsOf(operator, '/harvesters')).toMatchObject([
    { id: harvesterId, email: 'mara@example.com', userId: mara.user.id },
    HARVESTER,
  ]);
  expect(await mara.get('/me')).toMatchObject({ role: 'harvester', harvesterId });
  expect(await inboxOf(mara)).toMatchObject([{ title: 'Welcome to Tidecall' }]);
  expect(await people('requests')).toEqual([]);
});

test('a request is linked to exactly one harvester, which has no account yet', async () => {
  const { operator, harvester, grant } = await openAsking('harvester');
  const { id: harvesterId } = await operator.post<Harvester>('/harvesters', HARVESTER);
  await expectRefused(grant(), 400, /choose one harvester/);
  await expectRefused(grant({ harvesterId, harvester: HARVESTER }), 400);
  await expectRefused(grant({ harvesterId: 'none' }), 404);
  await expectRefused(grant({ harvesterId: harvester.id }), 409, /already signs in/);
  expect(await grant({ harvesterId })).toMatchObject({ role: 'harvester', harvesterId });
});

test('a request that has changed, or comes from a restaurant, cannot be granted', async () => {
  const { operator, buyer, ask, grant, decline } = await openAsking('operator');
  await ask('harvester');
  await expectRefused(grant(), 409, /no longer asking/);
  await ask('buyer');
  await expectRefused(decline(), 409, /no longer asking/);

  const request = { role: 'operator', displayName: 'Ana' };
  await buyer.post('/auth/role-request', request);
  await expectRefused(operator.post(`/people/${buyer.user.id}/grant`, request), 409, /restaurant/);
});

test('a declined person is told once, and sees it until they choose again', async () => {
  const { mara, mail, sweep, ask, decline } = await openAsking('harvester');
  await decline();
  await decline();
  await sweep();
  expect(await mara.get('/me')).toMatchObject({ requestedRole: null, declinedRole: 'harvester' });
  expect(mail.to('mara@example.com').slice(1)).toMatchObject([
    { subject: 'Your request was declined' },
  ]);
  expect(await ask('operator')).toMatchObject({ requestedRole: 'operator', declinedRole: null });
});

test.each(['mara@example.com', '+16045550123'])(
  'taking the harvester role from %s stops its requests going there',
  async (contact) => {
    const { operator, mara, grant, removeRole } = await openAsking('harvester', contact);
    const path = `/harvesters/${(await grant({ harvester: HARVESTER })).harvesterId}`;
    expect(Object.values(await operator.get<Harvester>(path))).toContain(contact);
    await removeRole();
    await expectRefused(mara.get('/harvest-requests'), 403);
    expect(await operator.get(path)).toMatchObject({ email: null, phone: null, userId: null });
  },
);

test('of two operators who step down at once, one stays', async () => {
  const { operator, mara, grant } = await openAsking('operator');
  await grant();
  const answers = await Promise.all(
    [operator, mara].map((person) => person.send('DELETE', `/people/${person.user.id}/role`)),
  );
  expect(answers.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test("a role's notices go with the role, however it is lost", async () => {
  const market = await openAsking('operator');
  const { operator, harvester, mara } = market;
  await market.grant();
  const listing = await market.publish();
  await market.order(await market.addBuyer(), [listing, 1]);
  await market.cutOff(listing);

  await market.removeRole();
  await operator.patch(`/harvesters/${harvester.id}`, { email: 'mate@example.com' });
  expect(await inboxOf(mara)).toMatchObject([{ title: 'Your role has changed' }]);
  expect(await inboxOf(harvester)).toEqual([]);
});

test('a paused restaurant is told and cannot order until it is resumed; its orders stand', async () => {
  const { operator, buyer, publish, order, orderNow } = await openMarket();
  const listing = await publish();
  const placed = await order(buyer, [listing, 1]);
  const path = `/restaurants/${buyer.restaurant.id}`;
  await operator.post(`${path}/pause`);
  await operator.post(`${path}/pause`);
  await buyer.patch(path, { orderingPaused: false });
  await expectRefused(order(buyer, [listing, 1]), 409, /paused/);
  expect(await orderNow(placed)).toEqual(placed);

  await operator.post(`${path}/resume`);
  await order(buyer, [listing, 1]);
  expect((await inboxOf(buyer)).map(({ title }) => title)).toEqual([
    'Order 1002 placed',
    'You can order again',
    'Ordering is paused',
    'Order 1001 placed',
  ]);
});

test("restaurants are listed with their owners' contacts, and a closed one stays paused", async () => {
  const { operator, buyer, addBuyer } = await openMarket();
  await buyer.patch('/me', { displayName: 'Ana' });
  const leaver = await addBuyer({ name: 'alder Room' });
  await leaver.delete('/me');
  expect(await itemsOf(operator, '/restaurants')).toMatchObject([
    { name: 'alder Room', ownerContact: null, orderingPaused: true },
    { ownerName: 'Ana', ownerContact: buyer.user.contact },
  ]);
  await expectRefused(operator.post(`/restaurants/${leaver.restaurant.id}/resume`), 409, /closed/);
});
