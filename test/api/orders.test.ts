import type { Order } from '@tidecall/domain/schemas/orders';
import type { Page } from '@tidecall/domain/schemas/pages';
import { expect, test } from 'vitest';
import type { Client } from '../support/client';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { START } from '../support/parts';
import { expectRefused } from '../support/refused';

async function numbersByPage(client: Client, query: string, cursor = ''): Promise<number[][]> {
  const page = await client.get<Page<Order>>(`/orders?limit=2&${query}&cursor=${cursor}`);
  const rest = page.nextCursor ? await numbersByPage(client, query, page.nextCursor) : [];
  return [page.items.map(({ number }) => number), ...rest];
}

test('cancelling releases the stock, once', async () => {
  const { buyer, publish, order, listingNow } = await openMarket();
  const listing = await publish();
  await order(buyer, [listing, 3]);
  const { id } = await order(buyer, [listing, 2]);

  const cancel = () => buyer.post(`/orders/${id}/cancel`);
  expect(await cancel()).toMatchObject({ status: 'cancelled', cancelledAt: START });
  await expectRefused(cancel(), 409, 'This order is already cancelled.');
  expect((await listingNow(listing)).reservedQty).toBe(3);
});

test("cancelling is over at an order's earliest cutoff, before aggregation has run", async () => {
  const { buyer, publish, order, clock } = await openMarket();
  const early = await publish({ cutoffAt: '2027-01-05T07:00:00Z' });
  const { id } = await order(buyer, [await publish(), 1], [early, 1]);
  clock.set(early.cutoffAt);
  await expectRefused(buyer.post(`/orders/${id}/cancel`), 409, /can no longer be cancelled/);
});

test('an operator can cancel a submitted order, which tells the buyer', async () => {
  const { buyer, operator, publish, order } = await openMarket();
  const { id } = await order(buyer, [await publish(), 1]);
  await operator.post(`/orders/${id}/cancel`);
  expect((await inboxOf(buyer))[0]).toMatchObject({ title: 'Order 1001 cancelled', orderId: id });
});

test("a buyer sees only their restaurant's orders", async () => {
  const { buyer, addBuyer, signIn, operator, publish, order } = await openMarket();
  const placed = await order(buyer, [await publish(), 1]);
  const theirs = `/orders?restaurantId=${buyer.restaurant.id}`;

  for (const other of [await addBuyer(), await signIn('new@example.com')]) {
    expect(await itemsOf(other, '/orders')).toEqual([]);
    expect(await itemsOf(other, theirs)).toEqual([]);
    await expectRefused(other.get(`/orders/${placed.id}`), 404);
    await expectRefused(other.post(`/orders/${placed.id}/cancel`), 404);
  }
  expect(await itemsOf(operator, theirs)).toEqual([placed]);
});

test('orders are paged newest first, or as upcoming and past by delivery day', async () => {
  const { buyer, publish, order } = await openMarket();
  const [soon, later] = [await publish(), await publish({ harvestDay: '2027-01-14' })];
  for (const listing of [later, soon, soon, later]) await order(buyer, [listing, 1]);
  for (const listing of [later, soon]) {
    await buyer.post(`/orders/${(await order(buyer, [listing, 1])).id}/cancel`);
  }

  const pagesOf = async (query: string) => (await numbersByPage(buyer, query)).join(' | ');
  expect(await pagesOf('')).toBe('1006,1005 | 1004,1003 | 1002,1001');
  expect(await pagesOf('view=upcoming')).toBe('1002,1003 | 1001,1004');
  expect(await pagesOf('view=past')).toBe('1005,1006');
});

test('a page is refused for a cursor or a limit that is not ours', async () => {
  const { buyer } = await openMarket();
  const wrongKind = Buffer.from('{"number":"x"}').toString('base64url');
  for (const query of [
    'cursor=nonsense',
    `cursor=${wrongKind}`,
    'limit=0',
    'limit=201',
    'view=x',
  ]) {
    await expectRefused(buyer.get(`/orders?${query}`), 400);
  }
});
