import { button, cached, card, screen, tab, wake } from './support/screens';
import { expect, test } from './support/test';

test('the prefetched week survives a wake before Availability has mounted', async ({
  market,
  openWindow,
}) => {
  await market.publish();
  const page = await openWindow(market.buyer, { path: '/settings' });
  await cached(page, 'Sablefish');

  await page.context().setOffline(true);
  await wake(page);
  await tab(page, 'Availability').click();

  await expect(card(page, 'Sablefish')).toBeVisible();
});

test('a week that is no longer on screen survives a wake', async ({ market, openWindow }) => {
  await market.publish();
  await market.publish({ species: 'Lingcod', harvestDay: '2027-01-15' });
  const page = await openWindow(market.operator);
  await expect(screen(page)).toContainText('Sablefish');
  await button(page, 'Next week').click();
  await expect(screen(page)).toContainText('Lingcod');

  await page.context().setOffline(true);
  await wake(page);
  await button(page, 'Previous week').click();

  await expect(screen(page)).toContainText('Sablefish');
});
