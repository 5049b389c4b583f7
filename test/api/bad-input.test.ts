import fc from 'fast-check';
import type { LightMyRequestResponse } from 'fastify';
import { expect, test } from 'vitest';
import { withBadBody, withBadField, withBadHeader } from '../support/routes/bad-calls';
import { bodyOf, pathOf, type Call } from '../support/routes/call';
import { openRoutes, type Route } from '../support/routes/open-routes';
import type { Caller } from '../support/routes/records';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 6);

/** So many bad calls for each field, for the whole body and for the headers. */
function badCallsTo({ call, fields, allowed }: Route, seed: number): [Caller, Call][] {
  const sample = (calls: fc.Arbitrary<Call>, index: number, numRuns: number) =>
    fc.sample(fc.tuple(fc.constantFrom(...allowed), calls), {
      seed: seed + index,
      numRuns,
      unbiased: true,
    });
  const generated = [...fields.map(withBadField), withBadHeader(call)];
  if (call.method !== 'GET') generated.push(withBadBody(call));
  // SQLite stores a NUL and PostgreSQL fails on one, so no field is left to chance.
  const withNul = fields.map(({ good = 'a', set }) => fc.constant(set(`${good}\0\ud800`)));
  return [
    ...generated.flatMap((calls, index) => sample(calls, index, RUNS)),
    ...withNul.flatMap((calls, index) => sample(calls, index, 1)),
  ];
}

function faultIn(answer: LightMyRequestResponse): string | undefined {
  const { statusCode, headers } = answer;
  if (statusCode >= 500) return 'a 5xx';
  if (!headers['content-security-policy'] || headers['x-content-type-options'] !== 'nosniff') {
    return 'no security headers';
  }
  if (statusCode < 400) return undefined;
  const { code, message } = answer.json();
  // A library's own words, such as "Invalid input: expected object", have no full stop.
  return code && /^\S.*\.$/s.test(message) ? undefined : 'no code, or no sentence for a person';
}

function describe(caller: Caller, call: Call): string {
  const parts = [pathOf(call), JSON.stringify(call.headers), String(bodyOf(call) ?? '')];
  return `${call.method} ${parts.map((part) => part.slice(0, 500)).join(' ')} as ${caller}`;
}

// Some 2,500 calls, which outlast the usual limit on a busy machine.
const LONG = { timeout: RUNS * 30_000 };

test('bad input to any route gives no 5xx, and a refusal changes nothing', LONG, async () => {
  const { routes, send, attempt, changes, restore } = await openRoutes();
  const faults: string[] = [];

  for (const [index, route] of routes.entries()) {
    const refused: [Caller, Call][] = [];
    for (const [caller, call] of badCallsTo(route, 2027 + index * 100)) {
      const answer = await attempt(caller, call);
      const fault = faultIn(answer);
      if (fault) faults.push(`${describe(caller, call)} got ${fault}: ${answer.body}`);
      if (answer.statusCode >= 400) refused.push([caller, call]);
    }

    // Again by themselves, since taking back a success would also hide what a refusal had left.
    if (route.call.method !== 'GET') for (const [caller, call] of refused) await send(caller, call);
    // A wrong code is the one refusal that must leave a mark: it uses up a try.
    const isTry = (line: string) =>
      route.name === 'POST /auth/sign-in' && /^. signInCodes/.test(line);
    const left = await changes();
    faults.push(...left.filter((line) => !isTry(line)).map((line) => `${route.name} left ${line}`));
    if (left.length > 0) await restore();
  }
  expect(faults).toEqual([]);
});
