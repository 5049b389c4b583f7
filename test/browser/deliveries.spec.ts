import type { Page } from '@playwright/test';
import { caughtOrder } from '../support/deliveries';
import { itemsOf } from '../support/market';
import { button, cached, heading, screen, sheet, tab, toast } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

const SUNDAY_MORNING = '2027-01-10T16:00:00Z';

const stopRows = (page: Page) => page.getByTestId('stop-row');
const weight = (page: Page, species: string) => page.getByLabel(`Quantity of ${species}`);

test('Check 9: one tap delivers 4 kg at $30.00, and invoices $126.00 due in 14 days', async ({
  market,
  openWindow,
}) => {
  await caughtOrder(market);
  market.clock.set(SUNDAY_MORNING);
  const van = await openWindow(market.operator, { path: '/deliveries' });
  await expect(stopRows(van)).toContainText('4 kg Sablefish');
  await expectAccessible(van);
  await stopRows(van).click();
  await expect(screen(van)).toContainText('Invoice total$126.00');
  await expectAccessible(van);
  await button(van, 'Complete delivery').click();
  await expect(toast(van)).toContainText('INV-2027-0001 issued for $126.00.');
  await button(van, 'Back to deliveries').click();
  await expect(screen(van)).toContainText('1 of 1 stop done');

  market.context.settings.gstPercent = 7;
  const sums = 'Subtotal$120.00GST 5%$6.00Total$126.00';
  const page = await openWindow(market.buyer);
  await tab(page, 'Invoices, 1').click();
  await expect(page.getByTestId('balance')).toContainText('Owed in all$126.00');
  await expectAccessible(page);
  await page.getByTestId('invoice-slab').click();
  await expect(screen(page)).toContainText(sums);
  await expect(screen(page)).toContainText('Due Sun, Jan 24 · in 14 days');
  await expect(page.getByRole('button', { name: 'Traceability card' })).toBeVisible();

  await button(page, /^For order/).click();
  await expect(screen(page)).toContainText('4 kg delivered');
  await expect(screen(page)).toContainText(sums);
  await expect(button(page, /INV-2027-0001/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(tab(page, 'Invoices')).toHaveAccessibleName('Invoices');
});

test("weights typed out of signal are kept, one far over asks first, and each of a stop's orders is invoiced", async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  await caughtOrder(market, [{ qty: 6 }]);
  await caughtOrder(market, [{ qty: 8, species: 'Geoduck', unit: 'piece', increment: 1 }]);
  market.clock.set(SUNDAY_MORNING);
  const page = await openWindow(market.operator, { path: '/deliveries' });
  await cached(page, 'Geoduck');
  await cached(page, 'takesCards');
  await page.route('**/api/**', (route) => route.abort());
  await stopRows(page).click();
  await weight(page, 'Geoduck').fill('7.5');
  await expect(screen(page)).toContainText('That does not come to whole pieces.');
  await weight(page, 'Geoduck').fill('9');
  await weight(page, 'Sablefish').fill('6,2');
  await expect(screen(page)).toContainText('Invoice total$195.30');
  await expect(button(page, 'Complete delivery')).toBeDisabled();

  await page.unroute('**/api/**');
  await page.reload();
  await button(page, 'Complete delivery').click();
  await expect(sheet(page)).toContainText('9 pieces is more than 10% over the 8 pieces confirmed');
  expect(await itemsOf(market.buyer, '/invoices')).toEqual([]);
  await button(page, 'Yes, complete').click();
  await expect(screen(page)).toContainText('INV-2027-0002 · $283.50');
  expect(await itemsOf(market.buyer, '/invoices')).toMatchObject([
    { total: 28350 },
    { total: 19530, lines: [{ deliveredQty: 6.2 }] },
  ]);
});

test('a late stop stays on top, and one that got nothing can be entered again', async ({
  market,
  openWindow,
}) => {
  const alpine = await market.addBuyer({ name: 'Alpine', area: 'whistler', postalCode: 'V8E 1A1' });
  await caughtOrder(market);
  await caughtOrder(market, [{ qty: 2, harvestDay: '2027-01-08' }], alpine);
  market.clock.set(SUNDAY_MORNING);
  const page = await openWindow(market.operator, { path: '/deliveries' });
  await button(page, 'Next day').click();
  await expect(heading(page, 'No stops on this day')).toBeVisible();
  await button(page, 'Today').click();
  await expect(stopRows(page)).toContainText(['AlpineLate', 'Example KitchenReady']);

  await stopRows(page).first().click();
  await weight(page, 'Sablefish').fill('0');
  await button(page, 'Complete delivery').click();
  await button(page, 'Yes, complete').click();
  await expect(screen(page)).toContainText('Nothing was delivered, so there is no invoice.');
  await button(page, 'Enter the delivery again').click();
  await button(page, 'Less Sablefish').click();
  await expect(screen(page)).toContainText('Shorted');
  await button(page, 'Complete delivery').dblclick();
  await expect(toast(page)).toContainText('$59.85');
  expect(await itemsOf(alpine, '/invoices')).toMatchObject([{ lines: [{ deliveredQty: 1.9 }] }]);
});

test('a stop that is not due asks first, through a double tap too, and can be put back on the round', async ({
  market,
  openWindow,
}) => {
  const { deliveryDate } = await caughtOrder(market);
  const path = `/deliveries?day=${deliveryDate}`;
  const page = await openWindow(market.operator, { path, reducedMotion: 'reduce' });
  await stopRows(page).click();
  await expect(button(page, 'Complete delivery')).toBeEnabled();
  const { y, height } = await button(page, 'Complete delivery').boundingBox();
  const device = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.15]) {
    const touchPoints = [{ x: 300, y: y + height / 2 }];
    await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    await expect(sheet(page)).toContainText('This stop is not due until Sun, Jan 10.');
  }
  await expectAccessible(page);
  expect(await itemsOf(market.buyer, '/invoices')).toEqual([]);

  await button(page, 'Yes, complete').click();
  await button(screen(page), /INV-2027-0001/).click();
  await button(page, 'Void invoice').click();
  await sheet(page).getByLabel('Reason').fill('Wrong stop');
  await button(sheet(page), 'Void invoice').click();
  await button(page, 'Put it back on the round').click();
  await expect(toast(page)).toContainText('Order 1001 is still to deliver.');
  await page.goto(path);
  await expect(stopRows(page)).toContainText('Ready');
});
