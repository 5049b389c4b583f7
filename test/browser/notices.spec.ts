import { button, screen, tab, wake } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test('with notifications denied, Settings gives the hint, and badges still come and clear', async ({
  market,
  openWindow,
}) => {
  const listing = await market.publish();
  const page = await openWindow(market.buyer, { path: '/settings', permissions: [] });
  await expect(screen(page)).toContainText('Enable notifications');
  await expect(tab(page, 'Orders')).toHaveAccessibleName('Orders');
  expect(await market.buyer.get('/me')).toMatchObject({ pushToken: null });

  const { number } = await market.order(market.buyer, [listing, 6]);
  await market.order(market.buyer, [listing, 2]);
  await market.answer(await market.cutOff(listing), 4);
  await wake(page);
  await tab(page, 'Orders, 2').click();
  const marks = screen(page).getByLabel('Unread news');
  await expect(marks).toHaveCount(1);
  await page.getByRole('radio', { name: 'Past 1 with news' }).click();
  await expect(screen(page)).toContainText('Not filled');

  await tab(page, 'Availability').click();
  await button(page, 'Inbox, 4 unread').click();
  await expect(marks).toHaveCount(4);
  await expectAccessible(page);
  await page.getByText(`Order ${number}: Sablefish is short`).click();
  await expect(screen(page)).toContainText('4 of 6 kg confirmed');
  await button(page, 'Back').click();
  await expect(marks).toHaveCount(2);

  await button(page, 'Mark all read').click();
  await expect(marks).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(tab(page, 'Orders')).toHaveAccessibleName('Orders');
});
