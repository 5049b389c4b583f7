import type { Invoice, CardCheckout } from '@tidecall/domain/schemas/invoices';
import type { Order } from '@tidecall/domain/schemas/orders';
import { expect, test } from 'vitest';
import { checkBooks, readBooks } from '../support/check-books';
import { caughtOrder, deliver, openInvoice } from '../support/deliveries';
import { itemsOf } from '../support/market';
import { TEST_CARDS } from '../support/processor';
import { cartOf, LISTING, type CartLine } from '../support/samples';
import { openOnTwoServers, race } from './two-servers';

test('carts that cross on two servers sell exactly the estimate, and none deadlocks', async () => {
  const { on, operator, addBuyer, publish, order } = await openOnTwoServers();
  const buyers = [await addBuyer(), await addBuyer(), await addBuyer()];
  const listings = [await publish({ estQty: 25 }), await publish(), await publish()];
  const cart = listings.map((listing): CartLine => [listing, 1]);

  const { answers, refusals } = await race(40, (turn) =>
    order(on(turn, buyers[turn % 3]), ...(turn % 2 ? cart : cart.toReversed())),
  );

  const numbers = answers.map(({ number }) => number).sort();
  expect(numbers).toEqual(Array.from({ length: 25 }, (_, index) => 1001 + index));
  expect(new Set(refusals)).toEqual(new Set(['Only 0 left.']));
  checkBooks(await readBooks(operator, LISTING.harvestDay));
});

test('a checkout repeated on both servers is one order', async () => {
  const { on, buyer, publish } = await openOnTwoServers();
  const cart = cartOf([await publish(), 2]);
  const { answers } = await race(24, (turn) =>
    on(turn, buyer).post('/orders', cart, { 'idempotency-key': `tap ${Math.floor(turn / 2)}` }),
  );
  expect(answers).toHaveLength(24);
  expect(await itemsOf(buyer, '/orders')).toHaveLength(12);
});

test('two servers at a cutoff make one request for each listing, and send each mail once', async () => {
  const { buyer, harvester, operator, publish, order, clock, mail, sweepBoth } =
    await openOnTwoServers();
  for (let qty = 1; qty <= 12; qty++) await order(buyer, [await publish(), qty]);

  clock.set('2027-01-07T07:00:00Z');
  await sweepBoth();

  const subjectsTo = ({ user }: typeof buyer | typeof harvester, start: string) =>
    mail.to(user.contact).flatMap(({ subject }) => (subject.startsWith(start) ? subject : []));
  for (const subjects of [subjectsTo(harvester, 'Harvest request'), subjectsTo(buyer, 'Order')]) {
    expect([subjects.length, new Set(subjects).size]).toEqual([12, 12]);
  }
  checkBooks(await readBooks(operator, LISTING.harvestDay));
});

test('the books stay exact while one server orders and cancels what the other closes, moves and withdraws', async () => {
  const { on, buyer, operator, publish, order } = await openOnTwoServers();
  const elsewhere = on(1, operator);
  const { answers: listings } = await race(9, () => publish());

  for (const [index, listing] of listings.entries()) {
    const cart: CartLine[] = [
      [listing, 1],
      [await publish(), 1],
    ];
    const placed = await order(buyer, ...cart);
    const verb = ['close', 'withdraw', 'postpone'][index % 3];
    const calls = [
      () => elsewhere.post(`/listings/${listing.id}/${verb}`, { harvestDay: '2027-01-12' }),
      () => buyer.post('/orders', cartOf(...cart)),
      () => buyer.post(`/orders/${placed.id}/cancel`),
    ];
    await race(calls.length, (turn) => calls[turn]());
  }
  checkBooks(await readBooks(operator, LISTING.harvestDay));
});

test('deliveries sent to both servers are invoiced once each, with no gap in the numbers', async () => {
  const market = await openOnTwoServers();
  const orders: Order[] = [];
  for (let count = 0; count < 8; count++) orders.push(await caughtOrder(market));

  const { refusals } = await race(24, (turn) => {
    const operator = { ...market.operator, ...market.on(turn, market.operator) };
    // Every third is over the weight, and is refused.
    return deliver({ ...market, operator }, orders[Math.floor(turn / 3)], turn % 3 ? [4] : [40]);
  });

  expect(refusals).toHaveLength(8);
  const invoices = await itemsOf<Invoice>(market.operator, '/invoices');
  expect(invoices.map(({ number }) => number).sort()).toEqual(
    orders.map((_, index) => `INV-2027-000${index + 1}`),
  );
});

test('Pay on both servers gives one link, and news of the charge on both gives one receipt', async () => {
  const market = await openOnTwoServers();
  const { on, buyer, processor, mail } = market;
  const path = `/invoices/${(await openInvoice(market)).id}`;

  const { answers } = await race(4, (turn) => on(turn, buyer).post<CardCheckout>(`${path}/pay`));
  expect(new Set(answers.map(({ checkoutUrl }) => checkoutUrl)).size).toBe(1);
  expect([answers.length, processor.payments.length]).toEqual([4, 1]);

  await market.enterCard(TEST_CARDS.accepted);
  await Promise.all([race(6, (turn) => on(turn, buyer).get(path)), market.sweepBoth()]);
  await market.sweepBoth();
  const letters = mail.to(buyer.user.contact);
  expect(letters.filter(({ subject }) => subject.startsWith('Receipt'))).toHaveLength(1);
});

test('an invoice voided on one server as it is paid on the other ends as just one of the two', async () => {
  const market = await openOnTwoServers();
  for (let round = 0; round < 4; round++) {
    const path = `/invoices/${(await openInvoice(market)).id}`;
    const { answers } = await race(2, (turn) =>
      market
        .on(turn, market.operator)
        .post(`${path}/${turn ? 'void' : 'record-payment'}`, { reason: 'Slip', method: 'cheque' }),
    );
    expect(answers).toEqual([await market.operator.get(path)]);
  }
});

test('two servers send one code, allow it five tries between them, and let it in once', async () => {
  const { on, mail, askForCode } = await openOnTwoServers();
  const guess = { contact: 'guessed@example.com', code: '00000000' };
  await race(6, (turn) => on(turn).post('/auth/code', guess));
  expect(mail.to(guess.contact)).toHaveLength(1);

  const { refusals } = await race(12, (turn) => on(turn).post('/auth/sign-in', guess));
  // The fifth wrong try already says that the code is spent.
  expect(refusals.filter((message) => message.includes("isn't right"))).toHaveLength(4);

  const right = { contact: 'chef@example.com', code: await askForCode('chef@example.com') };
  expect((await race(4, (turn) => on(turn).post('/auth/sign-in', right))).answers).toHaveLength(1);
});

test('of the last two operators leaving at once, one stays', async () => {
  const { on, operator, signIn } = await openOnTwoServers();
  const other = await signIn('second@example.com');
  await other.post('/auth/role-request', { role: 'operator', displayName: 'Sam' });
  await on(1, operator).post(`/people/${other.user.id}/grant`, { role: 'operator' });

  const { refusals } = await race(2, (turn) => on(turn, turn ? other : operator).delete('/me'));
  expect(refusals).toEqual([expect.stringContaining('last operator')]);
});
