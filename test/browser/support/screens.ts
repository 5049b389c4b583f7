import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string): Locator =>
  page.getByRole('heading', { name, exact: true });

export const tab = (page: Page, name: string): Locator => page.getByRole('tab', { name });

export const toast = (page: Page): Locator => page.getByTestId('toast');

export const sheet = (page: Page): Locator => page.getByRole('dialog');

/** The screen that is showing, without those beneath it, its sheets or its toasts. */
export const screen = (page: Page): Locator => page.getByRole('main');

export const card = (page: Page, species: string): Locator =>
  page.getByTestId('listing-card').filter({ hasText: species });

/** As a person reads them, which a recycling list's document order need not be. */
export function speciesShown(page: Page): Promise<string[]> {
  return page.getByTestId('listing-card').evaluateAll((cards) =>
    cards
      .map((each) => ({
        box: each.getBoundingClientRect(),
        label: each.firstElementChild?.ariaLabel,
      }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ label }) => label?.split('.')[0] ?? ''),
  );
}

export async function addToCart(page: Page, species: string, quantity: string): Promise<void> {
  await button(page, `Add ${species}`).click();
  await sheet(page).getByRole('textbox').fill(quantity);
  await button(page, /^Add · /).click();
}

export async function downloadPdf(page: Page): Promise<{ name: string; content: Buffer }> {
  const downloading = page.waitForEvent('download');
  await button(page, 'Download PDF').click();
  const download = await downloading;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Sends the app to the background and back, which makes it ask the server again at once. */
export async function wake(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

/** The next POST to this path reaches the server, and its answer never comes back. */
export async function loseNextAnswer(page: Page, path: string): Promise<void> {
  let lost = false;
  await page.route(`**/api${path}`, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.continue();
    lost = true;
    await route.fetch();
    return route.abort();
  });
}

/** Waits until the offline cache on disk holds this text. */
export async function cached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (wanted) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith('tidecall.cache.') && value.includes(wanted),
      ),
    text,
  );
}
