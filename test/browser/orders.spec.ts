import type { Page } from '@playwright/test';
import { button, cached, heading, screen, sheet, toast, wake } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

const orderSlab = (page: Page, { number }: { number: number }) =>
  page.getByTestId('order-slab').filter({ hasText: `Order ${number}` });

test('Check 6: cancelling asks first and releases the stock, and is gone once forwarded', async ({
  market,
  openWindow,
}) => {
  const second = await market.addBuyer();
  const listing = await market.publish();
  const order = await market.order(market.buyer, [listing, 6]);
  const kept = await market.order(second, [listing, 4]);
  const page = await openWindow(market.buyer, { path: '/orders' });
  const other = await openWindow(second, { path: `/order/${kept.id}` });

  await expect(orderSlab(page, order)).toContainText('$189.00');
  await expectAccessible(page);
  await orderSlab(page, order).click();
  await expect(screen(page).getByRole('timer')).toContainText('Closes in 1d 14h');
  await button(page, 'Cancel order').click();
  expect(await market.listingNow(listing)).toMatchObject({ reservedQty: 10 });
  await button(sheet(page), 'Cancel order').click();
  await expect(toast(page)).toContainText('Order cancelled.');
  expect(await market.listingNow(listing)).toMatchObject({ reservedQty: 4 });

  await button(page, 'Back').click();
  await expect(heading(page, 'Nothing on its way')).toBeVisible();
  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(orderSlab(page, order)).toContainText('Cancelled');

  await expect(button(other, 'Cancel order')).toBeVisible();
  await market.cutOff(listing);
  await wake(other);
  await expect(screen(other)).toContainText('Sent to the boat');
  await expect(button(other, 'Cancel order')).toBeHidden();
});

test('orders load as the list scrolls, and one only ever seen there opens offline', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  const listing = await market.publish();
  const first = await market.order(market.buyer, [listing, 2.5]);
  for (let count = 0; count < 43; count++) await market.order(market.buyer, [listing, 1]);
  const last = await market.order(market.buyer, [listing, 1]);

  const page = await openWindow(market.buyer, { path: '/orders' });
  await orderSlab(page, first).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(orderSlab(page, last)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await page.getByTestId('order-slab').count()).toBeLessThan(25);
  await cached(page, last.id);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(screen(page)).toContainText('Offline, last updated at 9:00 am');
  await orderSlab(page, first).click();
  await expect(screen(page)).toContainText('2.5 kg ordered');
  await expect(screen(page)).toContainText('$78.75');
  await expect(screen(page)).toContainText('Offline, last updated at 9:00 am');
  await expect(button(page, 'Cancel order')).toBeDisabled();
});
