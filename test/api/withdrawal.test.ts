import type { Listing } from '@tidecall/domain/schemas/listings';
import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { openWithTwoOrders } from '../support/two-orders';

async function open() {
  const market = await openMarket();
  const withdraw = ({ id }: Listing) => market.operator.post<Listing>(`/listings/${id}/withdraw`);
  return { ...market, withdraw };
}

test('a submitted order left with nothing is cancelled, and both sides are told once', async () => {
  const { buyer, harvester, publish, order, orderNow, withdraw } = await open();
  const listing = await publish();
  const placed = await order(buyer, [listing, 4]);
  expect(await withdraw(listing)).toMatchObject({ status: 'withdrawn', reservedQty: 0 });
  await expectRefused(withdraw(listing), 409, /already withdrawn/);

  expect(await orderNow(placed)).toMatchObject({
    status: 'cancelled',
    lines: [{ confirmedQty: 0, shortfall: 'withdrawn' }],
  });
  expect(await inboxOf(buyer)).toMatchObject([
    { title: 'Sablefish withdrawn from order 1001' },
    { title: 'Order 1001 placed' },
  ]);
  expect(await inboxOf(harvester)).toMatchObject([
    { title: 'Withdrawn: Sablefish for Sat, Jan 9' },
  ]);
});

test("a withdrawn line's cutoff no longer limits cancelling", async () => {
  const { buyer, publish, order, withdraw, reach, listingNow } = await open();
  const [early, late] = [await publish({ cutoffAt: '2027-01-05T07:00:00Z' }), await publish()];
  const { id } = await order(buyer, [early, 1], [late, 4]);
  await withdraw(early);
  await reach(early.cutoffAt);

  expect(await buyer.get(`/orders/${id}`)).toMatchObject({
    status: 'submitted',
    cutoffAt: late.cutoffAt,
  });
  await buyer.post(`/orders/${id}/cancel`);
  expect((await listingNow(late)).reservedQty).toBe(0);
});

test('an order that lost a line is partly confirmed, and the rest of it goes on', async () => {
  const { buyer, publish, order, orderNow, withdraw, cutOff, answer } = await open();
  const [kept, pulled] = [await publish(), await publish()];
  const placed = await order(buyer, [kept, 4], [pulled, 1]);
  await withdraw(pulled);
  const request = await cutOff(kept);
  const status = 'partially_confirmed';
  expect(await orderNow(placed)).toMatchObject({ status, confirmedAt: null });

  await answer(request, 4);
  expect(await orderNow(placed)).toMatchObject({
    status,
    confirmedAt: kept.cutoffAt,
    lines: [{ confirmedQty: 4 }, { confirmedQty: 0 }],
  });
});

test('withdrawing after the cutoff fails the request for good, and the order is past', async () => {
  const market = await open();
  const { buyer, operator, answer } = market;
  const listing = await market.publish();
  await market.order(buyer, [listing, 4]);
  const request = await answer(await market.cutOff(listing), 4);
  await market.withdraw(listing);

  expect(await market.requestOf(listing)).toMatchObject({ status: 'failed', failure: 'withdrawn' });
  expect(await itemsOf(buyer, '/orders?view=past')).toMatchObject([
    { status: 'partially_confirmed', lines: [{ confirmedQty: 0 }] },
  ]);
  await expectRefused(answer(request, 4, operator), 409, /withdrawn/);
  await expectRefused(market.recordCatch(listing, { actualQty: 4 }, operator), 409, /withdrawn/);
});

test('a listing with a lot or a delivery cannot be withdrawn', async () => {
  const { buyer, publish, order, cutOff, recordCatch, withdraw, db } = await open();
  const [caught, delivered] = [await publish(), await publish()];
  await order(buyer, [caught, 4], [delivered, 4]);
  await cutOff(caught);
  await recordCatch(caught, { actualQty: 4 });
  await db
    .updateTable('orderLines')
    .set({ deliveredQty: 4000 })
    .where('listingId', '=', delivered.id)
    .execute();

  for (const listing of [caught, delivered]) await expectRefused(withdraw(listing), 409);
});

test('an order that is emptied after its answer dates from the day that it was emptied', async () => {
  const { operator, listing, request, orders, answer, reach, orderNow } = await openWithTwoOrders();
  await answer(request, 12);
  await reach('2027-01-09T16:00:00.000Z');
  await operator.post(`/listings/${listing.id}/withdraw`);
  expect((await orderNow(orders[0])).confirmedAt).toMatch(/^2027-01-09T16:00/);
});
