import type { Page } from '@playwright/test';
import { openInvoice } from '../support/deliveries';
import { TEST_CARDS } from '../support/processor';
import { button, heading, screen, sheet } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

async function giveReason(page: Page, action: string, reason: string): Promise<void> {
  await sheet(page).getByLabel('Reason').fill(reason);
  await button(sheet(page), action).click();
}

test('an operator finds invoices by state and restaurant, with what is owed and overdue', async ({
  market,
  openWindow,
  lookout,
}) => {
  await openInvoice(market);
  market.clock.set('2027-01-06T16:00:00Z');
  await openInvoice(market, [{ qty: 2 }], await market.addBuyer({ name: 'Café Été' }));
  market.clock.set('2027-01-20T16:00:00Z');
  const page = await openWindow(market.operator, { path: '/invoices' });
  const [balance, slabs] = [page.getByTestId('balance'), page.getByTestId('invoice-slab')];
  await expect(balance).toHaveText('Owed in all$189.002 invoicesOverdue$126.001 invoice');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(slabs).toHaveText([/INV-2027-0001Overdue.*1 day late/]);
  await expectAccessible(page);

  await button(page, 'Showing All restaurants').click();
  await page.getByRole('searchbox').fill('cafe');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Nothing is overdue')).toBeVisible();
  await button(page, 'Show all').click();
  await expect(slabs).toHaveText([/INV-2027-0002OpenCafé Été.*today/]);
  await expect(balance).toContainText('Owed in all$63.00');
  await button(page, 'Showing Café Été').click();
  await button(page, 'All restaurants').click();
  await expect(slabs).toHaveCount(2);

  lookout.allowOutage();
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Paid' }).click();
  await expect(heading(page, 'No receipts yet')).toBeVisible();
  await page.getByRole('radio', { name: 'Open' }).click();
  await expect(slabs).toHaveCount(2);
  await expect(screen(page)).toContainText('Offline, last updated at');
});

test('a cheque is recorded and reversed, and a voided delivery is entered again under a new number', async ({
  market,
  openWindow,
}) => {
  const { id } = await openInvoice(market);
  const page = await openWindow(market.operator, { path: `/invoice/${id}` });
  await button(page, 'Record payment').click();
  await page.getByLabel('Reference').fill('0042');
  await button(sheet(page), 'Record payment').click();
  await expect(sheet(page)).toContainText('Choose cheque or e-transfer.');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Cheque' }).click();
  await button(sheet(page), 'Record payment').click();
  await expect(screen(page)).toContainText('Cheque reference0042');
  await expect(button(page, 'Void invoice')).toBeHidden();

  await button(page, 'Reverse payment').click();
  await giveReason(page, 'Reverse payment', 'Bounced');
  await expect(screen(page)).toContainText(
    'Payment reversed on Tue, Jan 5Cheque 0042 of Tue, Jan 5: Bounced.',
  );
  await expect(heading(page, 'Open again')).toBeVisible();
  await button(page, 'Void invoice').click();
  await giveReason(page, 'Void invoice', ' ');
  await expect(sheet(page)).toContainText('Give the reason.');
  await giveReason(page, 'Void invoice', 'Wrong tote');
  await expect(screen(page)).toContainText('Reason: Wrong tote.');

  await button(page, 'Enter the delivery again').click();
  await page.getByLabel('Quantity of Sablefish').fill('3');
  await button(page, 'Complete delivery').click();
  await button(page, 'Yes, complete').click();
  await expect(screen(page)).toContainText('INV-2027-0002 · $94.50');
  await page.goBack();
  await button(page, /^Replaced by/).click();
  await expect(heading(page, 'INV-2027-0002')).toBeVisible();
});

test('a charge of the wrong amount holds the invoice until an operator settles it', async ({
  market,
  openWindow,
}) => {
  const { id } = await openInvoice(market);
  await market.buyer.post(`/invoices/${id}/pay`);
  market.lastPayment().amount = 12500;
  await market.enterCard(TEST_CARDS.accepted);
  const page = await openWindow(market.operator, { path: `/invoice/${id}` });
  await expect(screen(page)).toContainText('A card was charged $125.00 CAD');
  await expect(button(page, 'Record payment')).toBeHidden();
  await button(page, 'Settle charge').click();
  await page.getByRole('radio', { name: 'Paid' }).click();
  await giveReason(page, 'Settle charge', 'Dollar waived');
  await expect(heading(page, 'Receipt')).toBeVisible();
  await expect(screen(page)).toContainText('Dollar waived');
});
