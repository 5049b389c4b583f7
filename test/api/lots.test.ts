import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { openWithTwoOrders } from '../support/two-orders';

test('recording the catch answers an unanswered request, and links its lines', async () => {
  const { listing, recordCatch, requestOf, linesNow, buyer } = await openWithTwoOrders();
  const lot = await recordCatch(listing, { actualQty: 14.2, area: 'Sḵwx̱wú7mesh' });

  expect(await buyer.get(`/lots/${lot.id}`)).toMatchObject({
    code: 'LT-2701-0001',
    species: 'Sablefish',
    harvesterName: 'Grey Heron Fishing',
    area: 'Sḵwx̱wú7mesh',
    actualQty: 14.2,
  });
  const lotId = lot.id;
  expect(await requestOf(listing)).toMatchObject({ status: 'confirmed', confirmedQty: 12, lotId });
  for (const line of await linesNow()) expect(line).toMatchObject({ confirmedQty: 6, lotId });
});

test('a catch below the answer shorts the lines again', async () => {
  const { listing, request, answer, recordCatch, linesNow, second } = await openWithTwoOrders();
  await answer(request, 12);
  const lot = await recordCatch(listing, { actualQty: 5.5 });

  expect(await linesNow()).toMatchObject([
    { confirmedQty: 5.5, shortfall: 'short_catch', lotId: lot.id },
    { confirmedQty: 0, shortfall: 'short_catch', lotId: null },
  ]);
  expect((await inboxOf(second))[0]?.message).toMatch(/catch was smaller/);
  await expectRefused(second.get(`/lots/${lot.id}`), 404);
});

test('a catch above the answer raises nothing', async () => {
  const { listing, request, answer, recordCatch, shares } = await openWithTwoOrders();
  await answer(request, 8);
  await recordCatch(listing, { actualQty: 20 });
  expect(await shares()).toEqual([6, 2]);
});

test('a small catch recorded after a delivery shorts only the undelivered lines', async () => {
  const market = await openWithTwoOrders();
  await market.answer(market.request, 12);
  await market.markDelivered(market.orders[1], 6);
  const lot = await market.recordCatch(market.listing, { actualQty: 10 });
  expect(await market.linesNow()).toMatchObject([
    { confirmedQty: 4, lotId: lot.id },
    { confirmedQty: 6, lotId: lot.id },
  ]);
});

test('a request has one lot: a retry returns it, and another record is refused', async () => {
  const { listing, recordCatch, harvester } = await openWithTwoOrders();
  const save = () =>
    recordCatch(listing, { actualQty: 12, harvestedAt: '2027-01-06T06:00:00-07:00' });
  const [first, retry] = await Promise.all([save(), save()]);
  expect(retry).toEqual(first);
  await expectRefused(recordCatch(listing, { actualQty: 11 }), 409, /LT-2701-0001/);
  expect(await itemsOf(harvester, '/lots')).toEqual([first]);
});

test('a catch needs a request, and a harvest time that is not in the future', async () => {
  const { listing, recordCatch, publish } = await openWithTwoOrders();
  const open = await publish({ harvestDay: '2027-01-14' });
  await expectRefused(recordCatch(open, { actualQty: 1 }), 409, /no harvest request/);
  const harvestedAt = '2027-01-07T07:00:01Z';
  await expectRefused(recordCatch(listing, { actualQty: 1, harvestedAt }), 400, /future/);
});

test("lots are counted within Vancouver's month of harvest", async () => {
  const { buyer, publish, order, reach, recordCatch } = await openMarket();
  const harvests = [];
  for (const time of ['06:59', '07:00', '06:00']) {
    const listing = await publish({ harvestDay: '2027-01-31' });
    await order(buyer, [listing, 1]);
    harvests.push({ listing, harvestedAt: `2027-02-01T${time}:00Z` });
  }
  await reach('2027-02-01T08:00:00Z');

  const codes = [];
  for (const { listing, harvestedAt } of harvests) {
    codes.push((await recordCatch(listing, { actualQty: 1, harvestedAt })).code);
  }
  expect(codes).toEqual(['LT-2701-0001', 'LT-2702-0001', 'LT-2701-0002']);
});

test.each([
  { answered: 8, expected: [6, 2] },
  { answered: null, expected: [6, 6] },
])('a corrected quantity ends as if entered right (answer: $answered)', async (row) => {
  const market = await openWithTwoOrders();
  if (row.answered) await market.answer(market.request, row.answered);
  const lot = await market.recordCatch(market.listing, { actualQty: 1.2 });
  await market.harvester.patch(`/lots/${lot.id}`, { actualQty: 12 });

  expect(await market.shares()).toEqual(row.expected);
  expect(await market.second.get(`/lots/${lot.id}`)).toMatchObject({ actualQty: 12 });
  expect((await inboxOf(market.buyer))[0]?.message).toMatch(/6 kg now confirmed/);
});

test('after a delivery, all of a lot but its quantity and code can be corrected', async () => {
  const { listing, orders, recordCatch, markDelivered, harvester } = await openWithTwoOrders();
  const lot = await recordCatch(listing, { actualQty: 12 });
  await markDelivered(orders[0], 6);

  await expectRefused(harvester.patch(`/lots/${lot.id}`, { actualQty: 11 }), 409);
  const change = { actualQty: 12, vessel: 'Tern', harvestedAt: '2026-12-31T20:00:00.000Z' };
  expect(await harvester.patch(`/lots/${lot.id}`, change)).toEqual({ ...lot, ...change });
});

test('a lot is hidden from other harvesters and other restaurants', async () => {
  const market = await openWithTwoOrders();
  const { listing, recordCatch } = market;
  const other = await market.addHarvester();
  await expectRefused(recordCatch(listing, { actualQty: 12 }, other), 404);
  const { id } = await recordCatch(listing, { actualQty: 12 }, market.operator);

  expect(await itemsOf(other, '/lots')).toEqual([]);
  await expectRefused(other.patch(`/lots/${id}`, { vessel: 'Mine' }), 404);
  for (const stranger of [other, await market.addBuyer(), await market.signIn('new@example.com')]) {
    await expectRefused(stranger.get(`/lots/${id}`), 404);
  }
});
