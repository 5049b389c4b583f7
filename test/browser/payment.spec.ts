import type { Page } from '@playwright/test';
import { openInvoice } from '../support/deliveries';
import { readPdf } from '../support/pdf';
import { NO_PROCESSOR, TEST_CARDS } from '../support/processor';
import { button, cached, downloadPdf, heading, screen, toast } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

async function payWith(page: Page, card: string): Promise<void> {
  await button(page, 'Pay by card').click();
  await page.getByLabel('Card number').fill(card);
  await button(page, 'Pay $126.00').click();
}

test('Check 10: a declined card leaves the invoice open with the reason, and a good one pays it', async ({
  market,
  openWindow,
}) => {
  const { id } = await openInvoice(market);
  const page = await openWindow(market.buyer, { path: `/invoice/${id}` });
  await payWith(page, TEST_CARDS.declined);
  await expect(screen(page)).toContainText('Insufficient funds. Nothing was charged.');
  await expect(screen(page)).toContainText('INV-2027-0001Open');
  await expectAccessible(page);

  await payWith(page, TEST_CARDS.accepted);
  await expect(screen(page)).toContainText('Paid in full on January 5, 2027.');
  await expect(button(page, 'Pay by card')).toBeHidden();
  await expectAccessible(page);

  const pdf = await downloadPdf(page);
  expect(pdf.name).toBe('INV-2027-0001-receipt.pdf');
  expect((await readPdf(pdf.content)).text).toContain('PAID IN FULL $126.00');

  await page.reload();
  await button(page, 'Back').click();
  await expect(page.getByTestId('balance')).toContainText('Owed in all$0.00');
});

test('a buyer who leaves the card page can back out or resume, and only the bank makes it paid', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  const { id } = await openInvoice(market);
  const page = await openWindow(market.buyer, { path: `/invoice/${id}` });
  await button(page, 'Pay by card').click();
  await page.getByLabel('Card number').waitFor();
  await page.goBack();
  await expect(heading(page, 'Waiting for the payment')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Cancel payment').click();
  await expect(toast(page)).toContainText('Payment cancelled.');

  allowRefusal(503, `/invoices/${id}/pay`);
  market.processor.fault = 'down';
  await button(page, 'Pay by card').click();
  await expect(screen(page)).toContainText("We can't reach the card processor.");
  market.processor.fault = null;
  await button(page, 'Resume payment').click();
  await page.getByRole('link', { name: 'Back to the invoice' }).click();
  await expect(heading(page, 'Waiting for the payment')).toBeVisible();

  market.processor.webhookUrl = null;
  await market.enterCard(TEST_CARDS.accepted);
  await expect(heading(page, 'Receipt')).toBeVisible();
  expect(market.processor.payments.map(({ status }) => status)).toEqual(['cancelled', 'succeeded']);
});

test('offline, an invoice only ever seen in the list can be read but not paid', async ({
  market,
  openWindow,
  lookout,
}) => {
  lookout.allowOutage();
  await openInvoice(market);
  const page = await openWindow(market.buyer, { path: '/invoices' });
  await cached(page, 'INV-2027-0001');
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await page.getByTestId('invoice-slab').click();
  await expect(screen(page)).toContainText('4 kg × $30.00');
  await expect(screen(page)).toContainText('Offline, last updated at');
  await expect(button(page, 'Pay by card')).toBeDisabled();
});

test.describe(() => {
  test.use({ serverOptions: { env: NO_PROCESSOR } });

  test('without a processor, an invoice says whom to pay and offers no card', async ({
    market,
    openWindow,
  }) => {
    const { id } = await openInvoice(market);
    const page = await openWindow(market.buyer, { path: `/invoice/${id}` });
    await expect(screen(page)).toContainText('Pay Example Seafood Ltd. directly');
    await expect(button(page, 'Pay by card')).toBeHidden();
  });
});
