import type { Locator, Page } from '@playwright/test';

export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export const listingRow = (page: Page, species: string): Locator =>
  page.getByTestId('listing-row').filter({ hasText: species });

export async function fillIn(page: Page, texts: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

/** Reaches a control with Tab alone, and presses a key there. */
export async function tabTo(control: Locator, key = 'Enter'): Promise<void> {
  const { keyboard } = control.page();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) {
      return keyboard.press(key);
    }
    await keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${control}.`);
}
