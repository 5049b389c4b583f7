import type { Round, Stop } from '@tidecall/domain/schemas/deliveries';
import { expect, test } from 'vitest';
import { caughtOrder, deliver, invoiceOf } from '../support/deliveries';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { openWithTwoOrders } from '../support/two-orders';

test('4 kg at $30.00 is invoiced at $126.00, due in 14 days, and linked from its order', async () => {
  const market = await openMarket();
  const { order, invoice } = await deliver(market, await caughtOrder(market));
  const line = { deliveredQty: 4, lotCode: 'LT-2701-0001', lotId: expect.any(String) };

  expect(invoice).toMatchObject({ subtotal: 12000, gst: 600, total: 12600, lines: [line] });
  expect(invoice).toMatchObject({ status: 'open', dueDate: '2027-01-18', lastAttempt: null });
  expect(order).toMatchObject({ status: 'delivered', invoiceId: invoice?.id, lines: [line] });
  expect(await market.buyer.get(`/invoices/${invoice?.id}`)).toEqual(invoice);
});

test('a line is billed as weighed, at the price on the order', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market, [{ qty: 6 }]);
  await market.operator.patch(`/listings/${order.lines[0]?.listingId}`, { pricePerUnit: 9900 });
  const lines = [{ deliveredQty: 6.2, unitPrice: 3000 }];
  expect(await deliver(market, order, [6.2])).toMatchObject({
    order: { lines },
    invoice: { lines, total: 19530 },
  });
});

test('more than 10% over is refused until the operator confirms it', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market, [{ qty: 6 }, { qty: 6, species: 'Lingcod' }]);
  await expect(deliver(market, order, [6.6, 6.601])).rejects.toMatchObject({
    status: 400,
    field: 'confirmOver',
    lines: [{ message: expect.stringMatching(/^Lingcod: 6.601 kg is more than 10% over/) }],
  });
  expect(await market.orderNow(order)).toEqual(order);
  expect((await deliver(market, order, [6, 60], true)).invoice?.subtotal).toBe(198000);
});

test('a withdrawn line cannot be delivered, and is left off the invoice', async () => {
  const market = await openMarket();
  const [kept, gone] = [await market.publish(), await market.publish({ species: 'Lingcod' })];
  const order = await market.order(market.buyer, [kept, 4], [gone, 2]);
  await market.operator.post(`/listings/${gone.id}/withdraw`);
  await market.answer(await market.cutOff(kept), 4);

  await expectRefused(deliver(market, order, [4, 2], true), 400, /Lingcod was withdrawn/);
  const { invoice } = await deliver(market, order, [4, 0]);
  expect(invoice).toMatchObject({ total: 12600, lines: [{ species: 'Sablefish' }] });
});

test('a delivery gives each line once, in whole pieces', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market, [{ qty: 4, unit: 'piece', increment: 1 }, { qty: 1 }]);
  const [first, second] = order.lines.map(({ id }) => ({ lineId: id, deliveredQty: 1 }));
  for (const lines of [[], [first], [first, first], [first, second, second]]) {
    await expectRefused(market.operator.post('/deliveries', { orderId: order.id, lines }), 400);
  }
  for (const qty of [3.5, -1]) await expectRefused(deliver(market, order, [qty]), 400);
  expect(await market.orderNow(order)).toEqual(order);
});

test('a cancelled order cannot be delivered', async () => {
  const market = await openMarket();
  const order = await market.order(market.buyer, [await market.publish(), 4]);
  await market.buyer.post(`/orders/${order.id}/cancel`);
  await expectRefused(deliver(market, order), 409, 'This order was cancelled.');
  expect(await itemsOf(market.operator, '/deliveries?day=2027-01-10')).toEqual([]);
});

test('the van waits for an answer but not for a lot, whose card comes later', async () => {
  const market = await openWithTwoOrders();
  await expectRefused(deliver(market, market.orders[0]), 409, /waiting for its harvester's answer/);
  await market.answer(market.request, 12);
  const invoice = await invoiceOf(deliver(market, market.orders[0]));
  expect(invoice.lines).toMatchObject([{ lotId: null, lotCode: null }]);

  const lot = await market.recordCatch(market.listing, { actualQty: 12 });
  const lines = [{ ...invoice.lines[0], lotId: lot.id }];
  expect(await market.buyer.get(`/invoices/${invoice.id}`)).toEqual({ ...invoice, lines });
});

test('a delivery sent twice makes one invoice, and a different one is refused', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market);
  const [first, second] = await Promise.all([deliver(market, order), deliver(market, order)]);
  expect(second).toEqual(first);
  await expectRefused(deliver(market, order, [3]), 409, /void invoice INV-2027-0001/);
  expect(await itemsOf(market.buyer, '/invoices')).toEqual([first.invoice]);
});

