import { once } from 'node:events';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { signInLinkOf } from '../../../dev/messages';
import type { ServerOptions } from '../../support/server';
import { createLookout, type Lookout } from './lookout';
import { serveMarket, type ServedMarket } from './served-market';
import { assert, finishTest } from './test-lifetime';

export { expect };
export { expectAccessible } from './accessibility';

type WindowOptions = BrowserContextOptions & { path?: string };

interface Fixtures {
  /** Settings and parts for the server, through `test.use`. */
  serverOptions: ServerOptions;
  /** This test's own server, with an operator, a vetted harvester and a buyer. */
  market: ServedMarket;
  /** A window with storage of its own, signed in as the person, or as no one. */
  openWindow: (person?: { token: string }, options?: WindowOptions) => Promise<Page>;
  /** A window that allows notifications, once it is listening for them. */
  openWithPush: (person: { token: string }, options?: WindowOptions) => Promise<Page>;
  /** A window that signs in as people do, by the link in a mailed code. */
  openByMail: (email: string, options?: BrowserContextOptions) => Promise<Page>;
  allowRefusal: Lookout['allowRefusal'];
  lookout: Lookout;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern.
  async lookout({}, use) {
    const lookout = createLookout();
    await use(lookout);
    expect(lookout.faults(), 'errors and outside requests').toEqual([]);
  },

  allowRefusal: ({ lookout }, use) => use(lookout.allowRefusal),

  async market({ serverOptions, lookout }, use) {
    const market = await serveMarket(serverOptions);
    function stop(): Promise<void> {
      lookout.allowOutage();
      return market.stop();
    }
    await use({ ...market, stop });
    await finishTest();
  },

  baseURL: ({ market }, use) => use(market.url),

  async context({ context, lookout }, use) {
    lookout.watch(context);
    await use(context);
  },

  async openWindow({ browser, market, lookout }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, { path = '/', ...options } = {}) => {
      const localStorage = person ? [{ name: 'tidecall.token', value: person.token }] : [];
      const storageState = { cookies: [], origins: [{ origin: market.url, localStorage }] };
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      lookout.watch(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openWithPush: ({ market, openWindow }, use) =>
    use(async (person, options) => {
      const listening = once(market.http, 'upgrade');
      const page = await openWindow(person, { ...options, permissions: ['notifications'] });
      await listening;
      return page;
    }),

  openByMail: ({ market, openWindow }, use) =>
    use(async (email, options) => {
      const code = await market.askForCode(email);
      const mail = market.mailbox.findLast(({ subject }) => subject.includes(code));
      const link = mail && signInLinkOf(mail);
      assert(link, `No mail to ${email} holds a sign-in link`);
      return openWindow(undefined, { ...options, path: link });
    }),
});
