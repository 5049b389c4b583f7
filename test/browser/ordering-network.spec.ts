import { setTimeout as sleep } from 'node:timers/promises';
import type { Order } from '@tidecall/domain/schemas/orders';
import { itemsOf } from '../support/market';
import { CRAB } from '../support/samples';
import {
  addToCart,
  button,
  cached,
  card,
  heading,
  loseNextAnswer,
  screen,
  speciesShown,
  tab,
  toast,
  wake,
} from './support/screens';
import { expect, expectAccessible, test } from './support/test';

/** Orders 4 kg of Sablefish. The server stores the order, and its response is dropped. */
async function placeOrderWithLostResponse(page) {
  await addToCart(page, 'Sablefish', '4');
  await tab(page, 'Cart').click();
  await loseNextAnswer(page, '/orders');
  await button(page, 'Place order').click();
  await expect(screen(page)).toContainText('your order may have gone through');
}

test('an order whose answer is lost is not placed twice', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  await market.publish({ estQty: 4 });
  const page = await openWindow(market.buyer);
  await placeOrderWithLostResponse(page);

  await page.reload();
  await button(page, 'Place order').click();
  await expect(screen(page)).toContainText('4 kg ordered');
  expect(await itemsOf(market.buyer, '/orders')).toHaveLength(1);
});

test('a cart that grew after a lost answer keeps only what was not ordered', async ({
  market,
  openWindow,
  lookout,
  allowRefusal,
}) => {
  lookout.allowOutage();
  allowRefusal(409, '/orders');
  for (const terms of [{}, CRAB]) await market.publish(terms);
  const page = await openWindow(market.buyer);
  await placeOrderWithLostResponse(page);

  await tab(page, 'Availability').click();
  await addToCart(page, 'Dungeness crab', '2');
  await tab(page, 'Cart, 2').click();
  await button(page, 'Place order').click();
  await expect(toast(page)).toContainText('Your earlier try went through');
  await expect(screen(page)).toContainText('4 kg ordered');
  await button(page, 'Back').click();
  await button(page, 'Place order').click();
  await expect(screen(page)).toContainText('2 lb ordered');
  expect(await itemsOf(market.buyer, '/orders')).toMatchObject([
    { lines: [{ species: 'Dungeness crab' }] },
    { lines: [{ species: 'Sablefish' }] },
  ]);
});

test('an order in doubt that has since been cancelled is placed anew', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  await market.publish();
  const page = await openWindow(market.buyer);
  await placeOrderWithLostResponse(page);
  const [lost] = await itemsOf<Order>(market.buyer, '/orders');
  await market.buyer.post(`/orders/${lost.id}/cancel`);

  await button(page, 'Place order').click();
  await expect(toast(page)).toContainText('Order placed.');
  expect(await itemsOf(market.buyer, '/orders')).toMatchObject([
    { status: 'submitted' },
    { status: 'cancelled' },
  ]);
});

test('a slow connection comes back online', async ({ market, openWindow }) => {
  const page = await openWindow(market.buyer);
  await expect(screen(page)).toContainText('No availability published');
  await page.context().setOffline(true);
  await expect(screen(page)).toContainText('Offline');
  await page.route('**/api/**', (route) => sleep(3500).then(() => route.continue()));
  await page.context().setOffline(false);
  await expect(screen(page)).not.toContainText('Offline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('Check 11: offline, the last list shows under the banner and Place order is disabled', async ({
  market,
  openWindow,
}) => {
  for (const terms of [{}, CRAB]) await market.publish(terms);
  const page = await openWindow(market.buyer);
  await addToCart(page, 'Sablefish', '2');

  await page.context().setOffline(true);
  await expect(screen(page)).toContainText('Offline, last updated at 9:00 am');
  await page.getByRole('searchbox').fill('crabs');
  await expect.poll(() => speciesShown(page)).toEqual(['Dungeness crab']);
  await expect(button(page, 'Add Dungeness crab')).toBeDisabled();
  await expectAccessible(page);
  await tab(page, 'Cart').click();
  await expect(button(page, 'Place order')).toBeDisabled();
  await expect(screen(page)).toContainText('$63.00');

  await page.context().setOffline(false);
  await expect(button(page, 'Place order')).toBeEnabled();
  await button(page, 'Clear').click();
  await button(page, 'Clear cart').click();
  await expect(heading(page, 'Your cart is empty')).toBeVisible();
});

test('a server that cannot be reached counts as offline, and signs no one out', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  await market.publish();
  const page = await openWindow(market.buyer);
  await cached(page, 'Sablefish');

  allowRefusal(502, /./);
  await page.route('**/api/**', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await page.reload();
  await expect(screen(page)).toContainText('Offline, last updated at');
  await expect(card(page, 'Sablefish')).toContainText('Closes in 1d 14h');
  await page.unroute('**/api/**');
  await expect(screen(page)).not.toContainText('Offline');

  await market.stop();
  await wake(page);
  await expect(screen(page)).toContainText('Offline, last updated at');
});
