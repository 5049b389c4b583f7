import type { CardCheckout } from '@tidecall/domain/schemas/invoices';
import { openInvoice } from '../support/deliveries';
import { itemsOf } from '../support/market';
import { TEST_CARDS } from '../support/processor';
import { button } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test('the card page takes only a test card, tells the server, and leads back', async ({
  market,
  page,
}) => {
  const { id } = await openInvoice(market);
  const { checkoutUrl } = await market.buyer.post<CardCheckout>(`/invoices/${id}/pay`);
  await page.goto(checkoutUrl);
  await page.getByLabel('Card number').fill('1234');
  await button(page, 'Pay $126.00').click();
  await expect(page.getByRole('alert')).toContainText('two test cards');
  await expectAccessible(page);

  const back = page.waitForRequest(`${market.url}/invoice/${id}`);
  await page.getByLabel('Card number').fill(TEST_CARDS.accepted);
  await button(page, 'Pay $126.00').click();
  await back;
  expect(await itemsOf(market.buyer, '/invoices')).toMatchObject([{ status: 'paid' }]);
});
