import { HOUR, MINUTE, SECOND } from '@tidecall/domain/calendar';
import { SPECIES } from '@tidecall/domain/species';
import { CRAB } from '../support/samples';
import {
  button,
  cached,
  card,
  heading,
  screen,
  sheet,
  speciesShown,
  wake,
} from './support/screens';
import { expect, expectAccessible, test } from './support/test';

const URCHIN = {
  species: 'Red sea urchin',
  category: 'other',
  harvestMethod: 'Dive',
  region: 'Sḵwx̱wú7mesh',
  pricePerUnit: 900,
};
const OYSTER = {
  species: 'Pacific oyster',
  category: 'shellfish',
  harvestDay: '2027-01-10',
  pricePerUnit: 1425,
};

const within = ({ clock }, span) => ({ cutoffAt: new Date(clock.now() + span).toISOString() });

test("Check 2: a published listing counts down by the server's clock, and closes in place", async ({
  market,
  page,
}) => {
  await market.publish();
  await market.publish({ ...OYSTER, ...within(market, 5 * HOUR + 42 * MINUTE + 59 * SECOND) });
  const crab = await market.publish({ ...CRAB, ...within(market, 42 * MINUTE + 59 * SECOND) });
  await page.clock.setSystemTime('2031-06-01');
  await page.addInitScript(
    (token) => localStorage.setItem('tidecall.token', token),
    market.buyer.token,
  );
  await page.goto('/');

  const timer = (species) => card(page, species).getByRole('timer');
  await expect(card(page, 'Sablefish')).toContainText(
    /Closes in 1d 14h.*Headed and gutted\sLongline · Barkley Sound\sHarvest Sat, Jan 9\$30.00 \/\skg100 kg left/,
  );
  await expect(timer('Pacific oyster')).toContainText('Closes in 5h 42m');
  await expect(timer('Pacific oyster')).toHaveCSS('background-color', 'rgb(255, 240, 204)');
  await expect(timer('Dungeness crab')).toContainText(/Closes in 42m \d+s/);
  await expect(timer('Dungeness crab')).toHaveCSS('background-color', 'rgb(198, 40, 40)');
  await expect(card(page, 'Sablefish').getByRole('link')).toHaveAccessibleName(
    /Order by Wed 11:59 pm$/,
  );
  await expectAccessible(page);

  market.clock.set(new Date(Date.parse(crab.cutoffAt) - 4 * SECOND).toISOString());
  await wake(page);
  await expect(card(page, 'Dungeness crab')).toContainText('Closed');
  expect(await button(page, 'Add Dungeness crab').count()).toBe(0);
  expect(await speciesShown(page)).toEqual(['Dungeness crab', 'Pacific oyster', 'Sablefish']);
  await wake(page);
  await expect
    .poll(() => speciesShown(page))
    .toEqual(['Pacific oyster', 'Sablefish', 'Dungeness crab']);
});

test('search, chips and the sheet narrow the list, and each filter clears in a tap', async ({
  market,
  openWindow,
}) => {
  for (const terms of [{}, OYSTER, URCHIN]) await market.publish(terms);
  await market.order(await market.addBuyer(), [await market.publish(CRAB), 100]);
  const page = await openWindow(market.buyer, { colorScheme: 'dark' });
  const shows = (...species) => expect.poll(() => speciesShown(page)).toEqual(species);
  await shows('Red sea urchin', 'Sablefish', 'Pacific oyster', 'Dungeness crab');
  await expect(card(page, 'Dungeness crab')).toContainText('Sold out');
  await expectAccessible(page);

  const search = page.getByRole('searchbox');
  await search.fill('Black Cods');
  await shows('Sablefish');
  await search.fill('uni skwx');
  await shows('Red sea urchin');
  await page.getByRole('radio', { name: 'Finfish 0' }).click();
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear filters').click();
  await page.getByRole('radio', { name: 'Shellfish 1' }).click();
  await shows('Pacific oyster');
  await page.getByRole('radio', { name: 'All 4' }).click();

  await button(page, 'Filter and sort').click();
  await page.getByRole('radio', { name: 'Price' }).click();
  for (const name of ['Longline', 'Trap', 'Open to order'])
    await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Show 2 listings').click();
  await shows('Pacific oyster', 'Sablefish');
  await button(page, 'Remove filter Open to order').click();
  await shows('Pacific oyster', 'Sablefish', 'Dungeness crab');
  await button(page, 'Clear all').click();
  await shows('Red sea urchin', 'Sablefish', 'Pacific oyster', 'Dungeness crab');
});

