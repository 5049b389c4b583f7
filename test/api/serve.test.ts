import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { fromRoot } from '../../scripts/paths';
import { serve } from '../../server/serve';
import { readSettings, variables } from '../../server/settings';
import { freshDatabase } from '../support/database';
import { startMailServer } from '../support/mail-server';
import { openMarket } from '../support/market';
import { testSettings } from '../support/parts';
import { expectRefused } from '../support/refused';
import { startServer } from '../support/server';
import { tempFolder } from '../support/temp-folder';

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

test('.env.example explains every setting, and a copy of it is enough to start', () => {
  const example = readFileSync(fromRoot('.env.example'), 'utf8');
  const named = [...example.matchAll(/^(?:# )?([A-Z_]+)=/gm)].map(([, name]) => name);
  expect(named.sort()).toEqual(Object.keys(variables.shape).sort());
  expect(readSettings(parseEnv(example))).toMatchObject({ port: 4000, gstPercent: 5 });
});

test('a database from a newer version stops the start', async () => {
  const env = await freshDatabase();
  const { db } = await startServer({ env });
  await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00Z')`.execute(db);
  await expect(startServer({ env })).rejects.toThrow('DATABASE_URL is from a newer version');
});

test('health fails for as long as the database does', async () => {
  const { anyone, db } = await startServer({ env: { LOG_LEVEL: 'silent' } });
  await db.schema.alterTable('users').renameTo('away').execute();
  await expectRefused(anyone.get('/health'), 503, /database/);
  await db.schema.alterTable('away').renameTo('users').execute();
  expect(await anyone.get('/health')).toMatchObject({ status: 'ok' });
});
