import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { cartOf } from '../support/samples';
import { openWithTwoOrders } from '../support/two-orders';

const [SUNDAY, MONDAY] = ['2027-01-10', '2027-01-11'];

test('a postponed harvest takes its orders into the new week, and each side is told once', async () => {
  const { buyer, harvester, publish, order, orderNow, postpone } = await openMarket();
  const listing = await publish();
  const placed = await order(buyer, [listing, 4]);
  const weeks = () =>
    Promise.all([SUNDAY, MONDAY].map((day) => itemsOf<Listing>(buyer, `/listings?week=${day}`)));
  expect(await weeks()).toMatchObject([[{ id: listing.id }], []]);

  await postpone(listing, MONDAY);
  await postpone(listing, MONDAY);
  expect(await weeks()).toMatchObject([[], [{ cutoffAt: '2027-01-09T07:00:00.000Z' }]]);
  expect(await orderNow(placed)).toMatchObject({
    status: 'submitted',
    weekStart: MONDAY,
    deliveryDate: '2027-01-12',
  });
  expect(await inboxOf(buyer)).toMatchObject([
    { title: 'Order 1001: Sablefish postponed to Tue, Jan 12', orderId: placed.id },
    { title: 'Order 1001 placed' },
  ]);
  expect(await inboxOf(harvester)).toMatchObject([
    { title: 'Postponed: Sablefish to Mon, Jan 11' },
  ]);
});

test('a line that shares an order gets its own, keeping its price and its place in the queue', async () => {
  const market = await openMarket();
  const { buyer, operator, publish, order, orderNow } = market;
  const [late, kept] = [await publish(), await publish({ species: 'Lingcod' })];
  const first = await order(buyer, [late, 6], [kept, 2]);
  const second = await order(await market.addBuyer(), [late, 6]);
  await operator.patch(`/listings/${late.id}`, { pricePerUnit: 3500 });

  const moved = await market.postpone(late, SUNDAY);
  const [notice] = await inboxOf(buyer);
  expect(notice?.message).toContain('It is now order 1003');
  await market.answer(await market.cutOff(moved), 8);

  expect(await itemsOf<Order>(buyer, '/orders')).toMatchObject([
    {
      id: notice?.orderId,
      status: 'confirmed',
      deliveryDate: MONDAY,
      createdAt: first.createdAt,
      lines: [{ unitPrice: 3000, confirmedQty: 6 }],
    },
    { id: first.id, deliveryDate: SUNDAY, lines: [{ species: 'Lingcod' }] },
  ]);
  expect(await orderNow(second)).toMatchObject({ lines: [{ confirmedQty: 2 }] });
});

test('after a split, each order has the status of its own lines, and a retry finds both', async () => {
  const { buyer, publish, cutOff, answer, postpone } = await openMarket();
  const [short, unanswered] = [await publish(), await publish({ species: 'Lingcod' })];
  const checkOut = () =>
    buyer.post('/orders', cartOf([short, 6], [unanswered, 2]), { 'idempotency-key': 'tap' });
  await checkOut();
  await answer(await cutOff(short), 4);
  await postpone(short, SUNDAY);

  expect(await checkOut()).toMatchObject({
    items: [
      { status: 'forwarded', confirmedAt: null },
      { status: 'partially_confirmed', forwardedAt: short.cutoffAt, lines: [{ confirmedQty: 4 }] },
    ],
  });
});

test('an order whose other lines were withdrawn moves whole, and keeps its number', async () => {
  const { buyer, operator, publish, order, postpone } = await openMarket();
  const [late, gone] = [await publish(), await publish()];
  await order(buyer, [late, 6], [gone, 2]);
  await operator.post(`/listings/${gone.id}/withdraw`);
  await postpone(late, SUNDAY);
  expect(await itemsOf(buyer, '/orders')).toMatchObject([{ number: 1001, deliveryDate: MONDAY }]);
});

test('a cutoff that was set by hand, or has passed, stays where it is', async () => {
  const { clock, publish, postpone } = await openMarket();
  const [passed, byHand] = [await publish(), await publish({ cutoffAt: '2027-01-08T19:00:00Z' })];
  clock.set(passed.cutoffAt);
  for (const listing of [passed, byHand]) {
    expect(await postpone(listing, MONDAY)).toMatchObject({ cutoffAt: listing.cutoffAt });
  }
});

