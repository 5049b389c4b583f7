import { MINUTE } from '@tidecall/domain/calendar';
import { expect, test } from 'vitest';
import { openWithInvoice } from '../support/card-payment';
import { inboxOf, itemsOf } from '../support/market';
import { testSettings } from '../support/parts';
import { NO_PROCESSOR, TEST_CARDS } from '../support/processor';
import { expectRefused } from '../support/refused';

test('an invoice is paid only once the processor says so', async () => {
  const { pay, poll, enterCard, lastPayment, anyone } = await openWithInvoice();
  expect(await anyone.get('/market')).toMatchObject({ takesCards: true });
  expect((await pay({ status: 'paid' })).invoice.status).toBe('processing');
  const { payment_id: paymentRef, ...payment } = lastPayment();
  expect(payment).toMatchObject({ amount: 12600, currency: 'CAD' });
  await anyone.send('GET', `/payments/${paymentRef}/return?status=succeeded`);
  expect((await poll()).status).toBe('processing');

  await enterCard(TEST_CARDS.accepted);
  expect(await poll()).toMatchObject({ status: 'paid', paymentMethod: 'card', paymentRef });
  await expectRefused(pay(), 409, 'This invoice is already paid.');
});

test('a declined card leaves it open with the reason, and the next try is a new attempt', async () => {
  const { pay, poll, enterCard, atProcessor, buyer } = await openWithInvoice();
  await pay();
  await enterCard(TEST_CARDS.declined);
  const lastAttempt = { status: 'failed', reason: 'Insufficient funds' };
  expect(await poll()).toMatchObject({ status: 'open', lastAttempt });
  expect((await inboxOf(buyer))[0]?.message).toMatch(/declined: Insufficient funds\. Nothing/);

  await pay();
  await enterCard(TEST_CARDS.accepted);
  expect((await poll()).status).toBe('paid');
  expect(atProcessor()).toEqual(['failed', 'succeeded']);
});

test('Pay tapped twice, at once or later, gives the same link', async () => {
  const { pay, atProcessor } = await openWithInvoice();
  const checkouts = [...(await Promise.all([pay(), pay(), pay()])), await pay()];
  expect(new Set(checkouts.map(({ checkoutUrl }) => checkoutUrl)).size).toBe(1);
  expect(atProcessor()).toEqual(['requires_payment_method']);
});

test('the card page leads back to where Pay was last tapped', async () => {
  const market = await openWithInvoice({ PUBLIC_URL: 'https://market.example.com' });
  async function wayBack(body?: object) {
    await market.pay(body);
    const { pathname } = new URL(market.lastPayment().return_url);
    return (await market.app.inject(pathname)).headers.location;
  }
  expect(await wayBack()).toBe(`https://market.example.com/invoice/${market.invoice.id}`);
  expect(await wayBack({ returnTo: 'app' })).toBe(`tidecall://invoice/${market.invoice.id}`);
});

test('backing out reopens the invoice, and its old page takes no card', async () => {
  const { pay, backOut, enterCard, atProcessor } = await openWithInvoice();
  await pay();
  expect(await backOut()).toMatchObject({ status: 'open', lastAttempt: { status: 'cancelled' } });
  await enterCard(TEST_CARDS.accepted);
  expect(atProcessor()).toEqual(['cancelled']);
});

test('backing out is refused while the bank decides, and finds the invoice paid after', async () => {
  const { pay, backOut, lastPayment } = await openWithInvoice();
  await pay();
  lastPayment().status = 'processing';
  await expectRefused(backOut(), 409, /bank is still deciding/);
  lastPayment().status = 'succeeded';
  expect((await backOut()).status).toBe('paid');
});

test('an expired link is cancelled by the sweep, or replaced by Pay', async () => {
  const { pay, clock, sweep, stored, atProcessor } = await openWithInvoice();
  await pay();
  clock.advance(15 * MINUTE);
  await pay();
  clock.advance(14 * MINUTE);
  await sweep();
  expect(atProcessor()).toEqual(['cancelled', 'requires_payment_method']);
  clock.advance(MINUTE);
  await sweep();
  expect(atProcessor()).toEqual(['cancelled', 'cancelled']);
  expect((await stored())?.status).toBe('open');
});

test.each([
  ['cancelled', 'open'],
  ['expired', 'open'],
  ['requires_customer_action', 'open'],
  ['requires_capture', 'open'],
  ['requires_merchant_action', 'processing'],
  ['not_yet_invented', 'processing'],
])(
  'a payment that is %s leaves the invoice %s, even after its link expires',
  async (status, end) => {
    const { pay, lastPayment, clock, sweep, stored } = await openWithInvoice();
    await pay();
    lastPayment().status = status;
    clock.advance(60 * MINUTE);
    await sweep();
    expect((await stored())?.status).toBe(end);
  },
);

test('no cheque is recorded during a card payment, and no card payment is reversed', async () => {
  const { pay, poll, enterCard, operator, path } = await openWithInvoice();
  await pay();
  await expectRefused(
    operator.post(`${path}/record-payment`, { method: 'cheque' }),
    409,
    /under way/,
  );
  await expectRefused(operator.post(`${path}/settle`, { outcome: 'paid', reason: 'Trust' }), 409);
  await enterCard(TEST_CARDS.accepted);
  await poll();
  await expectRefused(
    operator.post(`${path}/reverse-payment`, { reason: 'No' }),
    409,
    /Only a cheque/,
  );
});

test.each([
  [{ amount: 12500 }, 'paid'],
  [{ currency: 'USD' }, 'open'],
])('a charge with %j pays nothing until an operator settles it as %s', async (wrong, outcome) => {
  const { pay, poll, backOut, webhook, lastPayment, operator, path } = await openWithInvoice();
  await pay();
  Object.assign(lastPayment(), wrong, { status: 'succeeded' });
  await webhook();
  expect(await poll()).toMatchObject({ paidAt: null, lastAttempt: { status: 'mismatched' } });
  expect(await itemsOf(operator, '/invoices?state=processing')).toHaveLength(1);
  const alerts = (await inboxOf(operator)).filter(({ invoiceId }) => invoiceId);
  expect(alerts).toMatchObject([{ message: expect.stringContaining('is for $126.00 CAD') }]);
  for (const act of [pay, backOut]) await expectRefused(act(), 409, /wrong amount/);

  const settled = await operator.post(`${path}/settle`, { outcome, reason: 'Put right' });
  expect(settled).toMatchObject({ status: outcome, corrections: [{ reason: 'Put right' }] });
  await webhook();
  expect(await poll()).toEqual(settled);
});

test('without a processor, the market says so and Pay names whom to pay', async () => {
  const { pay, poll, anyone } = await openWithInvoice(NO_PROCESSOR);
  expect(await anyone.get('/market')).toMatchObject({ takesCards: false });
  await expectRefused(pay(), 409, /pay Example Seafood Ltd. directly/);
  await expectRefused(anyone.post('/payments/webhook'), 403);
  expect((await poll()).status).toBe('open');
});

test('half of the payment settings stop the start, and the rest are named', () => {
  expect(() => testSettings({ PAYMENT_API_KEY: 'key' })).toThrow(
    /^PAYMENT_URL .*\nPAYMENT_WEBHOOK_KEY /,
  );
});
