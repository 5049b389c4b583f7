import { button, heading, sheet, tab, toast } from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test('mail that cannot be sent shows to the operator, who sends one letter and discards another', async ({
  market,
  openWindow,
}) => {
  const { contact } = market.buyer.user;
  const listing = await market.publish();
  market.mail.refuses = ({ to }) => to === contact;
  await market.order(market.buyer, [listing, 1]);
  await market.order(market.buyer, [listing, 2]);
  await market.sweep();

  const page = await openWindow(market.operator);
  const letter = (subject: string) => page.getByTestId('letter-slab').filter({ hasText: subject });
  await tab(page, 'More, 2').click();
  await button(page, /^Unsent mail.*2 messages waiting/).click();
  await expect(letter('Order 1001 placed')).toContainText('The message was refused.');
  await expectAccessible(page);
  await button(letter('1001'), 'Try now').click();
  await expect(toast(page)).toContainText('It still could not be sent.');

  market.mail.refuses = () => false;
  await button(letter('1001'), 'Try now').click();
  await expect(letter('1001')).toHaveCount(0);
  await button(letter('1002'), 'Discard').click();
  await button(sheet(page), 'Discard').click();
  await expect(heading(page, 'All mail has gone')).toBeVisible();
  expect(
    market.mail.to(contact).filter(({ subject }) => subject.startsWith('Order')),
  ).toMatchObject([{ subject: 'Order 1001 placed' }]);
});