test('a closed week points to the next, which takes over on Monday with the favourites', async ({
  market,
  openWindow,
}) => {
  await market.publish();
  for (const terms of [{}, CRAB]) await market.publish({ ...terms, harvestDay: '2027-01-15' });
  await market.reach('2027-01-10T20:00:00Z');
  const page = await openWindow(market.buyer);
  await page.getByRole('checkbox', { name: 'Favourite Sablefish' }).click();
  await expect(page.getByRole('radio', { name: 'Next week 2 Jan 11–17' })).toBeVisible();
  await expect(
    button(page, 'Ordering has closed for all of this week. See next week'),
  ).toBeVisible();

  market.clock.set('2027-01-11T06:59:58Z');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'This week 2 Jan 11–17' })).toBeChecked();
  await button(page, 'Filter and sort').click();
  await sheet(page).getByRole('checkbox', { name: 'Favourites' }).click();
  await page.keyboard.press('Escape');
  await expect.poll(() => speciesShown(page)).toEqual(['Sablefish']);
});

test("the closed notice never shows above next week's cards", async ({ market, openWindow }) => {
  await market.publish();
  await market.publish({ ...CRAB, harvestDay: '2027-01-15' });
  await market.reach('2027-01-10T20:00:00Z');
  const page = await openWindow(market.buyer);
  await page.getByRole('radio', { name: 'Next week' }).click();
  await expect(card(page, 'Dungeness crab')).toBeVisible();
  await screen(page).evaluate((main) => {
    window.renderedTexts = [];
    const observer = new MutationObserver(() => window.renderedTexts.push(main.textContent));
    observer.observe(main, { childList: true, subtree: true, characterData: true });
  });

  await page.getByRole('radio', { name: 'This week' }).click();

  await expect(screen(page)).toContainText(/Ordering has closed.*Sablefish/);
  expect(await page.evaluate(() => window.renderedTexts)).not.toContainEqual(
    expect.stringMatching(/Ordering has closed.*Dungeness crab/s),
  );
});

test('polls are conditional and move nothing, and a visit to a listing keeps the place', async ({
  market,
  openWindow,
}) => {
  const listings = [];
  for (const { name, category } of SPECIES)
    listings.push(await market.publish({ species: name, category }));
  const page = await openWindow(market.buyer);
  await expect(card(page, 'Albacore tuna')).toBeVisible();
  expect((await speciesShown(page)).length).toBeLessThan(14);
  await page.getByRole('radio', { name: 'Finfish 17' }).click();
  await card(page, 'Albacore tuna').hover();
  await page.mouse.wheel(0, 900);
  const lingcod = card(page, 'Lingcod');
  await expect(lingcod).toBeInViewport({ ratio: 0.5 });
  await lingcod.getByRole('link').hover();
  const place = await lingcod.boundingBox();

  await lingcod.getByRole('link').click();
  await expect(screen(page)).toContainText(
    /Ophiodon elongatus.*Grey Heron Fishing.*Barkley Sound.*Longline/,
  );
  await expectAccessible(page);
  const unchanged = page.waitForResponse((answer) => answer.url().includes('week=2027-01-04'));
  await button(page, 'Back').click();
  expect((await unchanged).status()).toBe(304);
  expect(await lingcod.boundingBox()).toEqual(place);

  await lingcod.getByRole('link').click();
  await market.publish({ species: 'Arctic char' });
  await market.order(await market.addBuyer(), [
    listings.find(({ species }) => species === 'Lingcod'),
    92,
  ]);
  await page.goBack();
  await expect(lingcod).toContainText('Only 8 kg left');
  expect(await lingcod.boundingBox()).toEqual(place);
  await button(page, '1 new listing').click();
  await expect(card(page, 'Arctic char')).toBeInViewport();
});

