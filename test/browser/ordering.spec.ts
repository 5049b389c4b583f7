import { itemsOf } from '../support/market';
import { CRAB } from '../support/samples';
import { addToCart, button, heading, screen, sheet, tab, toast } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test('Check 3: a quantity off the step is rejected, and one typed with a comma is read', async ({
  market,
  openWindow,
}) => {
  const { id } = await market.publish({ notes: 'Bled and iced <b>at sea</b>.' });
  const page = await openWindow(market.buyer, { path: `/listing/${id}` });
  await expect(screen(page)).toContainText('Bled and iced <b>at sea</b>.');
  const quantity = page.getByLabel('Quantity of Sablefish');

  await quantity.fill('1.3');
  await expect(screen(page).getByRole('alert')).toHaveText('Order in steps of 0.5 kg.');
  await expect(button(page, 'Add')).toBeDisabled();
  await quantity.fill('2 lb');
  await expect(screen(page).getByRole('alert')).toContainText('sold by the kg');
  await quantity.fill(' 1,5 ');
  await button(page, 'More Sablefish').click();
  await button(page, 'Add · $60.00').click();
  await expect(button(page, '2 kg of Sablefish in your cart. Change')).toBeVisible();
});

test('Check 4: ordering 3 when 2 are left says "Only 2 left.", and one tap fixes it', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  const listing = await market.publish({ estQty: 10 });
  const other = await market.addBuyer();
  const page = await openWindow(market.buyer);
  await addToCart(page, 'Sablefish', '3');
  await tab(page, 'Cart').click();

  allowRefusal(409, '/orders');
  await page.route(
    '**/api/orders',
    (route) => market.order(other, [listing, 8]).then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Place order').click();
  await expect(toast(page)).toContainText('Only 2 left.');
  await expect(button(page, 'Only 2 left. Change to 2 kg')).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  await expectAccessible(page);

  await button(page, 'Only 2 left. Change to 2 kg').click();
  await button(page, 'Place order').dblclick();
  await expect(screen(page)).toContainText(/2 kg ordered.*Estimated total\$63.00/);
  await expectAccessible(page);
  expect(await itemsOf(market.buyer, '/orders')).toHaveLength(1);
});

test('Check 5: past the cutoff Place order is disabled, and the harvester is mailed one request', async ({
  market,
  openWindow,
}) => {
  const listing = await market.publish();
  await market.order(await market.addBuyer(), [listing, 5]);
  const page = await openWindow(market.buyer);
  await addToCart(page, 'Sablefish', '6');
  await tab(page, 'Cart').click();
  await button(page, 'Place order').click();
  await button(page, 'Back').click();
  await button(page, "See what's available").click();
  await addToCart(page, 'Sablefish', '1');

  await market.reach(listing.cutoffAt);
  await tab(page, 'Cart').click();
  await expect(button(page, 'Ordering for this item has closed. Remove')).toBeVisible();
  await expect(button(page, 'Place order')).toBeDisabled();
  expect(await itemsOf(market.harvester, '/harvest-requests')).toMatchObject([{ totalQty: 11 }]);
  expect(market.mailbox.filter(({ subject }) => /11 kg.*Sablefish/.test(subject))).toHaveLength(1);
});

test('a cart outlasts a restart, shows each problem on its line, and splits by delivery day', async ({
  market,
  openWindow,
}) => {
  const sablefish = await market.publish();
  const lingcod = await market.publish({ species: 'Lingcod' });
  await market.publish({ ...CRAB, harvestDay: '2027-01-10' });
  const page = await openWindow(market.buyer);
  for (const species of ['Sablefish', 'Lingcod', 'Dungeness crab'])
    await addToCart(page, species, '4');
  await tab(page, 'Cart, 3').click();

  await market.operator.patch(`/listings/${sablefish.id}`, { pricePerUnit: 3200 });
  await market.operator.post(`/listings/${lingcod.id}/withdraw`);
  await page.reload();
  await button(page, 'This item is no longer available. Remove').click();
  await expect(button(page, 'Place order')).toBeDisabled();
  await button(page, 'The price has changed from $30.00 to $32.00. Accept $32.00').click();
  await expect(screen(page)).toContainText(
    /2 orders.*Delivery Sun, Jan 10.*Delivery Mon, Jan 11.*\$198.00.*\$9.90.*\$207.90/,
  );

  await button(page, 'Place order').click();
  await expect(heading(page, 'Sun, Jan 10')).toBeVisible();
  await button(page, /Also placed/).click();
  await expect(screen(page)).toContainText('4 lb ordered');
});

test('the second half of a double tap presses nothing that slid under the finger', async ({
  market,
  openWindow,
}) => {
  for (const terms of [{}, CRAB]) await market.publish(terms);
  const page = await openWindow(market.buyer);
  await button(page, 'Add Sablefish').dblclick({ delay: 30 });
  await button(page, /^Add · /).dblclick({ delay: 30 });
  await addToCart(page, 'Dungeness crab', '2');
  await tab(page, 'Cart, 2').click();
  await button(page, 'Remove Sablefish').dblclick({ delay: 30 });
  await button(page, 'More Dungeness crab').dblclick({ delay: 30 });
  await expect(page.getByLabel('Quantity of Dungeness crab')).toHaveValue('6 lb');
});

test('a whole order can be placed by keyboard', async ({ market, openWindow }) => {
  await market.publish();
  const page = await openWindow(market.buyer, {
    viewport: { width: 1280, height: 800 },
    hasTouch: false,
  });
  async function tabTo(target, key) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }

  await tabTo(page.getByRole('radio', { name: 'Finfish 1' }), 'Space');
  await expect(page.getByRole('radio', { name: 'Finfish 1' })).toBeChecked();
  await tabTo(button(page, 'Add Sablefish'), 'Enter');
  await tabTo(sheet(page).getByRole('textbox'), '3');
  await page.keyboard.press('Enter');
  await tabTo(tab(page, 'Cart, 1'), 'Enter');
  await tabTo(button(page, 'Place order'), 'Enter');
  await expect(screen(page)).toContainText('3 kg ordered');
  await expectAccessible(page);
});
