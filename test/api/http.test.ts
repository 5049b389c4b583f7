import { expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { START } from '../support/parts';
import { expectRefused } from '../support/refused';
import { startServer } from '../support/server';

const asJson = (body: string) => ({ body, headers: { 'content-type': 'application/json' } });

test("health and the seller's details need no session", async () => {
  const { anyone } = await startServer({ env: { SELLER_PHONE: '604-555-0100' } });
  expect(await anyone.get('/health')).toEqual({ status: 'ok', now: START });
  expect(await anyone.get('/market')).toEqual({
    seller: { name: 'Example Seafood Ltd.', address: null, phone: '604-555-0100', email: null },
    gstPercent: 5,
    takesCards: false,
    sentryDsn: null,
  });
});

test("every refusal has a code, a message and the server's time, and is never cached", async () => {
  const { anyone, buyer, harvester, clock } = await openMarket();
  const refusals = [
    [401, anyone.send('POST', '/orders', asJson('{'))],
    [403, buyer.send('POST', '/listings', asJson('{}'))],
    [403, harvester.send('GET', '/listings')],
    [404, buyer.send('GET', '/nothing-here')],
    [404, buyer.send('GET', '/orders/a%00b')],
    [400, buyer.send('GET', '/orders/%zz')],
    [404, buyer.send('GET', `/orders/${'a'.repeat(500)}`)],
    [400, buyer.send('POST', '/orders', asJson('{'))],
    [400, buyer.send('POST', '/orders', asJson('[]'))],
    [400, buyer.send('POST', '/orders')],
    [415, buyer.send('POST', '/orders', { body: 'a', headers: { 'content-type': 'text/plain' } })],
  ] as const;

  for (const [statusCode, call] of refusals) {
    const answer = await call;
    expect(answer.statusCode, answer.body).toBe(statusCode);
    expect(answer.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
    expect(answer.headers).toMatchObject({
      'x-server-time': String(clock.now()),
      'cache-control': 'no-store',
    });
  }
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a call with no fields needs no body, even as %s',
  async (type) => {
    const { buyer } = await openMarket();
    await buyer.post('/auth/sign-out', undefined, { 'content-type': type });
    await expectRefused(buyer.get('/me'), 401);
  },
);

test('each signed-in person has a limit of their own, across all calls', async () => {
  const { signIn } = await startServer({ env: { RATE_LIMIT: '2' } });
  const [busy, calm] = [await signIn('busy@example.com'), await signIn('calm@example.com')];
  await busy.get('/me');
  await busy.get('/orders');
  await expectRefused(busy.get('/listings'), 429, /2 calls a minute/);
  await calm.get('/me');
});

test.each([
  { TRUST_PROXY: '', next: 429 },
  { TRUST_PROXY: 'loopback', next: 400 },
])('signing in is limited by address, as only a trusted proxy gives it ($next)', async (row) => {
  const env = { SIGN_IN_RATE_LIMIT: '2', TRUST_PROXY: row.TRUST_PROXY };
  const { anyone } = await startServer({ env });
  const from = (address: string) => ({ 'x-forwarded-for': address });
  const guess = { contact: 'other@example.com', code: '00000000' };

  await anyone.post('/auth/code', { contact: 'chef@example.com' }, from('192.0.2.1'));
  await expectRefused(anyone.post('/auth/sign-in', guess, from('192.0.2.1')), 400);
  await expectRefused(anyone.post('/auth/sign-in', guess, from('192.0.2.1')), 429);
  await expectRefused(anyone.post('/auth/sign-in', guess, from('192.0.2.2')), row.next);
});
