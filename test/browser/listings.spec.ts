import type { Page } from '@playwright/test';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { inboxOf, itemsOf } from '../support/market';
import { OPERATOR_EMAIL } from '../support/parts';
import { startServer } from '../support/server';
import { DESKTOP, field, fillIn, listingRow, tabTo } from './support/desk';
import {
  button,
  cached,
  card,
  heading,
  loseNextAnswer,
  screen,
  sheet,
  toast,
  wake,
} from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test('Check 2: on its first day a market adds a harvester, vets them and publishes, and a buyer sees the countdown', async ({
  openWindow,
}) => {
  const empty = await startServer({ parts: { webRoot: process.env.TEST_WEB_ROOT } });
  empty.clock.set('2027-01-05T16:30:00.000Z');
  const url = await empty.app.listen({ host: '127.0.0.1', port: 0 });
  const signIn = async (contact: string): Promise<Page> =>
    openWindow(undefined, {
      path: `${url}/sign-in#contact=${contact}&code=${await empty.askForCode(contact)}`,
    });

  const page = await signIn(OPERATOR_EMAIL);
  await expect(heading(page, 'Open your market')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add a harvester').click();
  await fillIn(page, {
    'Public name': 'Tern Fishing',
    'Vessel or site': 'Tern',
    'Licence number': 'K-1',
  });
  await button(page, 'Add harvester').dblclick();
  await button(page, 'Vet them').click();
  await page.getByRole('switch', { name: 'Vetted' }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Publish a listing').click();
  await button(page, 'Harvester, not chosen').click();
  await button(page, /Tern Fishing/).click();
  await button(page, 'Species, not chosen').click();
  await button(page, /^Spot prawn/).click();
  await expect(page.getByRole('radio', { name: 'Crustacean' })).toBeChecked();
  await fillIn(page, {
    Form: 'Live',
    Method: 'Trap',
    Region: 'Howe Sound',
    'Price per kg': '$30',
    'Estimate (kg)': '60',
    'Harvest day': 'sat',
  });
  await expect(card(page, 'Spot prawn')).toContainText(/Closes in 1d 14h.*\$30\.00.*60 kg left/s);
  const previewed = await card(page, 'Spot prawn').textContent();
  await expectAccessible(page);
  await button(page, 'Publish').dblclick();
  await expect(page.getByTestId('listing-row')).toHaveText([/Published.*0 of 60 kg ordered/]);

  const chef = await signIn('chef@example.com');
  await field(chef, 'Your name').fill('Sam');
  await button(chef, 'Continue').click();
  await fillIn(chef, {
    'Restaurant name': 'Sam’s',
    'Street address': '1 Main St',
    'Postal code': 'V8E 0A1',
  });
  for (const name of ['Whistler', 'Morning']) await chef.getByRole('radio', { name }).click();
  await button(chef, 'Save').click();
  await expect(card(chef, 'Spot prawn')).toHaveText(previewed);
});

test('the form works from the keyboard, reads figures as people type them, and keeps the rest through a slip', async ({
  market,
  openWindow,
}) => {
  const page = await openWindow(market.operator, DESKTOP);
  const type = async (name: string, text: string) => {
    await tabTo(field(page, name), 'ControlOrMeta+A');
    await page.keyboard.type(text);
  };
  const alerts = screen(page).getByRole('alert');

  await tabTo(button(page, 'New listing'));
  await tabTo(button(page, 'Harvester, not chosen'));
  await page.keyboard.type('grey\n');
  await expect(button(page, 'Harvester, Grey Heron Fishing')).toBeFocused();
  await tabTo(button(page, 'Species, not chosen'));
  await page.keyboard.type('Gooseneck barnacle\n');
  await type('Form', 'Live');
  await type('Method', 'Picked');
  await type('Region', 'Tofino');
  await tabTo(page.getByRole('radio', { name: 'Crustacean' }), 'Space');
  await type('Price per kg', '1,200');
  await type('Estimate (kg)', '40 lb');
  await type('Order step (kg)', ',5');
  await type('Harvest day', '14 jan');
  await expect(alerts).toHaveText([/1,200 could mean 1200 or 1\.2/, /sold by the kg/]);
  await expect(field(page, 'Cutoff date')).toHaveValue('Mon, Jan 11');
  await type('Cutoff time', '5pm');
  await tabTo(button(page, 'Publish'));
  await expect(field(page, 'Price per kg')).toBeFocused();
  await expectAccessible(page);

  await type('Price per kg', '1,200.50');
  await type('Estimate (kg)', ' 40 kg ');
  await type('Harvest day', 'jan 15');
  await expect(alerts).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await tabTo(button(page, 'Publish'));
  await expect(listingRow(page, 'Gooseneck')).toBeVisible();
  await expectAccessible(page);
  const [listing] = await itemsOf<Listing>(market.operator, '/listings?week=2027-01-11');
  expect(listing).toMatchObject({
    species: 'Gooseneck barnacle',
    category: 'crustacean',
    region: 'Tofino',
    pricePerUnit: 120_050,
    estQty: 40,
    increment: 0.5,
    harvestDay: '2027-01-15',
    cutoffAt: '2027-01-12T00:00:00.000Z',
  });

  await tabTo(listingRow(page, 'Gooseneck'));
  await tabTo(button(page, 'Edit'));
  await type('Estimate (kg)', '4');
  await market.order(market.buyer, [listing, 6]);
  await market.operator.patch(`/listings/${listing.id}`, { region: 'Ucluelet' });
  await wake(page);
  await expect(screen(page)).toContainText(
    'This listing has orders, so its species cannot change.',
  );
  await expect(field(page, 'Region')).toHaveValue('Ucluelet');
  await button(page, 'Save changes').click();
  await expect(alerts.first()).toHaveText('The estimate cannot go below the 6 kg ordered.');
  await type('Estimate (kg)', '12');
  await button(page, 'Save changes').click();
  await expect(screen(page)).toContainText(/6 of 12 kg ordered.*Example Kitchen/);
});

test('a week is copied once however often it is tapped, and publishing names the draft that cannot go', async ({
  market,
  openWindow,
}) => {
  const other = await market.addHarvester({ publicName: 'Tern Fishing' });
  await market.publish();
  await market.publish({ species: 'Lingcod', harvesterId: other.id, status: 'draft' });
  const withdrawn = await market.publish({ species: 'Geoduck' });
  await market.operator.post(`/listings/${withdrawn.id}/withdraw`);
  await market.operator.patch(`/harvesters/${other.id}`, { vetted: false });

  const page = await openWindow(market.operator);
  const rows = page.getByTestId('listing-row');
  await page.getByRole('radio', { name: 'Withdrawn 1' }).click();
  await expect(rows).toHaveText([/Geoduck/]);
  await page.getByRole('searchbox').fill('black cod');
  await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
  await button(page, 'Show all').click();
  await expect(rows).toHaveCount(3);

  await button(page, 'Next week').click();
  await button(page, 'Copy last week').click();
  await expect(toast(page)).toContainText('2 drafts made from Jan 4–10.');
  await button(page, 'Copy last week').click();
  await expect(toast(page)).toContainText('All of Jan 4–10 is here already.');
  await expectAccessible(page);
  await button(page, 'Publish 2 drafts').click();
  await button(sheet(page), 'Publish').click();
  await expect(sheet(page)).toContainText(
    /1 draft not published.*Lingcod.*Only a vetted harvester/,
  );
  await page.keyboard.press('Escape');

  await listingRow(page, 'Lingcod').click();
  await expect(button(page, 'Publish')).toBeDisabled();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(rows).toHaveText([/Sablefish.*Published/]);
  expect(await itemsOf(market.buyer, '/listings?week=2027-01-11')).toMatchObject([
    { species: 'Sablefish', harvestDay: '2027-01-16' },
  ]);

  await page.reload();
  await button(page, /Jan 11–17/).click();
  await field(page, 'Any day of that week').fill('march 3');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'No listings for Mar 1–7')).toBeVisible();
});

