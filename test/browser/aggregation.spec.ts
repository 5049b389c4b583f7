import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import { HARVESTER } from '../support/samples';
import { DESKTOP, field, tabTo } from './support/desk';
import { button, heading, screen, sheet, tab, wake } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test('a request that reached no one comes first, and is put right by mending the harvester and sending again', async ({
  market,
  openWindow,
}) => {
  const details = { ...HARVESTER, publicName: 'Far Cove', phone: '604 555 0188' };
  const { id: harvesterId } = await market.operator.post<Harvester>('/harvesters', details);
  const listing = await market.publish({ harvesterId });
  await market.publish({ species: 'Lingcod' });
  await market.order(market.buyer, [listing, 6]);
  await market.order(await market.addBuyer({ name: 'Second Kitchen' }), [listing, 5]);

  const page = await openWindow(market.operator, { path: '/aggregation' });
  await button(page, /Next cutoff in 1d 14h, for 2 listings/).click();
  await expect(sheet(page)).toContainText(/1 request will go out.*11 of 100 kg ordered/);
  await page.keyboard.press('Escape');

  await market.cutOff(listing);
  await wake(page);
  await expect(tab(page, 'Aggregation, 1')).toBeVisible();
  await expect(page.getByTestId('need')).toContainText('This harvester has no e-mail address');
  await expect(button(page, /Lingcod/)).toContainText('No orders');
  await expectAccessible(page);

  await button(page, 'Edit harvester').click();
  await field(page, 'E-mail (optional)').fill('far.cove@example.com');
  await page.keyboard.press('Enter');
  await button(page, 'Send again').click();
  await expect(heading(page, 'Needs you')).toBeHidden();
  await expect(tab(page, 'Aggregation')).toHaveAccessibleName('Aggregation');
  await market.sweep();
  expect(market.mail.to('far.cove@example.com')).toMatchObject([
    { subject: 'Harvest request: 11 kg of Sablefish for Sat, Jan 9' },
  ]);

  await button(page, /Sablefish.*Waiting/).click();
  await expect(screen(page)).toContainText(/Example Kitchen.*6 kg.*Second Kitchen.*5 kg/);
  await expect(button(page, 'Call 604-555-0188')).toBeVisible();
  await expectAccessible(page);
});

test('the operator answers for a harvester who never did, and then records their catch', async ({
  market,
  openWindow,
}) => {
  const listing = await market.publish();
  const order = await market.order(market.buyer, [listing, 12]);
  await market.publish({ species: 'Lingcod', harvestDay: '2027-01-16' });
  await market.cutOff(listing);
  await market.reach('2027-01-10T15:00:00.000Z');

  const page = await openWindow(market.operator, { ...DESKTOP, path: '/aggregation' });
  const need = page.getByTestId('need');
  await expect(need).toContainText('did not answer by the end of the harvest day');
  await expect(button(page, /Lingcod.*0 of 100 kg ordered/)).toBeVisible();
  await expectAccessible(page);
  await tabTo(button(page, 'Answer for them'));
  await sheet(page).getByRole('textbox').fill('8');
  await page.keyboard.press('Enter');

  await expect(need).toContainText(/8 of 12 kg.*no catch is recorded/);
  await tabTo(button(page, 'Record catch'));
  await field(page, 'Time').fill('4pm');
  await button(page, 'Save catch').click();
  await expect(heading(page, 'Catch')).toBeVisible();
  await tab(page, 'Aggregation').click();
  await expect(page.getByTestId('cutoff-slab')).toContainText('8 of 12 kg · 1 order');
  await expect(need).toHaveCount(0);
  expect((await market.orderNow(order)).lines).toMatchObject([
    { confirmedQty: 8, lotCode: 'LT-2701-0001' },
  ]);
});