test('a request that lapsed in a storm goes out again for the new day', async () => {
  const { listing, request, reach, requestOf, postpone, answer } = await openWithTwoOrders();
  await reach('2027-01-11T16:00:00Z');
  expect(await requestOf(listing)).toMatchObject({ failure: 'no_answer' });
  await expectRefused(postpone(listing, SUNDAY), 400, 'Choose Mon, Jan 11 or a later day.');

  await postpone(listing, MONDAY);
  expect(await answer(request, 12)).toMatchObject({ status: 'confirmed', harvestDay: MONDAY });
});

test('only a published or closed listing is postponed, and at first only to a later day', async () => {
  const { operator, publish, postpone } = await openMarket();
  const listing = await publish();
  await expectRefused(postpone(listing, '2027-01-08'), 400, /Sun, Jan 10 or a later/);
  await expectRefused(postpone(listing, 'soon'), 400);
  await expectRefused(postpone(await publish({ status: 'draft' }), SUNDAY), 409, /draft/);
  await operator.post(`/listings/${listing.id}/withdraw`);
  await expectRefused(postpone(listing, SUNDAY), 409, /withdrawn/);
});

test('a listing with a lot or a delivery cannot be postponed', async () => {
  const [caught, delivered] = [await openWithTwoOrders(), await openWithTwoOrders()];
  await caught.recordCatch(caught.listing, { actualQty: 12 });
  await delivered.answer(delivered.request, 12);
  await delivered.markDelivered(delivered.orders[0], 6);
  for (const { listing, postpone } of [caught, delivered]) {
    await expectRefused(postpone(listing, SUNDAY), 409, /catch or a delivery/);
  }
});

test("postponing cannot bring an unvetted harvester's past listing back", async () => {
  const { operator, harvester, listing, reach, postpone } = await openWithTwoOrders();
  await reach('2027-01-10T16:00:00Z');
  await operator.patch(`/harvesters/${harvester.id}`, { vetted: false });
  await expectRefused(postpone(listing, MONDAY), 409, /no longer vetted/);
});

test('a mistyped postponement can be taken back, as far as the day that was ordered for', async () => {
  const { buyer, publish, order, orderNow, postpone } = await openMarket();
  const listing = await publish();
  const placed = await order(buyer, [listing, 4]);
  await postpone(listing, '2027-10-01');
  await expectRefused(postpone(listing, '2027-01-08'), 400, 'Choose Sat, Jan 9 or a later day.');

  expect(await postpone(listing, listing.harvestDay)).toEqual({ ...listing, reservedQty: 4 });
  expect(await orderNow(placed)).toEqual(placed);
  const [notice] = await inboxOf(buyer);
  expect(notice?.title).toBe('Order 1001: Sablefish brought forward to Sun, Jan 10');
});

test('a harvest brought back past its usual cutoff closes now, and not in the past', async () => {
  const { buyer, publish, order, reach, sweep, postpone, requestOf } = await openMarket();
  const listing = await publish();
  await postpone(listing, '2027-10-01');
  await reach('2027-01-08T16:00:00.000Z');
  await order(buyer, [listing, 4]);

  const { cutoffAt } = await postpone(listing, listing.harvestDay);
  expect(cutoffAt).toMatch(/^2027-01-08T16:00/);
  await sweep();
  expect(await requestOf(listing)).toMatchObject({ totalQty: 4 });
});

test("one week's weather is not copied into the next", async () => {
  const { operator, publish, postpone, reach } = await openMarket();
  await reach((await postpone(await publish(), MONDAY)).cutoffAt);
  expect(await operator.post('/weeks/2027-01-18/copy-last')).toMatchObject({ copiedCount: 0 });
  await operator.post(`/weeks/${MONDAY}/copy-last`);
  expect(await itemsOf(operator, `/listings?week=${MONDAY}`)).toMatchObject([
    { status: 'closed', harvestDay: MONDAY },
    { status: 'draft', harvestDay: '2027-01-16', cutoffAt: '2027-01-14T07:00:00.000Z' },
  ]);
});
