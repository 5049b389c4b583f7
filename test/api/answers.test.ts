import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Page } from '@tidecall/domain/schemas/pages';
import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { openWithTwoOrders } from '../support/two-orders';

test('an answer of 8 to orders of 6 and 6 gives 6 and 2, and both buyers are told', async () => {
  const { request, answer, ordersNow, buyer, second } = await openWithTwoOrders();
  expect(await answer(request, 8)).toMatchObject({ status: 'shorted', confirmedQty: 8 });

  expect(await ordersNow()).toMatchObject([
    { status: 'confirmed', lines: [{ confirmedQty: 6, shortfall: null }] },
    { status: 'partially_confirmed', lines: [{ confirmedQty: 2, shortfall: 'short_answer' }] },
  ]);
  expect((await inboxOf(buyer))[0]?.message).toMatch(/6 kg confirmed for Sun, Jan 10, in full/);
  expect((await inboxOf(second))[0]?.message).toMatch(/2 kg confirmed .* of the 6 kg you ordered/);
});

test('an answer can be changed, which tells only those whose quantity moves', async () => {
  const { request, answer, ordersNow, buyer, second } = await openWithTwoOrders();
  await answer(request, 8);
  await answer(request, 8);
  expect((await answer(request, 12)).status).toBe('confirmed');

  expect((await ordersNow()).map(({ status }) => status)).toEqual(['confirmed', 'confirmed']);
  expect(await inboxOf(buyer)).toHaveLength(2);
  expect(await inboxOf(second)).toHaveLength(3);
});

test('an order with nothing left to deliver is past, until a new answer fills it', async () => {
  const { request, answer, buyer } = await openWithTwoOrders();
  expect(await answer(request, 0)).toMatchObject({ status: 'shorted', awaiting: 'nothing' });
  expect(await itemsOf(buyer, '/orders?view=past')).toHaveLength(1);
  await answer(request, 1);
  expect(await itemsOf(buyer, '/orders?view=upcoming')).toHaveLength(1);
});

test('an order is confirmed only once every line is', async () => {
  const { buyer, publish, order, orderNow, cutOff, answer } = await openMarket();
  const [cod, crab] = [await publish(), await publish()];
  const placed = await order(buyer, [cod, 1], [crab, 2]);
  await answer(await cutOff(cod), 1);
  expect(await orderNow(placed)).toMatchObject({ status: 'forwarded', confirmedAt: null });
  await answer(await cutOff(crab), 2);
  expect(await orderNow(placed)).toMatchObject({ status: 'confirmed', confirmedAt: crab.cutoffAt });
});

test('an answer is 0 to the total, in whole pieces', async () => {
  const { buyer, publish, order, cutOff, answer, requestOf } = await openMarket();
  const listing = await publish({ unit: 'piece', increment: 2 });
  await order(buyer, [listing, 12]);
  const request = await cutOff(listing);
  for (const qty of [-1, 13, 2.5]) await expectRefused(answer(request, qty), 400);
  expect(await requestOf(listing)).toEqual(request);
});

test('an answer is final once the catch is recorded', async () => {
  const { request, listing, answer, recordCatch } = await openWithTwoOrders();
  await recordCatch(listing, { actualQty: 12 });
  await expectRefused(answer(request, 8), 409, /already recorded/);
});

test('an answer is final once a line is delivered', async () => {
  const { request, orders, answer, markDelivered } = await openWithTwoOrders();
  await answer(request, 12);
  await markDelivered(orders[0], 6);
  await expectRefused(answer(request, 8), 409, /Deliveries have begun/);
});

test('a harvester sees only their own requests, with no restaurant names', async () => {
  const { request, answer, harvester, addHarvester } = await openWithTwoOrders();
  const path = `/harvest-requests/${request.id}`;
  const other = await addHarvester();
  expect(await itemsOf(other, '/harvest-requests')).toEqual([]);
  expect(await itemsOf(other, '/harvest-requests?view=open')).toEqual([]);
  await expectRefused(other.get(path), 404);
  await expectRefused(answer(request, 12, other), 404);

  const own = await harvester.get<HarvestRequest>(path);
  expect(Object.values(own.catchDefaults)).toEqual(['Barkley Sound', 'Longline', 'Grey Heron']);
  expect(JSON.stringify([own, await inboxOf(harvester)])).not.toContain('Kitchen');
});

test('open work comes first: answers, then catches, then the rest of today on', async () => {
  const market = await openMarket();
  const { harvester, recordCatch } = market;
  async function ordered(species: string, harvestDay: string) {
    const listing = await market.publish({ species, harvestDay });
    await market.order(market.buyer, [listing, 1]);
    return listing;
  }
  const finished = await ordered('Finished', '2027-01-07');
  const overdue = await ordered('To record', '2027-01-08');
  const today = await ordered('Done today', '2027-01-09');
  await ordered('To answer', '2027-01-10');
  await market.reach('2027-01-09T20:00:00Z');
  await market.answer(await market.requestOf(overdue), 1);
  for (const listing of [finished, today]) await recordCatch(listing, { actualQty: 1 });

  const path = '/harvest-requests?view=open&limit=2';
  const page = await harvester.get<Page<HarvestRequest>>(path);
  const rest = await itemsOf<HarvestRequest>(harvester, `${path}&cursor=${page.nextCursor}`);
  const shown = [...page.items, ...rest].map(({ species }) => species);
  expect(shown).toEqual(['To answer', 'To record', 'Done today']);
});

test('a harvester sees their own open listings, with what is ordered so far', async () => {
  const { harvester, buyer, addHarvester, publish, order } = await openMarket();
  const listing = await publish();
  await publish({ status: 'draft' });
  await publish({ harvesterId: (await addHarvester()).id });
  await order(buyer, [listing, 2.5]);
  expect(await itemsOf(harvester, '/me/listings')).toEqual([{ ...listing, reservedQty: 2.5 }]);
});
