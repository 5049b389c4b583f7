import { DAY } from '@tidecall/domain/calendar';
import { expect, test } from 'vitest';
import { openInvoice } from '../support/deliveries';
import { inboxOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { startServer } from '../support/server';

test('a role request changes no role, and operators hear of it once', async () => {
  const { signIn, operator } = await openMarket();
  const newcomer = await signIn('mara@example.com');
  const request = { role: 'operator', displayName: 'Mara' };
  await newcomer.post('/auth/role-request', request);
  expect(await newcomer.post('/auth/role-request', request)).toMatchObject({
    role: 'buyer',
    requestedRole: 'operator',
    displayName: 'Mara',
  });

  await expectRefused(newcomer.get('/harvesters'), 403);
  expect((await inboxOf(operator)).filter(({ path }) => path === '/people')).toMatchObject([
    { message: 'Mara (mara@example.com) asks to join as an operator.' },
  ]);
});

test('choosing to buy sets the name and withdraws a role request', async () => {
  const { signIn } = await startServer();
  const newcomer = await signIn('mara@example.com');
  await newcomer.post('/auth/role-request', { role: 'harvester', displayName: 'M' });
  expect(
    await newcomer.post('/auth/role-request', { role: 'buyer', displayName: 'Mara' }),
  ).toMatchObject({ role: 'buyer', requestedRole: null, displayName: 'Mara' });
});

test('a person can change their name and push token, and nothing else', async () => {
  const { buyer } = await openMarket();
  const change = { displayName: 'Ana', pushToken: 'tablet' };
  const changed = { ...buyer.user, ...change };
  expect(await buyer.patch('/me', { ...change, role: 'operator' })).toEqual(changed);
  expect(await buyer.patch('/me')).toEqual(changed);
});

test('a push token belongs to whoever registered it last', async () => {
  const { buyer, harvester } = await openMarket();
  await buyer.patch('/me', { pushToken: 'tablet' });
  await harvester.patch('/me', { pushToken: 'tablet' });
  expect(await buyer.get('/me')).toMatchObject({ pushToken: null });
});

test('an account can be deleted once no order is open, and its orders stay', async () => {
  const { buyer, publish, order, orderNow, signIn } = await openMarket();
  const placed = await order(buyer, [await publish(), 2]);
  await expectRefused(buyer.delete('/me'), 409, /Order 1001 is still open/);

  await buyer.post(`/orders/${placed.id}/cancel`);
  await buyer.delete('/me');
  await expectRefused(buyer.get('/me'), 401);
  expect(await orderNow(placed)).toMatchObject({ restaurantName: 'Example Kitchen' });

  const again = await signIn(buyer.user.contact);
  expect(again.user.restaurantId).toBeNull();
  expect(await inboxOf(again)).toEqual([]);
  await expectRefused(again.get(`/orders/${placed.id}`), 404);
});

test('a harvester who deletes their account takes their address with them', async () => {
  const { harvester, operator } = await openMarket();
  await harvester.delete('/me');
  expect(await operator.get(`/harvesters/${harvester.id}`)).toMatchObject({
    email: null,
    userId: null,
  });
});

test('the last operator cannot be removed', async () => {
  const { operator } = await openMarket();
  await expectRefused(operator.delete('/me'), 409, /last operator/);
});

test('a market does not start without an operator', async () => {
  await expect(startServer({ env: { OPERATOR_EMAIL: '' } })).rejects.toThrow('OPERATOR_EMAIL');
});

test('signing out stops the pushes to that device', async () => {
  const { buyer, signIn } = await openMarket();
  await expectRefused(buyer.patch('/me', { pushToken: 'tab\u0000let' }), 400, /plain ASCII/);
  await buyer.patch('/me', { pushToken: 'tablet' });
  await buyer.post('/auth/sign-out');
  expect((await signIn(buyer.user.contact)).user.pushToken).toBeNull();
});

test('pushes also stop when the last session lapses', async () => {
  const { buyer, harvester, signIn, clock, sweep } = await openMarket();
  await buyer.patch('/me', { pushToken: 'tablet' });
  clock.advance(29 * DAY);
  await harvester.patch('/me', { pushToken: 'phone' });
  clock.advance(DAY);
  await sweep();
  expect((await signIn(buyer.user.contact)).user.pushToken).toBeNull();
  expect(await harvester.get('/me')).toMatchObject({ pushToken: 'phone' });
});

test('switching a role request back and forth cannot flood the operators', async () => {
  const { signIn, operator } = await openMarket();
  const newcomer = await signIn('mara@example.com');
  const ask = (role: string) => newcomer.post('/auth/role-request', { role, displayName: 'Mara' });
  const heard = async () => (await inboxOf(operator)).filter(({ path }) => path === '/people');
  for (let turn = 0; turn < 10; turn++) await ask(turn % 2 ? 'operator' : 'harvester');
  expect(await heard()).toHaveLength(3);
  expect(await newcomer.get('/me')).toMatchObject({ requestedRole: 'operator' });

  await operator.post('/notifications/read', { all: true });
  await ask('harvester');
  expect(await heard()).toHaveLength(4);
});

test("a bookkeeper who deletes their account still gets their restaurant's invoice", async () => {
  const market = await openMarket();
  const { billingEmail } = market.buyer.restaurant;
  await openInvoice(market);
  await (await market.signIn(billingEmail)).delete('/me');
  await market.sweep();
  expect(market.mail.to(billingEmail).at(-1)?.subject).toBe('Invoice INV-2027-0001');
});