test('a listing is postponed, closed early and withdrawn, each time saying first who is told', async ({
  market,
  openWindow,
  lookout,
}) => {
  const [sablefish, lingcod] = [
    await market.publish(),
    await market.publish({ species: 'Lingcod' }),
  ];
  await market.order(market.buyer, [sablefish, 6], [lingcod, 2]);
  const page = await openWindow(market.operator);
  await listingRow(page, 'Sablefish').click();
  await expect(button(page, /Example Kitchen/)).toContainText('Order 1001 · $180.006 kg');
  await expectAccessible(page);

  await button(page, 'Postpone for weather').click();
  await expect(sheet(page)).toContainText('1 restaurant and Grey Heron Fishing will be told.');
  await field(page, 'New harvest day').fill('friday');
  await button(page, 'Postpone').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Choose Sun, Jan 10 or a later day.');
  await field(page, 'New harvest day').fill('monday');
  await expect(sheet(page)).toContainText(/Delivery moves to Tue, Jan 12\..*1 order will be split/);
  await button(page, 'Postpone').click();
  await expect(screen(page)).toContainText(/HarvestMon, Jan 11.*Order 1002/);
  expect((await inboxOf(market.buyer))[0].title).toContain('postponed to Tue, Jan 12');

  await button(page, 'Close early').click();
  await expect(sheet(page)).toContainText('Grey Heron Fishing will be asked for the 6 kg ordered');
  await button(page, 'Close now').click();
  await expect(button(page, /Harvest request for 6 kg/)).toContainText('Waiting');
  await button(page, 'Edit').click();
  await field(page, 'Notes for chefs (optional)').fill('Gale warning.');
  await button(page, 'Save changes').click();

  await button(page, 'Withdraw').click();
  await button(sheet(page), 'Withdraw').click();
  await expect(button(page, /Example Kitchen/)).toContainText('0 of 6 kg');
  expect(await market.listingNow(sablefish)).toMatchObject({
    status: 'withdrawn',
    notes: 'Gale warning.',
  });
  await button(page, 'List it again').click();
  await button(page, 'Save draft').click();
  await expect(page.getByRole('radio', { name: 'Draft 1' })).toBeVisible();

  await button(page, 'Previous week').click();
  await cached(page, lingcod.id);
  lookout.allowOutage();
  await page.route('**/api/**', (route) => route.abort());
  await listingRow(page, 'Lingcod').click();
  await expect(screen(page)).toContainText(/Offline, last updated.*2 of 100 kg ordered/);
});