test('pulling the list down refreshes it', async ({ market, openWindow }) => {
  await market.publish();
  const page = await openWindow(market.buyer);
  await cached(page, 'Sablefish');
  await market.publish(CRAB);

  const device = await page.context().newCDPSession(page);
  for (const [type, y] of [
    ['touchStart', 330],
    ['touchMove', 400],
    ['touchMove', 520],
    ['touchEnd'],
  ]) {
    await device.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 300, y }] : [] });
  }
  await expect.poll(() => speciesShown(page)).toEqual(['Dungeness crab', 'Sablefish']);
});

test('loading, failed and empty each show alone, and none flashes for another', async ({
  market,
  page,
  lookout,
}) => {
  lookout.allowOutage();
  await market.publish({ harvestDay: '2027-01-15' });
  await page.addInitScript((token) => {
    localStorage.setItem('tidecall.token', token);
    window.states = [];
    new MutationObserver(() => {
      const main = document.querySelector('main');
      const state = main?.querySelector('[aria-label=Loading]')
        ? 'Loading'
        : main?.querySelector('h2')?.textContent;
      if (state && state !== window.states.at(-1)) window.states.push(state);
    }).observe(document, { childList: true, subtree: true, characterData: true });
  }, market.buyer.token);
  // Held until the skeleton shows, since the request starts before the first render.
  await page.route('**/listings?*', async (route) => {
    await page.waitForFunction(() => window.states.includes('Loading'));
    await route.abort();
  });
  await page.goto('/');
  await expect(heading(page, "We couldn't load the week's list")).toBeVisible();
  await expectAccessible(page);

  // Pressed from within the page, since the app also retries by itself and may get there first.
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Retry').evaluateAll((found) => found[0]?.click());
  await expect(screen(page)).toContainText('Next week is already open for orders.');
  await button(page, 'See next week').click();
  await expect(card(page, 'Sablefish')).toBeVisible();
  expect(await page.evaluate(() => window.states)).toEqual([
    'Loading',
    "We couldn't load the week's list",
    'No availability published for this week yet.',
  ]);
});

test('Tab meets the cards in the order shown, after scrolling and filtering too', async ({
  market,
  openWindow,
}) => {
  for (const { name, category } of SPECIES) await market.publish({ species: name, category });
  const page = await openWindow(market.buyer);
  const inDocument = () =>
    page
      .getByTestId('listing-card')
      .evaluateAll((cards) => cards.map((each) => each.firstChild.ariaLabel.split('.')[0]));

  await card(page, 'Albacore tuna').hover();
  await page.mouse.wheel(0, 1200);
  await expect(card(page, 'Albacore tuna')).toBeHidden();
  await expect(async () => expect(await inDocument()).toEqual(await speciesShown(page))).toPass();
  await page.getByRole('searchbox').fill('salmon');
  await expect(card(page, 'Chinook salmon')).toBeVisible();
  await expect(async () => expect(await inDocument()).toEqual(await speciesShown(page))).toPass();
});

test('a search that finds nothing this week leads to what next week has', async ({
  market,
  openWindow,
}) => {
  await market.publish();
  await market.publish({ species: 'Lingcod', harvestDay: '2027-01-14' });
  const page = await openWindow(market.buyer);
  await page.getByRole('searchbox').fill('ling');
  await button(page, 'See 1 next week').click();
  await expect.poll(() => speciesShown(page)).toEqual(['Lingcod']);
});

test("the browser's Back leaves no sheet behind", async ({ market, openWindow }) => {
  await market.publish();
  const page = await openWindow(market.buyer, { path: '/cart' });
  await button(page, "See what's available").click();
  await button(page, 'Add Sablefish').click();
  await expect(sheet(page)).toBeVisible();
  await page.goBack();
  await expect(sheet(page)).toBeHidden();
});
