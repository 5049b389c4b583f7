import type { Listing } from '@tidecall/domain/schemas/listings';
import { itemsOf } from '../support/market';
import { DESKTOP, field, fillIn, listingRow, tabTo } from './support/desk';
import { button, loseNextAnswer, screen, sheet, toast, wake } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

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
