import {
  addToCart,
  button,
  cached,
  heading,
  screen,
  sheet,
  tab,
  toast,
  wake,
} from './support/screens';
import { expect, expectAccessible, test } from './support/test';

test.use({ serverOptions: { env: { SELLER_PHONE: '604-555-0100' } } });

test('Check 1: a new buyer sets up a Whistler restaurant, and Availability opens empty', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  const page = await openWindow();
  await page.getByLabel('E-mail').fill('  New.Chef@Example.com ');
  await expectAccessible(page);
  await button(page, 'Send code').click();

  await expect(heading(page, 'Enter your code')).toBeVisible();
  const code = /\d{8}/.exec(market.mailbox.at(-1).subject)[0];
  allowRefusal(400, '/auth/sign-in');
  await page.getByLabel('Sign-in code').fill(code === '00000000' ? '11111111' : '00000000');
  await expect(screen(page).getByRole('alert')).toContainText('code');
  await expectAccessible(page);
  await page.getByLabel('Sign-in code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);

  await page.getByLabel('Your name').fill('Sam');
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await page.getByLabel('Restaurant name').fill('海港 Phở Việt');
  await page.getByRole('radio', { name: 'Vancouver' }).click();
  await page.getByLabel('Postal code').fill('V5H 1A1');
  await page.getByLabel('Street address').fill('100 Example Street');
  await expect(screen(page)).toContainText("We don't deliver to this area yet.");
  await page.getByLabel('Postal code').fill('v8e0a1');
  await expect(screen(page)).toContainText('V8E 0A1 is in Whistler.');
  await page.getByRole('radio', { name: 'Whistler' }).click();
  await expect(screen(page).getByRole('alert')).toHaveCount(0);
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(screen(page)).toContainText('Still needed: delivery window.');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Morning' }).click();
  await button(page, 'Save').click();

  await expect(heading(page, 'No availability published for this week yet.')).toBeVisible();
  await expect(page).toHaveTitle('Availability · Tidecall');
  await expectAccessible(page);
  await tab(page, 'Settings').click();
  await expect(screen(page)).toContainText('海港 Phở Việt');
  await expect(screen(page)).toContainText('new.chef@example.com');
});

test('someone who harvests waits for an operator, and moves on without signing in again', async ({
  market,
  openByMail,
}) => {
  const email = 'deck+hand@example.com';
  const page = await openByMail(email);
  await page.getByLabel('Your name').fill('Robin');
  await page.getByRole('radio', { name: 'I harvest' }).click();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Waiting for approval')).toBeVisible();
  await expectAccessible(page);

  await market.operator.post('/harvesters', {
    publicName: 'Robin',
    vessel: 'Tern',
    licenceRef: 'K-1',
    vetted: true,
    email,
  });
  await expect(tab(page, 'Settings')).toBeVisible();
  await expect(tab(page, 'Availability')).toHaveCount(0);
});

test('sign-in gives up on a silent server after 15 seconds, and can be tried again', async ({
  page,
  lookout,
}) => {
  lookout.allowOutage();
  await page.addInitScript(() => {
    // Notes the time-out that the app asks for, and has it come round at once.
    const { set } = Object.getOwnPropertyDescriptor(XMLHttpRequest.prototype, 'timeout');
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {
      set(span) {
        set.call(this, window.name === 'hurry' && span === 15_000 ? 100 : span);
      },
    });
  });
  await page.route('**/auth/code', () => {}, { times: 1 });
  await page.goto('/');
  await page.getByLabel('E-mail').fill('chef@example.com');
  await page.evaluate(() => (window.name = 'hurry'));
  await button(page, 'Send code').click();
  await expect(toast(page)).toContainText('Tidecall is taking too long to answer. Try again.');

  await page.evaluate(() => (window.name = ''));
  await button(page, 'Try again').click();
  await expect(heading(page, 'Enter your code')).toBeVisible();
});

test('a link to an order still leads there after signing in', async ({ market, openWindow }) => {
  const order = await market.order(market.buyer, [await market.publish(), 4]);
  const page = await openWindow(undefined, { path: `/order/${order.id}` });
  await page.getByLabel('E-mail').fill(market.buyer.user.contact);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Enter your code')).toBeVisible();
  await page.keyboard.type(/\d{8}/.exec(market.mailbox.at(-1).subject)[0]);
  await expect(screen(page)).toContainText('4 kg ordered');
});

test('a 401 returns to Sign-in and wipes the cache, and the next person finds no cart', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  await market.publish();
  const page = await openWindow(market.buyer);
  await addToCart(page, 'Sablefish', '2');
  await cached(page, 'Example Kitchen');

  allowRefusal(401, /./);
  await market.buyer.send('POST', '/auth/sign-out');
  await wake(page);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Example Kitchen|tidecall.token|@example/);

  const { contact } = (await market.addBuyer()).user;
  await page.goto('about:blank');
  await page.goto(`/sign-in#contact=${contact}&code=${await market.askForCode(contact)}`);
  await tab(page, 'Cart').click();
  await expect(heading(page, 'Your cart is empty')).toBeVisible();
});

test('a session that was revoked while the app was closed is reported at start-up', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  allowRefusal(401, /./);
  await market.buyer.send('POST', '/auth/sign-out');

  const page = await openWindow(market.buyer);

  await expect(toast(page)).toContainText('Your session has ended. Sign in again.');
  await expect(heading(page, 'Sign in')).toBeVisible();
});

test('a missing token is reported, though it is found before the first render', async ({
  market,
  openWindow,
}) => {
  const page = await openWindow(market.buyer);
  await cached(page, 'Example Kitchen');

  await page.evaluate(() => localStorage.removeItem('tidecall.token'));
  await page.reload();

  await expect(toast(page)).toContainText('Your session has ended. Sign in again.');
});

test('Settings changes the name, restaurant and appearance, and signs out', async ({
  market,
  openWindow,
}) => {
  const page = await openWindow(market.buyer, { path: '/settings' });
  await button(page, /Add your name/).click();
  await sheet(page).getByRole('textbox').fill('Alex');
  await button(page, 'Save').click();
  await expect(screen(page)).toContainText('Alex');

  await button(page, /Example Kitchen/).click();
  await page.getByLabel('Restaurant name').fill('The Other Kitchen');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(button(page, /The Other Kitchen/)).toBeVisible();

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expectAccessible(page);
  await page.reload();
  await expect(screen(page)).toHaveCSS('background-color', 'rgb(4, 5, 8)');
  await expect(screen(page)).toContainText('Example Seafood Ltd.');

  await button(page, 'Sign out').click();
  await button(sheet(page), 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await market.buyer.send('GET', '/me')).statusCode).toBe(401);
});

test('an account can be deleted once no order is open', async ({
  market,
  openWindow,
  allowRefusal,
}) => {
  const order = await market.order(market.buyer, [await market.publish(), 4]);
  const page = await openWindow(market.buyer, { path: '/settings' });
  allowRefusal(409, '/me');
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Order 1001 is still open.');

  await market.buyer.post(`/orders/${order.id}/cancel`);
  await button(page, 'Delete').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await market.buyer.send('GET', '/me')).statusCode).toBe(401);
});
