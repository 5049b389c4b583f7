import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../../dev/listen-on-loopback';
import { button, heading, tab, toast } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

const withSentry = test.extend({
  async sink({ lookout }, use) {
    const envelopes = [];
    const http = createServer(async (request, response) => {
      envelopes.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end();
    });
    const port = await listenOnLoopback(http);
    const stop = () => http.close().closeAllConnections();
    lookout.allowOutage();
    await use({ dsn: `http://key@127.0.0.1:${port}/1`, envelopes, stop });
    stop();
  },
  serverOptions: ({ sink }, use) => use({ env: { SENTRY_DSN: sink.dsn } }),
});

/** Opens Orders on a list with a hole in it, which no server sends. */
async function crashOrders(page) {
  await page.route('**/api/orders?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
  await tab(page, 'Orders').click();
  await expect(heading(page, 'This screen ran aground')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
}

const throwLater = (page, message) =>
  page.evaluate(`setTimeout(() => { throw new Error("${message}") })`);

test('a crashed screen offers a way back, and with no DSN Sentry is never fetched', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowError('TypeError');
  const page = await openWindow(market.buyer);
  await crashOrders(page);
  await expectAccessible(page);
  await button(page, 'Go back').click();
  await expect(heading(page, 'No availability published for this week yet.')).toBeVisible();
  await tab(page, 'Orders').click();
  await expect(heading(page, 'Orders')).toBeVisible();

  const fetched = await page.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(fetched.join()).not.toContain('sentry');
});

withSentry(
  'crash reports hold the role and id and nothing else personal, and fail silently',
  async ({ market, openWindow, lookout, sink }) => {
    lookout.allowError('TypeError');
    lookout.allowError('Unhandled');
    const page = await openWindow(market.buyer, { path: '/availability?secret=1' });
    await crashOrders(page);
    await expect.poll(() => sink.envelopes.length).toBe(1);
    await throwLater(page, 'Unhandled first');
    await expect.poll(() => sink.envelopes.length).toBe(2);

    const reports = sink.envelopes.map((envelope) => JSON.parse(envelope.split('\n')[2]));
    expect(reports.map(({ exception }) => exception.values[0].type)).toEqual([
      'TypeError',
      'Error',
    ]);
    for (const report of reports) {
      expect(report.tags).toEqual({ os: 'web', role: 'buyer', id: market.buyer.user.id });
      expect(report.sdk.settings).toEqual({ infer_ip: 'never' });
    }
    expect(sink.envelopes.join()).not.toMatch(/example\.com|secret|Mozilla|"user"|"breadcrumbs"/);
    expect(sink.envelopes.join()).not.toContain(market.buyer.token);

    sink.stop();
    const dropped = page.waitForEvent('requestfailed');
    await throwLater(page, 'Unhandled second');
    await dropped;
    await button(page, 'Try again').click();
    await expect(heading(page, 'Orders')).toBeVisible();
    await expect(toast(page)).toBeHidden();
  },
);
