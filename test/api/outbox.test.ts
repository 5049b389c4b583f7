import { HOUR, SECOND } from '@tidecall/domain/calendar';
import type { StuckLetter } from '@tidecall/domain/schemas/letters';
import { expect, test } from 'vitest';
import type { Mail } from '../../server/adapters/mail';
import { inboxOf, itemsOf, openMarket, type Market } from '../support/market';
import { START } from '../support/parts';
import { expectRefused } from '../support/refused';

/** Leaves the matching mails hanging, as a mail server that never answers would. */
function hang({ mail }: Market, matches: (mail: Mail) => boolean) {
  const { send } = mail;
  const held: (() => void)[] = [];
  mail.send = async (message) => {
    if (matches(message)) await new Promise<void>((resolve) => held.push(resolve));
    return send(message);
  };
  function release() {
    mail.send = send;
    for (const resolve of held) resolve();
  }
  return { held, release };
}

/** The letters of the buyer's orders have each failed once. */
async function openWithStuckLetters(count: number) {
  const market = await openMarket();
  const { buyer, operator, mail } = market;
  const listing = await market.publish();
  mail.refuses = ({ to }) => to === buyer.user.contact;
  for (let placed = 0; placed < count; placed++) await market.order(buyer, [listing, 1]);
  await market.sweep();
  return {
    ...market,
    stuck: () => itemsOf<StuckLetter>(operator, '/stuck-letters'),
    arrived: () => mail.sent.flatMap(({ subject }) => (subject.startsWith('Order') ? subject : [])),
    mend: () => void (mail.refuses = () => false),
  };
}

test('mail that fails waits, and is retried soon and then less and less often', async () => {
  const { buyer, publish, order, sweep, clock, mail } = await openMarket();
  await sweep();
  const start = clock.now();
  const triedAt: number[] = [];
  mail.refuses = () => triedAt.push((clock.now() - start) / SECOND) < 4;

  await order(buyer, [await publish(), 1]);
  for (let second = 0; second < 120; second++) {
    await sweep();
    clock.advance(SECOND);
  }
  expect(triedAt).toEqual([0, 5, 15, 35]);
  expect(mail.sent.filter(({ subject }) => subject === 'Order 1001 placed')).toHaveLength(1);
});

test('one bad address holds up no other mail', async () => {
  const { buyer, addBuyer, publish, order, sweep, mail } = await openMarket();
  const [listing, other] = [await publish(), await addBuyer()];
  mail.refuses = ({ to }) => to === buyer.user.contact;
  for (let count = 0; count < 10; count++) await order(buyer, [listing, 1]);
  await order(other, [listing, 1.5]);

  await sweep();
  expect(mail.to(other.user.contact).at(-1)?.text).toContain('Sablefish: 1.5 kg at $30.00 / kg');
});

test('an address that hangs holds up no mail behind it, nor any written later', async () => {
  const market = await openMarket();
  const { buyer, order, mail } = market;
  const [listing, other] = [await market.publish(), await market.addBuyer()];
  for (let count = 0; count < 20; count++) await order(buyer, [listing, 1]);
  await order(other, [listing, 1]);
  const latest = () => mail.to(other.user.contact).at(-1)?.subject;

  const { release } = hang(market, ({ to }) => to === buyer.user.contact);
  const sweeping = market.sweep();
  await expect.poll(latest).toBe('Order 1021 placed');
  await order(other, [listing, 1]);
  await expect.poll(latest).toBe('Order 1022 placed');

  release();
  await sweeping;
  const subjects = mail.to(buyer.user.contact).map(({ subject }) => subject);
  expect(subjects.slice(1)).toEqual(
    Array.from({ length: 20 }, (_, n) => `Order ${1001 + n} placed`),
  );
});

test('a sign-in code does not wait behind a backlog, even its own recipient’s', async () => {
  const market = await openMarket();
  const listing = await market.publish();
  await market.order(market.buyer, [listing, 1]);
  for (let count = 0; count < 10; count++)
    await market.order(await market.addBuyer(), [listing, 1]);

  const { held, release } = hang(market, ({ subject }) => !subject.endsWith('code'));
  const sweeping = market.sweep();
  await expect.poll(() => held).toHaveLength(8);
  expect((await market.signIn(market.buyer.user.contact)).user).toEqual(market.buyer.user);
  release();
  await sweeping;
});

test('an operator sees what could not be sent, to whom and why, and can try it at once', async () => {
  const { operator, buyer, stuck, arrived, mend } = await openWithStuckLetters(1);
  const [letter] = await stuck();
  expect(letter).toEqual({
    id: expect.any(String),
    recipient: buyer.user.contact,
    subject: 'Order 1001 placed',
    reason: 'The message was refused.',
    attempts: 1,
    nextTryAt: '2027-01-04T16:00:05.000Z',
    createdAt: START,
  });
  expect(await operator.get('/desk')).toMatchObject({ stuckLetterCount: 1 });

  const retry = () => operator.post(`/stuck-letters/${letter?.id}/retry`);
  expect(await retry()).toEqual({ sent: false, reason: 'The message was refused.' });
  mend();
  expect(await retry()).toEqual({ sent: true, reason: null });
  await expectRefused(retry(), 404, /already been sent/);
  expect(arrived()).toEqual(['Order 1001 placed']);
  expect(await operator.get('/desk')).toMatchObject({ stuckLetterCount: 0 });
});

test('a letter that is being tried is not sent again by a second tap or by the sweep', async () => {
  const market = await openWithStuckLetters(1);
  const path = `/stuck-letters/${(await market.stuck())[0]?.id}/retry`;
  market.mend();
  const { held, release } = hang(market, () => true);
  const first = market.operator.post(path);
  await expect.poll(() => held).toHaveLength(1);

  await expectRefused(market.operator.post(path), 409, /right now/);
  await market.operator.post('/stuck-letters/retry');
  await market.sweep();
  release();
  await first;
  expect(market.arrived()).toHaveLength(1);
});

test('a discarded letter never goes but keeps its notice, and the rest can be retried together', async () => {
  const { operator, buyer, stuck, arrived, mend, sweep, clock } = await openWithStuckLetters(3);
  await operator.delete(`/stuck-letters/${(await stuck())[0]?.id}`);
  mend();
  await operator.post('/stuck-letters/retry');
  await sweep();
  expect(arrived()).toEqual(['Order 1001 placed', 'Order 1002 placed']);

  clock.advance(HOUR);
  await sweep();
  expect([arrived().length, (await inboxOf(buyer)).length]).toEqual([2, 3]);
});
