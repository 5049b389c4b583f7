import { addToCart, button, heading, screen, sheet, tab, toast, wake } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test("Check 5: at the cutoff the carts close, and the harvester's window gets one request for all", async ({
  market,
  openWindow,
  openWithPush,
}) => {
  const second = await market.addBuyer();
  const listing = await market.publish();
  await market.order(market.buyer, [listing, 6]);
  await market.order(second, [listing, 5]);
  const late = await openWindow(market.buyer);
  const waiting = await openWindow(second, { path: '/orders' });
  const boat = await openWithPush(market.harvester);
  await addToCart(late, 'Sablefish', '1');
  await expect(heading(boat, 'No requests right now')).toBeVisible();
  await expect(screen(boat)).toContainText('11 of 100 kg ordered so far');

  await market.cutOff(listing);
  await expect(toast(boat)).toContainText('Harvest request: 11 kg of Sablefish');
  await expect(boat.getByTestId('request-slab')).toHaveText([/Sat, Jan 9.*2 restaurants11 kg/]);
  await expect(tab(boat, 'Requests')).toHaveAccessibleName('Requests, 1');
  await tab(late, 'Cart').click();
  await expect(button(late, 'Place order')).toBeDisabled();
  await wake(waiting);
  await expect(screen(waiting)).toContainText('Sent to the boat');

  await expectAccessible(boat);
  await button(boat, 'Confirm 11 kg').click();
  await expect(button(boat, 'Record catch')).toBeVisible();
  await expect(tab(boat, 'Requests')).toHaveAccessibleName('Requests');
  expect(await market.requestOf(listing)).toMatchObject({ status: 'confirmed', confirmedQty: 11 });
});

test('Check 7: confirming 8 of 12 gives the first order 6 and the second 2, and tells each its own', async ({
  market,
  openWindow,
  openWithPush,
}) => {
  const secondBuyer = await market.addBuyer();
  const listing = await market.publish();
  const early = await market.order(market.buyer, [listing, 6]);
  const later = await market.order(secondBuyer, [listing, 6]);
  const request = await market.cutOff(listing);
  const first = await openWithPush(market.buyer, { path: `/order/${early.id}` });
  const second = await openWithPush(secondBuyer, { path: `/order/${later.id}` });
  const boat = await openWindow(market.harvester, { path: `/request/${request.id}` });

  await button(boat, 'I have less').click();
  await sheet(boat).getByRole('textbox').fill('13');
  await expect(sheet(boat)).toContainText('Confirm at most the 12 kg asked for.');
  await sheet(boat).getByRole('textbox').fill('8');
  await expect(sheet(boat)).toContainText('4 kg less than was ordered');
  await expectAccessible(boat);
  await button(boat, 'Confirm 8 kg').click();

  await expect(toast(first)).toContainText(`Order ${early.number}: Sablefish confirmed`);
  await expect(toast(second)).toContainText(`Order ${later.number}: Sablefish is short`);
  await expect(screen(first)).toContainText('6 of 6 kg confirmed');
  for (const words of ['Partly confirmed', '2 of 6 kg confirmed', 'filled first', '$63.00']) {
    await expect(screen(second)).toContainText(words);
  }

  await button(boat, 'Change answer').click();
  await button(boat, 'None at all').click();
  await button(boat, 'Confirm 0 kg').click();
  await expect(screen(first)).toContainText('Not filled');
});

/** Confirms the first and last of three requests, and waits for a refetch in which the server sorts Lingcod first. */
async function openRefetchedRequests(market, openWindow) {
  const listings = [];
  for (const [species, harvestDay] of [
    ['Sablefish', '2027-01-09'],
    ['Lingcod', '2027-01-10'],
    ['Geoduck', '2027-01-11'],
  ]) {
    const listing = await market.publish({ species, harvestDay });
    await market.order(market.buyer, [listing, 6]);
    listings.push(listing);
  }
  const lastRequest = await market.cutOff(listings[2]);
  const page = await openWindow(market.harvester);

  await button(page, 'Confirm 6 kg').first().click();
  await expect(button(page, 'Record catch')).toHaveCount(1);
  await market.harvester.post(`/harvest-requests/${lastRequest.id}/confirm`, { confirmedQty: 6 });
  await wake(page);
  await expect(button(page, 'Record catch')).toHaveCount(2);
  return page;
}

test('a refetch does not reorder the requests while their screen is focused', async ({
  market,
  openWindow,
}) => {
  const page = await openRefetchedRequests(market, openWindow);

  await expect(page.getByTestId('request-slab')).toHaveText([/Sablefish/, /Lingcod/, /Geoduck/]);
});

test('unanswered requests sort first when their screen regains focus', async ({
  market,
  openWindow,
}) => {
  const page = await openRefetchedRequests(market, openWindow);

  await tab(page, 'Catches').click();
  await tab(page, 'Requests').click();

  await expect(page.getByTestId('request-slab')).toHaveText([/Lingcod/, /Sablefish/, /Geoduck/]);
});