test('nothing delivered makes no invoice and no card, and can be entered again', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market);
  const empty = await deliver(market, order, [0]);
  expect(empty).toMatchObject({ invoice: null, order: { lines: [{ lotId: null }] } });
  expect(await deliver(market, order, [0])).toEqual(empty);
  const titles = (await inboxOf(market.buyer)).map(({ title }) => title);
  expect(titles.filter((title) => title.endsWith('nothing was delivered'))).toHaveLength(1);

  const { invoice } = await deliver(market, order);
  expect(invoice).toMatchObject({ number: 'INV-2027-0001', lines: [{ lotCode: 'LT-2701-0001' }] });
});

test('an order that was not filled is no stop, and stays open to a better answer', async () => {
  const market = await openWithTwoOrders();
  await market.answer(market.request, 6);
  expect(await itemsOf(market.operator, '/deliveries?day=2027-01-10')).toHaveLength(1);
  expect((await deliver(market, market.orders[1], [0])).invoice).toBeNull();
  await market.answer(market.request, 12);
  expect(await market.shares()).toEqual([6, 6]);
});

test("a stop holds all of a restaurant's orders, and is late until the last is done", async () => {
  const market = await openMarket();
  const { operator, buyer } = market;
  const ready = await caughtOrder(market);
  const slow = await market.publish();
  const waiting = await market.order(buyer, [slow, 1]);
  await market.reach('2027-01-11T16:00:00Z');
  const stop = () => operator.get<Stop>(`/deliveries/2027-01-10/${buyer.restaurant.id}`);
  const orders = [{ id: ready.id }, { id: waiting.id }];
  expect(await stop()).toMatchObject({ state: 'ready', restaurant: buyer.restaurant, orders });

  const { invoice } = await deliver(market, ready);
  expect(await stop()).toMatchObject({ state: 'waiting', late: true, orders, invoices: [invoice] });
  expect(await itemsOf(operator, '/deliveries')).toEqual([await stop()]);

  await market.answer(await market.requestOf(slow), 1, operator);
  await deliver(market, waiting);
  const invoices = [{ total: 12600 }, { total: 3150 }];
  expect(await stop()).toMatchObject({ state: 'done', late: false, invoices });
  expect(await itemsOf(operator, '/deliveries')).toEqual([]);
});

test("today's round has late stops first, then goes by area and window", async () => {
  const market = await openMarket();
  for (const [harvestDay, details] of [
    ['2027-01-09', { name: 'Alpine', area: 'whistler', postalCode: 'V8E 1A1' }],
    ['2027-01-09', { name: 'Dusk', deliveryWindow: 'afternoon' }],
    ['2027-01-09', { name: 'Sunrise' }],
    ['2027-01-08', { name: 'Missed', deliveryWindow: 'afternoon' }],
    ['2027-01-13', { name: 'Later' }],
  ] as const) {
    await caughtOrder(market, [{ qty: 1, harvestDay }], await market.addBuyer(details));
  }
  market.clock.set('2027-01-11T06:59:00Z');

  const round = await market.operator.get<Round>('/deliveries');
  expect(round).toMatchObject({ day: '2027-01-10', nextDay: '2027-01-14' });
  const names = round.items.map(({ restaurant }) => restaurant.name);
  expect(names).toEqual(['Missed', 'Sunrise', 'Dusk', 'Alpine']);
  expect(round.items.map(({ late }) => late)).toEqual([true, false, false, false]);
});

test('deliveries are for operators alone', async () => {
  const { buyer, harvester, operator } = await openMarket();
  const stop = `/deliveries/2027-01-10/${buyer.restaurant.id}`;
  for (const person of [buyer, harvester]) {
    for (const path of ['/deliveries', stop]) await expectRefused(person.get(path), 403);
    await expectRefused(person.post('/deliveries'), 403);
  }
  await expectRefused(operator.get(stop), 404);
  await expectRefused(operator.get('/deliveries?day=Sunday'), 400);
});

test('a delivery entered by mistake is undone, once it has no invoice', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market);
  const undo = () => market.operator.post(`/orders/${order.id}/undo-delivery`);
  await deliver(market, order, [0]);
  expect(await undo()).toEqual(order);

  const { id } = await invoiceOf(deliver(market, order));
  await expectRefused(undo(), 409, /void invoice INV-2027-0001 first/);
  await market.operator.post(`/invoices/${id}/void`, { reason: 'Wrong stop' });
  expect([await undo(), await undo()]).toEqual([order, order]);
  const titles = (await inboxOf(market.buyer)).map(({ title }) => title);
  expect(titles.slice(0, 2)).toEqual([
    'Order 1001 is still to come',
    'Invoice INV-2027-0001 is void',
  ]);
});
