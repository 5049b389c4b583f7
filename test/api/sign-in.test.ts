import { DAY, HOUR, MINUTE, SECOND } from '@tidecall/domain/calendar';
import { expect, test } from 'vitest';
import { expectRefused } from '../support/refused';
import { startServer } from '../support/server';

const contact = 'chef@example.com';
const otherThan = (code: string) => (code === '11111111' ? '22222222' : '11111111');

async function start(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  const enter = (code: string) => server.anyone.post('/auth/sign-in', { contact, code });
  return { ...server, enter };
}

test('a first sign-in makes a buyer, and an address ignores case and outer spaces', async () => {
  const { signIn } = await start();
  const { user } = await signIn(' Chef@Example.COM ');
  expect(user).toMatchObject({ role: 'buyer', contact, displayName: null, restaurantId: null });
  expect((await signIn(contact)).user.id).toBe(user.id);
});

test("the code's mail holds a link that fills it in", async () => {
  const { askForCode, mail } = await start({ env: { PUBLIC_URL: 'https://market.example.com/' } });
  const code = await askForCode('chef+fish@example.com');
  expect(mail.sent[0]?.text).toContain(
    `https://market.example.com/sign-in#contact=chef%2Bfish%40example.com&code=${code}`,
  );
});

test('a code works once, even when sent twice at the same moment', async () => {
  const { askForCode, enter } = await start();
  const code = await askForCode(contact);
  const tries = await Promise.allSettled([enter(code), enter(code)]);
  expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code lasts ten minutes', async () => {
  const { askForCode, enter, clock } = await start();
  const inTime = await askForCode(contact);
  clock.advance(10 * MINUTE - 1);
  await enter(inTime);

  const late = await askForCode(contact);
  clock.advance(10 * MINUTE);
  await expectRefused(enter(late), 400, /no longer works/);
});

test('a code allows five tries', async () => {
  const { askForCode, enter } = await start();
  const first = await askForCode(contact);
  for (let slip = 0; slip < 4; slip++) await expectRefused(enter(otherThan(first)), 400);
  await enter(first);

  const second = await askForCode(contact);
  for (let slip = 0; slip < 5; slip++) await expectRefused(enter(otherThan(second)), 400);
  await expectRefused(enter(second), 400);
});

test('a new code waits 60 seconds, and cancels the old one', async () => {
  const { askForCode, enter, clock } = await start();
  const old = await askForCode(contact);
  clock.advance(59 * SECOND);
  await expectRefused(askForCode(contact), 429, /in 1 second\./);
  clock.advance(SECOND);
  const fresh = await askForCode(contact);
  await expectRefused(enter(old), 400);
  await enter(fresh);
  await expectRefused(enter(old), 400);
});

test('a contact gets at most five unused codes an hour, and any number that are used', async () => {
  const { askForCode, signIn, clock } = await start();
  for (let used = 0; used < 6; used++) await signIn(contact);
  for (let unused = 0; unused < 5; unused++) {
    await askForCode(contact);
    clock.advance(MINUTE);
  }
  await expectRefused(askForCode(contact), 429, /55 minutes/);
  clock.advance(55 * MINUTE);
  await askForCode(contact);
});

test('asking for a code never shows whether an account exists', async () => {
  const { anyone } = await start();
  expect(await anyone.post('/auth/code', { contact: 'operator@example.com' })).toEqual(
    await anyone.post('/auth/code', { contact: 'stranger@example.com' }),
  );
});

test('a code that could not be sent can be asked for again at once', async () => {
  const { askForCode, signIn, mail } = await start({ env: { LOG_LEVEL: 'silent' } });
  mail.refuses = () => true;
  await expectRefused(askForCode(contact), 503);
  mail.refuses = () => false;
  await signIn(contact);
});

test('neither a code nor a token is stored as it is', async () => {
  const { askForCode, signIn, db } = await start();
  const { token } = await signIn(contact);
  const code = await askForCode(contact);
  for (const table of ['sessions', 'signInCodes', 'outbox'] as const) {
    const stored = JSON.stringify(await db.selectFrom(table).selectAll().execute());
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(code);
  }
});

test('a phone number signs in only where an SMS sender is set', async () => {
  const without = await start();
  expect(await without.anyone.get('/auth/options')).toEqual({ sms: false });
  await expectRefused(without.askForCode('604-555-0123'), 400);

  const withSms = await start({ withSms: true });
  expect(await withSms.anyone.get('/auth/options')).toEqual({ sms: true });
  expect((await withSms.signIn('(604) 555-0123')).user.contact).toBe('+16045550123');
});

test('a session lasts 30 days from its last use, which is written at most hourly', async () => {
  const { signIn, clock, db } = await start();
  const chef = await signIn(contact);
  const sessions = () => db.selectFrom('sessions').selectAll().execute();
  const atSignIn = await sessions();
  clock.advance(HOUR - 1);
  await chef.get('/me');
  expect(await sessions()).toEqual(atSignIn);

  for (let month = 0; month < 2; month++) {
    clock.advance(29 * DAY);
    await chef.get('/me');
  }
  clock.advance(30 * DAY);
  await expectRefused(chef.get('/me'), 401);
});

test('signing out ends that session and no other', async () => {
  const { signIn } = await start();
  const phone = await signIn(contact);
  const laptop = await signIn(contact);
  await phone.post('/auth/sign-out');
  await expectRefused(phone.get('/me'), 401);
  await laptop.get('/me');
});

test('a code that could not be sent does not cancel the one before it', async () => {
  const { anyone, askForCode, clock, mail } = await startServer({ env: { LOG_LEVEL: 'silent' } });
  const code = await askForCode(contact);
  clock.advance(MINUTE);
  mail.refuses = () => true;
  await expectRefused(askForCode(contact), 503);
  expect(await anyone.post('/auth/sign-in', { contact, code })).toHaveProperty('token');
});
