import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openRoutes } from '../support/routes/open-routes';
import { CALLERS } from '../support/routes/records';

test('the route table has a row for each route that the server registers, and no other', async () => {
  const { registered, routes } = await openRoutes();
  const rows = routes.map(({ name }) => name);
  const missing = [...registered.keys()].filter((name) => !rows.includes(name));
  const hints = missing.map((name) => `  '${name}': { who: [OPERATOR], …input that works },\n`);
  expect(missing, `Add to test/support/routes/table.ts:\n${hints.join('')}`).toEqual([]);
  expect(
    rows.filter((name) => !registered.has(name)),
    'These routes are gone',
  ).toEqual([]);
});

test('each route works for those whom the table allows', async () => {
  const { routes, attempt } = await openRoutes();
  for (const { name, call, allowed } of routes) {
    expect(allowed, `${name} needs a caller for whom it works`).not.toEqual([]);
    for (const caller of allowed) {
      const { statusCode, body } = await attempt(caller, call);
      expect.soft(statusCode, `${name} as ${caller}: ${body.slice(0, 200)}`).toBeLessThan(400);
    }
  }
});

test('each route refuses everyone else, and changes nothing', async () => {
  const { routes, send, changes } = await openRoutes();
  for (const { name, call, allowed, statusFor } of routes) {
    for (const caller of CALLERS.filter((each) => !allowed.includes(each))) {
      for (const method of call.method === 'GET' ? (['GET', 'HEAD'] as const) : [call.method]) {
        const { statusCode } = await send(caller, { ...call, method });
        expect.soft(statusCode, `${method} ${call.pattern} as ${caller}`).toBe(statusFor(caller));
      }
    }
    expect(await changes(), name).toEqual([]);
  }
});

test("someone else's record answers just as one that does not exist", async () => {
  const { routes, send } = await openRoutes();
  for (const { name, call, fields, statusFor } of routes) {
    const id = fields.find((field) => /(\.id|Id)$/.test(field.name));
    for (const caller of CALLERS.filter((each) => statusFor(each) === 404)) {
      const unknown = id && (await send(caller, id.set(randomUUID())));
      expect.soft((await send(caller, call)).body, `${name} as ${caller}`).toBe(unknown?.body);
    }
  }
});
