import type { Page } from '@playwright/test';
import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import { inboxOf, itemsOf, type Market } from '../support/market';
import { HARVESTER } from '../support/samples';
import { DESKTOP, fillIn, tabTo } from './support/desk';
import { button, cached, heading, screen, sheet, tab, toast } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

const person = (page: Page, name: string) =>
  page.getByTestId('person-slab').filter({ hasText: name });

async function ask(market: Market, displayName: string, role: string) {
  const asker = await market.signIn(`${displayName}@example.com`);
  await asker.post('/auth/role-request', { role, displayName });
  return asker;
}

test('those granted the harvester role move to their new home, and one declined is told and chooses again', async ({
  market,
  openWindow,
}) => {
  await market.operator.post('/harvesters', { ...HARVESTER, publicName: 'Far Cove' });
  const robin = await ask(market, 'Robin', 'harvester');
  const wren = await ask(market, 'Wren', 'harvester');
  const granted = await openWindow(robin);
  const declined = await openWindow(await ask(market, 'Jay', 'operator'));

  const page = await openWindow(market.operator);
  await tab(page, 'More, 3').click();
  await expectAccessible(page);
  await button(page, /^People.*3 requests waiting/).click();
  await button(person(page, 'Robin'), 'Grant').click();
  await button(page, 'Continue').click();
  await fillIn(page, { 'Vessel or site': 'Tern', 'Licence number': 'K-1' });
  await button(page, 'Add and grant role').click();
  await expect(person(page, 'Robin')).toHaveCount(0);
  await expectAccessible(page);

  await button(person(page, 'Wren'), 'Grant').click();
  await page.getByRole('radio', { name: 'Far Cove' }).click();
  await button(page, 'Grant role').click();
  await expect(person(page, 'Wren')).toHaveCount(0);
  await button(person(page, 'Jay'), 'Decline').click();
  await button(sheet(page), 'Decline').click();
  await expect(heading(page, 'No requests')).toBeVisible();
  expect(await itemsOf<Harvester>(market.operator, '/harvesters')).toMatchObject([
    { publicName: 'Far Cove', userId: wren.user.id },
    { publicName: 'Grey Heron Fishing' },
    { publicName: 'Robin', vessel: 'Tern', userId: robin.user.id },
  ]);

  await expect(heading(granted, 'Harvest requests')).toBeVisible();
  await expect(screen(declined)).toContainText('has declined your request to join the staff');
  await expectAccessible(declined);
  await button(declined, 'Choose again').click();
  await button(declined, 'Continue').click();
  await expect(heading(declined, 'Restaurant setup')).toBeVisible();
});

test('the last operator stays until another is appointed, and then leaves with nothing of the desk', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  const colleague = await openWindow(await ask(market, 'Jay', 'operator'));
  const page = await openWindow(market.operator, DESKTOP);
  await cached(page, HARVESTER.licenceRef);
  await tabTo(tab(page, 'More'));
  await tabTo(button(page, /^People/));
  const stepDown = async () => {
    await tabTo(page.getByRole('radio', { name: 'Operators' }));
    await tabTo(button(person(page, '(you)'), /^Remove role/));
    await tabTo(button(sheet(page), 'Remove role'));
  };

  allowRefusal(409, /\/role$/);
  await stepDown();
  await expect(sheet(page).getByRole('alert')).toContainText(
    'The last operator cannot be removed.',
  );
  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: 'Requests 1' }).click();
  await button(page, 'Grant').click();
  await button(page, 'Grant role').click();
  await expect(heading(colleague, 'Listings')).toBeVisible();

  await stepDown();
  await expect(heading(page, 'Welcome aboard')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(HARVESTER.licenceRef);
});

test('unvetting says first what it withdraws, and the buyer sees it and is told', async ({
  market,
  openWindow,
  openWithPush,
}) => {
  await market.addHarvester({ publicName: 'Tern Fishing', vessel: 'Tern' });
  await market.publish({ species: 'Lingcod' });
  const order = await market.order(market.buyer, [await market.publish(), 6]);
  const chef = await openWithPush(market.buyer, { path: `/order/${order.id}` });

  const page = await openWindow(market.operator, { ...DESKTOP, path: '/harvesters' });
  await expect(button(page, /Vetted/)).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('searchbox').fill('heron');
  await tabTo(button(page, /Vetted/));
  await tabTo(page.getByRole('switch'), 'Space');
  await expect(sheet(page)).toContainText(
    '2 listings will be withdrawn for good. 1 restaurant will be told.',
  );
  await tabTo(button(page, 'Unvet'));
  await expect(page.getByRole('switch')).not.toBeChecked();

  await expect(toast(chef)).toContainText(`Sablefish withdrawn from order ${order.number}`);
  await expect(screen(chef)).toContainText('This item was withdrawn from the market.');
  await button(chef, 'Back').click();
  await expect(heading(chef, 'No availability published for this week yet.')).toBeVisible();
});

test("a new restaurant's notice leads to its contacts, where it is paused and its order cancelled", async ({
  market,
  openWindow,
}) => {
  await market.order(market.buyer, [await market.publish(), 6]);
  const page = await openWindow(market.operator);
  await button(page, /^Inbox/).click();
  await button(page, /New restaurant: Example Kitchen/).click();
  await expect(button(page, /accounts@example\.com/)).toBeVisible();

  await expect(page.getByTestId('order-slab')).toContainText('Placed');
  await page.getByRole('switch', { name: 'Can order' }).click();
  await button(page, 'Pause').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expectAccessible(page);
  await page.getByTestId('order-slab').click();
  await button(page, 'Cancel order').click();
  await button(sheet(page), 'Cancel order').click();
  await expect(toast(page)).toContainText('Order cancelled.');
  await button(page, 'Back').click();
  await expect(page.getByTestId('order-slab')).toContainText('Cancelled');
  expect((await inboxOf(market.buyer)).slice(0, 2)).toMatchObject([
    { title: expect.stringContaining('cancelled') },
    { title: 'Ordering is paused' },
  ]);
});
