import type { Order } from '@tidecall/domain/schemas/orders';
import { expect, test } from 'vitest';
import { itemsOf, openMarket } from '../support/market';
import { START } from '../support/parts';
import { expectRefused } from '../support/refused';
import { cartOf } from '../support/samples';

const KEY = { 'idempotency-key': 'tap-1' };

test('an order reserves its stock, and gets a number to say on the phone', async () => {
  const { buyer, publish, order, orderNow, listingNow } = await openMarket();
  const listing = await publish();
  const placed = await order(buyer, [listing, 1.5]);

  expect(placed).toMatchObject({
    number: 1001,
    status: 'submitted',
    weekStart: '2027-01-04',
    deliveryDate: '2027-01-10',
    cutoffAt: listing.cutoffAt,
    createdAt: START,
    lines: [{ species: 'Sablefish', unit: 'kg', requestedQty: 1.5, confirmedQty: null }],
  });
  expect(await orderNow(placed)).toEqual(placed);
  expect((await listingNow(listing)).reservedQty).toBe(1.5);
});

test('a quantity is a positive multiple of the increment', async () => {
  const { buyer, publish, order } = await openMarket();
  const listing = await publish();
  for (const qty of [1.3, 0]) {
    await expectRefused(order(buyer, [listing, qty]), 409, 'Order in steps of 0.5 kg.');
  }
  await expectRefused(order(buyer, [listing, -1]), 400);
});

test('tenths add up exactly, to the last of the stock', async () => {
  const { buyer, publish, order } = await openMarket();
  const listing = await publish({ increment: 0.1, estQty: 0.3 });
  await order(buyer, [listing, 0.1]);
  await expectRefused(order(buyer, [listing, 0.3]), 409, 'Only 0.2 left.');
  await order(buyer, [listing, 0.2]);
});

test('of two buyers who order 6 of 10 at once, one is told "Only 4 left."', async () => {
  const { buyer, addBuyer, publish, order, listingNow } = await openMarket();
  const listing = await publish({ estQty: 10 });
  const buyers = [buyer, await addBuyer()];
  const results = await Promise.allSettled(buyers.map((each) => order(each, [listing, 6])));

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { message: 'Only 4 left.' } },
  ]);
  expect((await listingNow(listing)).reservedQty).toBe(6);
});

test('ordering is over at the very cutoff, before aggregation has run', async () => {
  const { buyer, publish, order, clock } = await openMarket();
  const listing = await publish();
  clock.set(listing.cutoffAt);
  await expectRefused(order(buyer, [listing, 1]), 409, 'Ordering for this item has closed.');
  clock.advance(-1);
  await order(buyer, [listing, 1]);
});

test('a checkout at a price that has changed is refused, with both prices', async () => {
  const { buyer, operator, publish, order } = await openMarket();
  const listing = await publish();
  await operator.patch(`/listings/${listing.id}`, { pricePerUnit: 3250 });
  await expectRefused(order(buyer, [listing, 1]), 409, /\$30\.00 to \$32\.50/);
});

test('a refused checkout reserves nothing, and names the fault of each line', async () => {
  const { buyer, publish, order, listingNow } = await openMarket();
  const [fine, scarce] = [await publish(), await publish({ estQty: 2, harvestDay: '2027-01-14' })];
  const draft = await publish({ status: 'draft' });
  const unknown = { ...fine, id: 'no-such-listing' };

  await expect(
    order(buyer, [fine, 1], [scarce, 3], [draft, 1], [unknown, 1]),
  ).rejects.toMatchObject({
    message: 'Only 2 left.',
    lines: [
      { listingId: scarce.id, message: 'Only 2 left.' },
      { listingId: draft.id, message: 'This item is no longer available.' },
      { listingId: unknown.id, message: 'This item is no longer available.' },
    ],
  });
  expect((await listingNow(fine)).reservedQty).toBe(0);
  expect(await itemsOf(buyer, '/orders')).toEqual([]);
});

test('a cart becomes one order for each delivery day, with lines in cart order', async () => {
  const { buyer, publish } = await openMarket();
  const [cod, crab] = [await publish({ species: 'Cod' }), await publish({ species: 'Crab' })];
  const later = await publish({ harvestDay: '2027-01-14' });
  expect(await buyer.post('/orders', cartOf([later, 1], [crab, 1], [cod, 1]))).toMatchObject({
    items: [
      { deliveryDate: '2027-01-10', lines: [{ species: 'Crab' }, { species: 'Cod' }] },
      { deliveryDate: '2027-01-15', lines: [{ listingId: later.id }] },
    ],
  });
});

test('the same listing twice is one line with the summed quantity', async () => {
  const { buyer, publish, order } = await openMarket();
  const listing = await publish({ estQty: 10 });
  await expectRefused(order(buyer, [listing, 6], [listing, 6]), 409, 'Only 10 left.');
  await expectRefused(order(buyer, [listing, 1], [{ ...listing, pricePerUnit: 1 }, 1]), 409);
  const { lines } = await order(buyer, [listing, 1], [listing, 2.5]);
  expect(lines).toMatchObject([{ requestedQty: 3.5 }]);
});

test("a repeated checkout returns the first one's orders, even after the cutoff", async () => {
  const { buyer, publish, listingNow, clock } = await openMarket();
  const listing = await publish();
  const cart = cartOf([await publish({ harvestDay: '2027-01-14' }), 1], [listing, 2]);
  const tap = () => buyer.post('/orders', cart, KEY);

  const [first, second] = await Promise.all([tap(), tap()]);
  clock.set(listing.cutoffAt);
  expect([second, await tap()]).toEqual([first, first]);
  expect((await listingNow(listing)).reservedQty).toBe(2);
});

test("a checkout's key survives a refusal, fits one cart, and is one restaurant's", async () => {
  const { buyer, addBuyer, operator, publish } = await openMarket();
  const listing = await publish();
  await expectRefused(buyer.post('/orders', cartOf([listing, 1.3]), KEY), 409);
  await buyer.post('/orders', cartOf([listing, 1]), KEY);
  await expectRefused(buyer.post('/orders', cartOf([listing, 2]), KEY), 409, /different cart/);
  await (await addBuyer()).post('/orders', cartOf([listing, 1]), KEY);
  expect(await itemsOf<Order>(operator, '/orders')).toHaveLength(2);
});

test('ordering needs a restaurant whose ordering is not paused', async () => {
  const { buyer, signIn, publish, order, db } = await openMarket();
  const listing = await publish();
  await expectRefused(order(await signIn('new@example.com'), [listing, 1]), 409, /Set up/);
  await db.updateTable('restaurants').set({ orderingPaused: 1 }).execute();
  await expectRefused(order(buyer, [listing, 1]), 409, /paused/);
});
