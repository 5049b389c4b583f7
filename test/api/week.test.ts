import { gunzipSync } from 'node:zlib';
import type { Listing, Week } from '@tidecall/domain/schemas/listings';
import { expect, test } from 'vitest';
import { createClient } from '../support/client';
import { freshDatabase } from '../support/database';
import { itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { startServer } from '../support/server';

test("the week is that of any day asked for, and turns over on Vancouver's Monday", async () => {
  const { buyer, publish, clock } = await openMarket();
  const nextWeek = {
    weekStart: '2027-01-11',
    items: [await publish({ harvestDay: '2027-01-14' })],
  };
  expect(await buyer.get('/listings?week=2027-01-17')).toEqual(nextWeek);

  clock.set('2027-01-11T06:59:59Z');
  expect(await buyer.get('/listings')).toEqual({ weekStart: '2027-01-04', items: [] });
  clock.set('2027-01-11T07:00:00Z');
  expect(await buyer.get('/listings')).toEqual(nextWeek);
  await expectRefused(buyer.get('/listings?week=2027-02-30'), 400);
});

test('buyers get published and closed listings, and operators get all', async () => {
  const { buyer, operator, publish } = await openMarket();
  await operator.post(`/listings/${(await publish()).id}/close`);
  await publish();
  await publish({ status: 'draft' });
  await operator.post(`/listings/${(await publish()).id}/withdraw`);

  expect(await itemsOf(operator, '/listings')).toHaveLength(4);
  const onShow = await itemsOf<Listing>(buyer, '/listings');
  expect(onShow.map(({ status }) => status)).toEqual(['closed', 'published']);
});

test("an unchanged week answers 304 with the server's time, to those signed in", async () => {
  const { buyer, anyone, publish, clock } = await openMarket();
  await publish();
  const { etag } = (await buyer.send('GET', '/listings')).headers;
  await publish({ status: 'draft' });
  clock.advance(5000);

  const poll = { headers: { 'if-none-match': etag } };
  expect(await buyer.send('GET', '/listings', poll)).toMatchObject({
    statusCode: 304,
    body: '',
    headers: { etag, 'x-server-time': String(clock.now()), 'cache-control': 'no-store' },
  });
  expect((await anyone.send('GET', '/listings', poll)).statusCode).toBe(401);
});

test('the week is gzipped for those who accept that', async () => {
  const { buyer, publish } = await openMarket();
  await publish();
  const accepting = (encodings: string) =>
    buyer.send('GET', '/listings', { headers: { 'accept-encoding': encodings } });
  const [packed, plain] = [await accepting('br, gzip'), await accepting('gzip;q=0')];
  expect(gunzipSync(packed.rawPayload).toString()).toBe(plain.body);
});

test('a second server on the database never sends a stale week', async () => {
  const env = await freshDatabase();
  const market = await openMarket({ env });
  const { buyer, operator, harvester } = market;
  const elsewhere = createClient((await startServer({ env })).app, buyer.token);
  const [fish, moved, pulled] = [
    await market.publish(),
    await market.publish(),
    await market.publish(),
  ];
  const placed = await market.order(buyer, [fish, 1]);

  const changes = [
    () => market.publish(),
    () => market.order(buyer, [fish, 2]),
    () => buyer.post(`/orders/${placed.id}/cancel`),
    () => operator.patch(`/listings/${fish.id}`, { pricePerUnit: 3100 }),
    () => operator.patch(`/listings/${moved.id}`, { harvestDay: '2027-01-14' }),
    () => operator.patch(`/harvesters/${harvester.id}`, { publicName: 'Tern Fishing' }),
    () => operator.post(`/listings/${pulled.id}/withdraw`),
    () => market.cutOff(fish),
    () => operator.patch(`/harvesters/${harvester.id}`, { vetted: false }),
  ];
  for (const change of changes) {
    const before = await elsewhere.get<Week>('/listings');
    await change();
    const after = await elsewhere.get<Week>('/listings');
    expect(after, String(change)).not.toEqual(before);
    expect(after.items).toEqual(await Promise.all(after.items.map(market.listingNow)));
  }
});
