/** `npm run gallery`: every screen and sheet, in each state, width and theme, and checked by axe. */
import type { Page } from '@playwright/test';
import { fromRoot } from '../../scripts/paths';
import { screen, sheet, toast, wake } from '../browser/support/screens';
import { expect, expectAccessible, test } from '../browser/support/test';
import { withSample } from './subject';
import { BUYER } from './subjects/buyer';
import { HARVESTER } from './subjects/harvester';
import { NEWCOMER } from './subjects/newcomer';
import { OPERATOR } from './subjects/operator';

const PHONE = { width: 390, height: 844 };
// The desktop comes last, since some sheets become panels there.
const WINDOWS = [PHONE, { width: 320, height: 640 }, { width: 1280, height: 800 }];
const ALL_BUT_THE_SESSION = /\/api\/(?!me$)/;

async function photograph(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  for (const size of WINDOWS) {
    await page.setViewportSize(size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
      const path = fromRoot(`.cache/gallery/${size.width}-${colorScheme}/${name}.png`);
      await page.screenshot({ path });
    }
  }
  await page.setViewportSize(PHONE);
}

async function settle(page: Page): Promise<void> {
  await expect(screen(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(toast(page)).toHaveCount(0);
}

for (const subject of [...NEWCOMER, ...BUYER, ...HARVESTER, ...OPERATOR]) {
  const { who, at, act, states = [], sheets = {} } = subject;
  const name = `${typeof who === 'string' ? who : 'newcomer'}-${subject.name}`;

  test(name, async ({ market: bare, openWindow, lookout }) => {
    lookout.allowOutage();
    const personIn = (market) => (typeof who === 'function' ? who(market) : market[who]);

    if (states.includes('empty')) {
      const page = await openWindow(await personIn(bare), { path: at });
      await settle(page);
      await photograph(page, `${name}.empty`);
      await page.close();
    }

    const market = await withSample(bare);
    const person = await personIn(market);
    const path = typeof at === 'string' ? at : await at(market);
    const page = await openWindow(person, { path });
    await act?.(page);
    await settle(page);
    await photograph(page, `${name}.full`);

    for (const [title, open] of Object.entries(sheets)) {
      await open(page);
      await expect(sheet(page)).toBeVisible();
      await photograph(page, `${name}-${title}.sheet`);
      await page.keyboard.press('Escape');
    }

    if (states.includes('offline')) {
      await page.context().setOffline(true);
      await wake(page);
      await expect(screen(page)).toContainText(/offline/i);
      await photograph(page, `${name}.offline`);
    }
    await page.close();

    if (states.includes('loading')) {
      const fresh = await openWindow(person, { path: 'about:blank' });
      const held = [];
      await fresh.route(ALL_BUT_THE_SESSION, (route) => void held.push(route));
      await fresh.goto(path);
      await expect(fresh.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
      await photograph(fresh, `${name}.loading`);

      await fresh.route(ALL_BUT_THE_SESSION, (route) => route.abort());
      await Promise.allSettled(held.map((route) => route.abort()));
      await expect(screen(fresh)).toContainText('Retry');
      await photograph(fresh, `${name}.failed`);
    }
  });
}
