import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { readPdf, scanPdf } from '../support/pdf';
import { button, downloadPdf, screen, wake } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

/** What a scanner held up to the window would read. */
async function scanScreen(page: Page): Promise<string | undefined> {
  const png = (await page.screenshot()).toString('base64');
  const { data, width, height } = await page.evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${source}` });
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
    canvas.drawImage(image, 0, 0);
    const { data, width, height } = canvas.getImageData(0, 0, image.width, image.height);
    return { data, width, height };
  }, png);
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data;
}

test('Check 8: the card shows where, how and who, its QR code is the lot code, and it prints', async ({
  market,
  openWindow,
}) => {
  const [name, area] = ['海港 Phở Việt', 'Sḵwx̱wú7mesh'];
  const buyer = await market.addBuyer({ name });
  const listing = await market.publish();
  const order = await market.order(buyer, [listing, 4]);
  await market.answer(await market.cutOff(listing), 4);
  const page = await openWindow(buyer, {
    path: `/order/${order.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(screen(page)).toContainText('Catch details pending.');

  const lot = await market.recordCatch(listing, { actualQty: 4, area });
  await wake(page);
  await page.getByRole('button', { name: 'Traceability card for Sablefish' }).click();
  for (const fact of [
    'Anoplopoma fimbria',
    `Where${area}`,
    'HowLongline',
    'WhoGrey Heron Fishing',
    'Thursday, January 7, 2027',
    lot.code,
    name,
  ]) {
    await expect(screen(page)).toContainText(fact);
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
    expect(await scanScreen(page)).toBe('LT-2701-0001');
  }

  await button(page, 'Copy menu line').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Sablefish from ${area}, longline-caught by Grey Heron Fishing.`,
  );

  const pdf = await downloadPdf(page);
  expect(pdf.name).toBe('LT-2701-0001.pdf');
  expect((await readPdf(pdf.content)).text).toContain(name);
  expect(await scanPdf(pdf.content)).toBe('LT-2701-0001');

  const opening = page.waitForEvent('popup');
  await button(page, 'Print').click();
  const viewer = await opening;
  await viewer.waitForURL(/^blob:/);
  expect(await viewer.evaluate(() => document.contentType)).toBe('application/pdf');
});
