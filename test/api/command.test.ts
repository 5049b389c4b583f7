import { copyFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Session } from '@tidecall/domain/schemas/accounts';
import type { Order } from '@tidecall/domain/schemas/orders';
import { execa } from 'execa';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json';
import { checkBooks, readBooks } from '../support/check-books';
import { createClient } from '../support/client';
import { freshDatabase } from '../support/database';
import { openInvoice } from '../support/deliveries';
import { startMailServer } from '../support/mail-server';
import { TEST_ENV } from '../support/parts';
import { openCardMarket } from '../support/processor';
import { buildServer, startProcess } from '../support/release';
import { cartOf } from '../support/samples';
import { startServer } from '../support/server';
import { tempFolder } from '../support/temp-folder';

const { cli, remove } = await buildServer();
afterAll(remove);

// The command keeps the real time.
const harvestDay = '2099-01-10';

function tidecall(args: string[], cwd = tempFolder(), env = {}) {
  return execa(process.execPath, [cli, ...args], { cwd, env, extendEnv: false, reject: false });
}

/** A market, and `tidecall serve` on its database. */
async function serveMarket(database: { DATABASE_URL: string }) {
  const market = await openCardMarket({ env: database, parts: { clock: { now: Date.now } } });
  market.clock.set(new Date().toISOString());
  const smtp = await startMailServer();
  const env = {
    ...TEST_ENV,
    ...database,
    ...market.processor.env,
    PORT: '0',
    LOG_LEVEL: 'debug',
    SMTP_URL: smtp.url.replace('//', '//mailer:mail-password@'),
  };
  const log: string[] = [];
  const onLine = (line: string) => log.push(line);
  const server = await startProcess([process.execPath, cli, 'serve'], {
    cwd: tempFolder(),
    env,
    onLine,
  });
  onTestFinished(async () => void (await server.stop()));

  const post = (path: string, body: object = {}, token = market.buyer.token) =>
    fetch(`${server.url}/api${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  return { market, server, env, smtp, log, post };
}

test('--help and --version need no settings, and a mistaken command fails with the usage', async () => {
  const usage = expect.stringContaining('backup FILE');
  const answers = await Promise.all(
    ['--help', '--version', 'backup'].map((arg) => tidecall([arg])),
  );
  expect(answers).toMatchObject([
    { exitCode: 0, stdout: usage },
    { exitCode: 0, stdout: manifest.version },
    { exitCode: 1, stderr: usage },
  ]);
});

test('the environment wins over .env, and a failed start names every wrong setting', async () => {
  const folder = tempFolder();
  writeFileSync(join(folder, '.env'), 'SMTP_URL=smtp://127.0.0.1\nSELLER_NAME="A B"\nPORT=0\n');
  expect(await tidecall(['serve'], folder, { PORT: 'eighty' })).toMatchObject({
    exitCode: 1,
    stderr: 'PORT must be a whole number from 0 to 65535.\nMAIL_FROM is required.',
  });
});

test('on SIGTERM a call under way is answered, a new one is not, and the process ends', async () => {
  const { market, server, log, post } = await serveMarket(await freshDatabase());
  const { id } = await openInvoice(market, [{ qty: 4, harvestDay }]);
  const atProcessor = new Promise<() => void>((arrive) => {
    market.processor.delay = () => new Promise<void>(arrive);
  });

  const paying = post(`/invoices/${id}/pay`);
  const letThrough = await atProcessor;
  const exitCode = server.stop();
  await expect.poll(() => log.join()).toContain('Finishing the work');
  await expect.poll(() => post('/auth/code').catch(() => 'turned away')).toBe('turned away');
  letThrough();

  expect(await (await paying).json()).toMatchObject({ invoice: { status: 'processing' } });
  expect(await exitCode).toBe(0);
});

test('every line of the log is JSON, and none holds a code, a token or a key', async () => {
  const { market, server, env, smtp, log, post } = await serveMarket(await freshDatabase());
  const { id } = await openInvoice(market, [{ qty: 4, harvestDay }]);
  const { contact } = market.buyer.user;

  await post('/auth/code', { contact });
  const [code = ''] = smtp.received.flatMap(({ subject }) => /^\d{8}/.exec(subject) ?? []);
  for (const mark of ['?', '%23']) await fetch(`${server.url}/sign-in${mark}code=${code}`);
  await post('/auth/sign-in', { contact: 'not an address', code });
  const { token }: Session = await (await post('/auth/sign-in', { contact, code })).json();
  market.processor.fault = 'down';
  await post(`/invoices/${id}/pay`, {}, token);
  await post('/payments/webhook');
  await server.stop();

  expect(log.map((line) => JSON.parse(line))).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ method: 'POST', path: '/api/auth/sign-in', status: 200 }),
      expect.objectContaining({ msg: 'The card processor failed' }),
    ]),
  );
  const keys = [env.PAYMENT_API_KEY, env.PAYMENT_WEBHOOK_KEY, env.DATABASE_URL, 'mail-password'];
  for (const secret of [code, token, ...keys]) expect(log.join('\n')).not.toContain(secret);
});

test('a backup taken while orders arrive restores to a market whose books are exact', async () => {
  const folder = tempFolder();
  const inFolder = (file: string) => ({ DATABASE_URL: `sqlite:${join(folder, file)}` });
  const { market, post } = await serveMarket(inFolder('market.db'));
  const terms = { harvestDay, estQty: 100_000 };
  const cart = cartOf([await market.publish(terms), 1], [await market.publish(terms), 2]);
  const before: { items: Order[] } = await (await post('/orders', cart)).json();

  const backup = tidecall(['backup', 'backups/copy.db'], folder, inFolder('market.db'));
  // No more than the one page that `readBooks` reads.
  for (let count = 1; backup.exitCode === null && count < 200; count++) {
    expect((await post('/orders', cart)).status).toBe(200);
  }
  expect(await backup).toMatchObject({ exitCode: 0, stdout: 'Backed up to backups/copy.db' });

  copyFileSync(join(folder, 'backups/copy.db'), join(folder, 'restored.db'));
  const { app } = await startServer({
    env: inFolder('restored.db'),
    parts: { clock: market.clock },
  });
  const books = await readBooks(createClient(app, market.operator.token), harvestDay);
  expect(books.orders.slice(-1)).toEqual(before.items);
  checkBooks(books);
});

test('a backup file is readable only by its owner', async () => {
  const workingDirectory = tempFolder();
  const env = { DATABASE_URL: `sqlite:${join(workingDirectory, 'market.db')}` };
  await startServer({ env });

  await tidecall(['backup', 'copy.db'], workingDirectory, env);

  const permissionBits = statSync(join(workingDirectory, 'copy.db')).mode & 0o777;
  expect(permissionBits).toBe(0o600);
});

test('a backup of PostgreSQL points to pg_dump, without repeating the password', async () => {
  const env = { DATABASE_URL: 'postgres://tidecall:secret@127.0.0.1/tidecall' };
  const { exitCode, stderr } = await tidecall(['backup', 'copy.dump'], tempFolder(), env);
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('pg_dump')]);
  expect(stderr).not.toContain('secret');
});
