import type { Page } from '@playwright/test';
import { itemsOf } from '../support/market';
import { button, cached, screen, tab } from './support/screens';
import type { ServedMarket } from './support/served-market';
import { expect, expectAccessible, test } from './support/test';

const SATURDAY_NOON = '2027-01-09T19:00:00.000Z';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });

/** 12 kg is ordered and confirmed, and it is noon on the harvest day. */
async function goFishing(market: ServedMarket) {
  const listing = await market.publish();
  const order = await market.order(market.buyer, [listing, 12]);
  const request = await market.answer(await market.cutOff(listing), 12);
  await market.reach(SATURDAY_NOON);
  return { order, request };
}

test('a small catch warns first, shows its lot code, and can be corrected', async ({
  market,
  openWindow,
}) => {
  const { order } = await goFishing(market);
  const page = await openWindow(market.harvester);
  await button(page, 'Record catch').click();
  await expect(field(page, 'Date')).toHaveValue('Sat, Jan 9');
  await expect(field(page, 'Time')).toHaveValue('12:00 pm');
  await field(page, 'Quantity').fill('9,5');
  await expect(screen(page)).toContainText('2.5 kg less than was confirmed');

  await field(page, 'Date').fill('jan 2');
  await expect(screen(page)).toContainText('That is 7 days before the harvest day');
  await field(page, 'Date').fill('today');
  await field(page, 'Time').fill('6:40');
  await button(page, 'Save catch').click();
  await expect(screen(page)).toContainText('6:40 could mean 6:40 am or 6:40 pm.');
  await field(page, 'Time').fill('6:40 pm');
  await expect(screen(page)).toContainText('The harvest time cannot be in the future.');
  await expectAccessible(page);
  await field(page, 'Time').fill('0640');
  await button(page, 'Save catch').click();

  await expect(button(page, 'Copy lot code LT-2701-0001')).toBeVisible();
  await expectAccessible(page);
  expect(await itemsOf(market.harvester, '/lots')).toMatchObject([
    { harvestedAt: '2027-01-09T13:40:00.000Z', area: 'Barkley Sound', vessel: 'Grey Heron' },
  ]);
  expect((await market.orderNow(order)).lines).toMatchObject([{ confirmedQty: 9.5 }]);

  await button(page, 'Back').click();
  await tab(page, 'Catches').click();
  await page.getByTestId('lot-slab').click();
  await button(page, 'Make a correction').click();
  await field(page, 'Quantity').fill('12');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save correction').click();
  await expect(button(page, 'Make a correction')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('lot-slab')).toContainText('12 kg');
  expect(await market.orderNow(order)).toMatchObject({ status: 'confirmed' });
});

test('a dropped connection loses nothing typed, and the retry makes no second lot', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  const { request } = await goFishing(market);
  const page = await openWindow(market.harvester);
  await cached(page, request.listingId);

  // Calls still reach the server, and no answer comes back.
  let dropping = true;
  await page.route('**/api/**', async (route) => {
    if (!dropping) return route.continue();
    if (route.request().method() === 'POST') await route.fetch();
    return route.abort();
  });
  await button(page, 'Record catch').click();
  await field(page, 'Quantity').fill('11');
  await field(page, 'Area').fill('Sḵwx̱wú7mesh');
  await button(page, 'Save catch').click();
  await expect(screen(page)).toContainText('This record is kept on your device.');
  await expect.poll(() => itemsOf(market.harvester, '/lots')).toHaveLength(1);
  await page.waitForFunction(() => localStorage['tidecall.catchDrafts']?.includes('7mesh'));

  await button(page, 'Back').click();
  await expect(screen(page)).toContainText('Your catch record is not sent yet.');
  await button(page, 'Record catch').click();
  await expect(field(page, 'Area')).toHaveValue('Sḵwx̱wú7mesh');
  await page.reload();
  await expect(field(page, 'Quantity')).toHaveValue('11 kg');
  await field(page, 'Method').fill('Trap');
  dropping = false;
  await expect(screen(page)).toContainText('We have this catch as lot LT-2701-0001.');
  await button(page, 'Save catch').click();
  await expect(button(page, 'Copy lot code LT-2701-0001')).toBeVisible();
  expect(await itemsOf(market.harvester, '/lots')).toMatchObject([
    { actualQty: 11, area: 'Sḵwx̱wú7mesh', method: 'Trap' },
  ]);
});

test('a lapsed request is closed to its harvester, and an operator can answer and record it', async ({
  market,
  openWindow,
}) => {
  const listing = await market.publish();
  await market.order(market.buyer, [listing, 12]);
  const path = `/request/${(await market.cutOff(listing)).id}`;
  await market.reach('2027-01-10T15:00:00.000Z');
  await expect(screen(await openWindow(market.harvester, { path }))).toContainText('has lapsed');

  const page = await openWindow(market.operator, { path });
  await button(page, 'Confirm 12 kg').click();
  await button(page, 'Record catch').click();
  await field(page, 'Time').fill('4pm');
  await button(page, 'Save catch').click();
  await expect(screen(page)).toContainText('Harvested at 4:00 pmSaturday, January 9, 2027');
});
