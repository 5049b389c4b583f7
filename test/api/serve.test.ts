import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUpDatabase } from '../../server/database/back-up-database';
import { serve } from '../../server/serve';
import { createClient } from '../support/client';
import { freshDatabase } from '../support/database';
import { startMailServer } from '../support/mail-server';
import { openMarket } from '../support/market';
import { testSettings } from '../support/parts';
import { startServer } from '../support/server';
import { tempFolder } from '../support/temp-folder';

const inFile = (path = join(tempFolder(), 'market.db')) => ({ DATABASE_URL: `sqlite:${path}` });

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'market.example.com'],
  ['DATABASE_URL', 'data.db'],
  ['SMTP_URL', ''],
  ['SMTP_URL', 'https://mail.example.com'],
  ['MAIL_FROM', 'Tidecall'],
  ['OPERATOR_EMAIL', 'me'],
  ['SELLER_NAME', ' '],
  ['GST_PERCENT', '5%'],
  ['RATE_LIMIT', '0'],
  ['TRUST_PROXY', 'everyone'],
  ['LOG_LEVEL', 'loud'],
])('a wrong %s (%j) stops the start, and is named', (name, value) => {
  expect(() => testSettings({ [name]: value })).toThrow(new RegExp(`^${name} (is|must) `));
});

test('an SMS module that cannot be loaded stops the start, and is named', async () => {
  const settings = testSettings({ SMS_MODULE: join(tempFolder(), 'sms.mjs'), PORT: '0' });
  await expect(serve(settings)).rejects.toThrow('SMS_MODULE');
});

test('a server mails a missed cutoff as it starts, and the next within 5 seconds', async () => {
  const env = await freshDatabase();
  const { buyer, publish, order, clock } = await openMarket({ env });
  const missed = await publish({ species: 'Halibut', cutoffAt: '2027-01-07T06:00:00Z' });
  const next = await publish();
  await order(buyer, [missed, 2], [next, 3]);

  const smtp = await startMailServer();
  const subjects = () => smtp.received.map(({ subject }) => subject).join('\n');
  clock.set(missed.cutoffAt);
  const server = await serve(testSettings({ ...env, PORT: '0', SMTP_URL: smtp.url }), { clock });
  onTestFinished(server.close);

  await expect.poll(subjects, { timeout: 5000 }).toContain('2 kg of Halibut');
  clock.set(next.cutoffAt);
  await expect.poll(subjects, { timeout: 5000 }).toContain('3 kg of Sablefish');
});

test('a backup taken while serving is a whole market', async () => {
  const env = inFile();
  const { buyer, publish, order } = await openMarket({ env });
  const placed = await order(buyer, [await publish(), 2]);

  const copy = join(tempFolder(), 'copy.db');
  await backUpDatabase(env.DATABASE_URL, copy);
  const restored = await startServer({ env: inFile(copy) });
  expect(await createClient(restored.app, buyer.token).get(`/orders/${placed.id}`)).toEqual(placed);
});
