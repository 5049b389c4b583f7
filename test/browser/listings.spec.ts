import type { Page } from '@playwright/test';
import { inboxOf, itemsOf } from '../support/market';
import { OPERATOR_EMAIL } from '../support/parts';
import { startServer } from '../support/server';
import { field, fillIn, listingRow } from './support/desk';
import { button, cached, card, heading, screen, sheet, toast } from './support/screens';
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