test('a form whose answer is lost adds one record, with what was typed last', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  const { id } = await market.publish();
  const page = await openWindow(market.operator, { path: `/listings/${id}/again` });
  await expect(field(page, 'Harvest day')).toHaveValue('Sat, Jan 16');
  await loseNextAnswer(page, '/listings');
  await button(page, 'Publish').click();
  await expect(toast(page)).toContainText("We can't reach Tidecall.");
  await field(page, 'Price per kg').fill('32');
  await button(page, 'Publish').click();
  await expect(page.getByTestId('listing-row')).toHaveText([/\$32\.00/]);

  await page.goto('/harvesters/new');
  await fillIn(page, { 'Public name': 'Tern', 'Vessel or site': 'Tern', 'Licence number': 'K-1' });
  await loseNextAnswer(page, '/harvesters');
  await button(page, 'Add harvester').click();
  await expect(toast(page)).toContainText("We can't reach Tidecall.");
  await button(page, 'Add harvester').click();
  await expect(toast(page)).toContainText('Tern is added.');
  expect(await itemsOf(market.operator, '/harvesters')).toHaveLength(2);
});

test('a bad date is brought into view, and a reload asks before it loses the form', async ({
  market,
  openWindow,
}) => {
  const { id } = await market.publish();
  const page = await openWindow(market.operator, { path: `/listings/${id}/edit` });
  await fillIn(page, { 'Harvest day': 'someday', Form: 'Whole' });
  await button(page, 'Save changes').click();
  await expect(field(page, 'Harvest day')).toBeFocused();

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(field(page, 'Form')).toHaveValue('Whole');
});

test("clearing a harvester's address warns first, and no sheet then promises to tell them", async ({
  market,
  openWindow,
}) => {
  const { id, harvesterId, harvesterName } = await market.publish();
  const page = await openWindow(market.operator, { path: `/harvesters/${harvesterId}` });
  await expect(field(page, 'E-mail (optional)')).not.toBeEmpty();
  await expect(screen(page)).not.toContainText('takes the harvester role');
  await field(page, 'E-mail (optional)').clear();
  await expect(screen(page)).toContainText('Saving this takes the harvester role from');
  await button(page, 'Save changes').click();
  await expect(field(page, 'E-mail (optional)')).toBeHidden();

  await page.goto(`/listings/${id}`);
  await button(page, /^Withdraw/).click();
  await expect(sheet(page)).toContainText(
    `We cannot reach ${harvesterName}, so tell them yourself.`,
  );
});
