import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Page } from '@tidecall/domain/schemas/pages';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { caughtOrder, deliver, invoiceOf, openInvoice } from '../support/deliveries';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';

const REASON = { reason: 'Wrong tote' };
const CHEQUE = { method: 'cheque', reference: ' 0042 ' };

test('an invoice rounds each line half up, and then GST once', async () => {
  const market = await openMarket();
  const pieces = { qty: 3, unit: 'piece', increment: 1, pricePerUnit: 1010 } as const;
  expect((await openInvoice(market, [pieces])).gst).toBe(152);
  const { lines } = await openInvoice(market, [{ qty: 0.35, increment: 0.05, pricePerUnit: 1350 }]);
  expect(lines).toMatchObject([{ amount: 473 }]);
});

test('whatever is weighed, the stored sums are those of exact integer arithmetic', async () => {
  const market = await openMarket({ env: { GST_PERCENT: '12.35' } });
  const prices = [1, 1010, 1350, 999_999];
  const order = await caughtOrder(
    market,
    prices.map((pricePerUnit) => ({ qty: 1, pricePerUnit })),
  );
  const gram = fc.oneof(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: 1, max: 1e8 }));

  const property = fc.asyncProperty(fc.tuple(gram, gram, gram, gram), async (grams) => {
    const weights = grams.map((each) => each / 1000);
    const invoice = await invoiceOf(deliver(market, order, weights, true));
    await market.operator.post(`/invoices/${invoice.id}/void`, REASON);

    const amounts = grams.map(
      (each, at) => (BigInt(each) * BigInt(prices[at] ?? 0) + 500n) / 1000n,
    );
    const subtotal = amounts.reduce((sum, amount) => sum + amount);
    const gst = (subtotal * 1235n + 5000n) / 10_000n;
    expect(invoice.lines.map(({ amount }) => BigInt(amount))).toEqual(amounts);
    const sums = [invoice.subtotal, invoice.gst, invoice.total];
    expect(sums.map(BigInt)).toEqual([subtotal, gst, subtotal + gst]);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("an invoice is dated by Vancouver's day, and numbered from 1 each year", async () => {
  const market = await openMarket();
  const order = await caughtOrder(market);
  for (const [now, number, issueDate, dueDate] of [
    ['2027-01-12T07:30:00Z', 'INV-2027-0001', '2027-01-12', '2027-01-26'],
    ['2028-01-01T06:59:59Z', 'INV-2027-0002', '2027-12-31', '2028-01-14'],
    ['2028-01-01T07:00:00Z', 'INV-2028-0001', '2028-01-01', '2028-01-15'],
  ] as const) {
    market.clock.set(now);
    const operator = await market.signIn(market.operator.user.contact);
    await expectRefused(deliver({ ...market, operator }, order, [40]), 400);
    const invoice = await invoiceOf(deliver({ ...market, operator }, order));
    expect(invoice).toMatchObject({ number, issueDate, dueDate });
    await operator.post(`/invoices/${invoice.id}/void`, REASON);
  }
});

test('no later edit to a restaurant, listing, harvester or setting changes an invoice', async () => {
  const market = await openMarket({ env: { SELLER_GST_NUMBER: '123456789 RT0001' } });
  const { buyer, operator, harvester, context } = market;
  const order = await caughtOrder(market);
  const invoice = await invoiceOf(deliver(market, order));
  expect(invoice.seller.gstNumber).toBe('123456789 RT0001');

  await buyer.patch(`/restaurants/${buyer.restaurant.id}`, { name: 'New', address: '1 New Road' });
  await operator.patch(`/listings/${order.lines[0]?.listingId}`, { form: 'Fillet' });
  await operator.patch(`/harvesters/${harvester.id}`, { publicName: 'New Boat' });
  context.settings.gstPercent = 7;
  context.settings.seller.name = 'New Seller';
  expect(await buyer.get(`/invoices/${invoice.id}`)).toEqual(invoice);
  expect([order.gstPercent, (await market.orderNow(order)).gstPercent]).toEqual([null, 5]);
});

test('voiding takes a reason and keeps the record, and the delivery can be entered again', async () => {
  const market = await openMarket();
  const order = await caughtOrder(market);
  const path = `/invoices/${(await invoiceOf(deliver(market, order))).id}/void`;
  for (const body of [{}, { reason: ' ' }, { reason: 'x'.repeat(501) }]) {
    await expectRefused(market.operator.post(path, body), 400, /reason/);
  }
  await market.operator.post(path, REASON);
  await expectRefused(market.operator.post(path, REASON), 409, /is void/);
  expect((await inboxOf(market.buyer))[0]?.message).toMatch(/voided.* Wrong tote\.$/);
  expect(await market.orderNow(order)).toMatchObject({ status: 'delivered', invoiceId: null });

  await deliver(market, order, [3]);
  expect(await itemsOf(market.buyer, '/invoices')).toMatchObject([
    { number: 'INV-2027-0002', status: 'open', total: 9450 },
    { number: 'INV-2027-0001', voidReason: 'Wrong tote', lines: [{ deliveredQty: 4 }] },
  ]);
});

test('a cheque pays an invoice, which then cannot be voided until it is reversed', async () => {
  const market = await openMarket();
  const invoice = await openInvoice(market);
  const act = (verb: string, body: object) =>
    market.operator.post<Invoice>(`/invoices/${invoice.id}/${verb}`, body);

  await expectRefused(act('reverse-payment', REASON), 409, /no payment/);
  await expectRefused(act('record-payment', { method: 'card' }), 400);
  const paid = { status: 'paid', paymentMethod: 'cheque', paymentRef: '0042' };
  expect(await act('record-payment', CHEQUE)).toMatchObject(paid);
  await expectRefused(act('record-payment', CHEQUE), 409, /already paid/);
  await expectRefused(act('void', REASON), 409, 'A paid invoice cannot be voided.');

  const { status, ...cheque } = paid;
  const corrections = [expect.objectContaining({ kind: 'reversed', reason: 'Bounced', ...cheque })];
  expect(await act('reverse-payment', { reason: 'Bounced' })).toEqual({ ...invoice, corrections });
  expect((await inboxOf(market.buyer))[0]?.title).toMatch(/open again/);
  expect((await act('void', REASON)).status).toBe('void');
});

test('lists and balances go by state and restaurant, and overdue begins after the due day', async () => {
  const market = await openMarket();
  const { operator, buyer, clock } = market;
  const other = await market.addBuyer();
  await operator.post(`/invoices/${(await openInvoice(market)).id}/record-payment`, CHEQUE);
  await operator.post(`/invoices/${(await openInvoice(market)).id}/void`, REASON);
  await openInvoice(market);
  clock.set('2027-01-05T16:00:00Z');
  await openInvoice(market, [{ qty: 2 }]);
  await openInvoice(market, [{ qty: 1 }], other);
  const counts = async (query: string) =>
    (await itemsOf<Invoice>(operator, `/invoices?${query}`)).map(({ number }) => +number.slice(-4));

  clock.set('2027-01-19T06:59:59Z');
  expect(await counts('state=overdue')).toEqual([]);
  clock.set('2027-01-19T07:00:00Z');
  expect(await counts('state=overdue')).toEqual([3]);
  expect(await counts('state=unpaid')).toEqual([5, 4, 3]);
  expect([await counts('state=paid'), await counts('state=void')]).toEqual([[1], [2]]);
  expect(await counts(`state=unpaid&restaurantId=${other.restaurant.id}`)).toEqual([5]);
  const { nextCursor } = await operator.get<Page<Invoice>>('/invoices?limit=3');
  expect(await counts(`cursor=${nextCursor}`)).toEqual([2, 1]);

  const overdue = { count: 1, total: 12600 };
  const path = '/invoices/balance';
  expect(await operator.get(path)).toEqual({ owed: { count: 3, total: 22050 }, overdue });
  expect(await buyer.get(path)).toEqual({ owed: { count: 2, total: 18900 }, overdue });
  const theirs = await operator.get(`${path}?restaurantId=${other.restaurant.id}`);
  expect(theirs).toEqual({ owed: { count: 1, total: 3150 }, overdue: { count: 0, total: 0 } });
});

test('an invoice is seen only by its restaurant, and changed only by an operator', async () => {
  const market = await openMarket();
  const { id, restaurantId } = await openInvoice(market);
  const path = `/invoices/${id}`;
  for (const other of [await market.addBuyer(), await market.signIn('new@example.com')]) {
    for (const end of ['', '/pdf']) await expectRefused(other.get(path + end), 404);
    for (const end of ['/pay', '/cancel-payment']) await expectRefused(other.post(path + end), 404);
    expect(await itemsOf(other, `/invoices?restaurantId=${restaurantId}`)).toEqual([]);
    expect(await other.get('/invoices/balance')).toMatchObject({ owed: { count: 0 } });
  }
  await expectRefused(market.harvester.get('/invoices'), 403);
  for (const verb of ['void', 'record-payment', 'reverse-payment', 'settle']) {
    await expectRefused(market.buyer.post(`${path}/${verb}`), 403);
  }
});

test('an account cannot be deleted while an invoice is open, and its invoices outlive it', async () => {
  const market = await openMarket();
  const { id } = await openInvoice(market);
  await expectRefused(market.buyer.delete('/me'), 409, /INV-2027-0001 is still open/);
  const paid = await market.operator.post(`/invoices/${id}/record-payment`, CHEQUE);
  await market.buyer.delete('/me');
  expect(await market.operator.get(`/invoices/${id}`)).toEqual(paid);
});
