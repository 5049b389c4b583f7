import { expect, test } from 'vitest';
import { callOf, sendCall } from '../support/routes/call';
import { openRoutes } from '../support/routes/open-routes';
import { registeredRoutes } from '../support/routes/registered';
import { startServer } from '../support/server';

interface Limit {
  fields: RegExp;
  most: number;
  words: string;
  /** A value of that size, given a good one. */
  sized(size: number, good: unknown): unknown;
}

const text = (length: number) => '🦐'.repeat(length);
const lines = (length: number, good: unknown) => Array.from({ length }, () => [good].flat()[0]);
const NAMES =
  /(name|address|vessel|licenceRef|species|form|harvestMethod|region|reference)$|lots.*\.(area|method)$/i;

const LIMITS: Limit[] = [
  { fields: NAMES, most: 120, words: '120 characters', sized: text },
  { fields: /notes$/i, most: 2000, words: '2,000 characters', sized: text },
  { fields: /reason$/, most: 500, words: '500 characters', sized: text },
  { fields: /(Qty|increment)$/, most: 100_000, words: 'at most 100,000', sized: Number },
  { fields: /price/i, most: 1_000_000, words: 'at most $10,000', sized: Number },
  { fields: /lines$/, most: 100, words: '100 lines', sized: lines },
];

test('every field is allowed up to its limit, and past it the refusal names the limit', async () => {
  const { routes, attempt } = await openRoutes();
  const unused = new Set(LIMITS);

  for (const {
    name,
    fields,
    allowed: [caller = 'operator'],
  } of routes) {
    for (const { good, set, ...field } of fields) {
      const where = `${name} ${field.name}`;
      const limit = LIMITS.find((each) => each.fields.test(where));
      const { statusCode } = await attempt(caller, set('a'.repeat(2001)));
      expect.soft(statusCode, `${where} has some limit`).toBeOneOf([400, 404, 414]);
      if (!limit) continue;

      unused.delete(limit);
      const at = await attempt(caller, set(limit.sized(limit.most, good)));
      const past = await attempt(caller, set(limit.sized(limit.most + 1, good)));
      expect.soft(at.statusCode, where).toBeLessThan(500);
      expect.soft(at.body, where).not.toContain(limit.words);
      expect
        .soft([past.statusCode, past.body], where)
        .toEqual([400, expect.stringContaining(limit.words)]);
    }
  }
  expect([...unused]).toEqual([]);
});

test('every route refuses a body of more than 256 KB, and says so', async () => {
  const { routes, send } = await openRoutes();
  const body = Buffer.alloc(256 * 1024 + 1, ' ');
  for (const {
    name,
    call,
    allowed: [caller = 'operator'],
  } of routes) {
    if (call.method === 'GET') continue;
    const answer = await send(caller, { ...call, body });
    expect
      .soft([answer.statusCode, answer.body], name)
      .toEqual([413, expect.stringContaining('256 KB')]);
  }
});

test('with nothing set, a person gets 600 calls a minute and an address 20 tries to sign in', async () => {
  const registered = await registeredRoutes();
  const { signIn } = await startServer({ env: { RATE_LIMIT: '', SIGN_IN_RATE_LIMIT: '' } });
  const person = await signIn('chef@example.com');
  for (let calls = 2; calls < 20; calls += 2) await signIn('chef@example.com');
  for (let calls = 0; calls < 600; calls++) await person.get('/me');

  for (const [name, { config }] of registered) {
    if (config?.access === 'anyone') continue;
    const answer = await sendCall(person, callOf(name, { who: [] }));
    const limit = config?.access === 'signing-in' ? 20 : 600;
    expect
      .soft([answer.statusCode, answer.body], name)
      .toEqual([429, expect.stringContaining(`${limit} calls a minute`)]);
    expect.soft(answer.headers, name).toHaveProperty('retry-after');
  }
});
