// `npm run test:install`: each way to install, for real. It takes the last commit, not the working tree.
import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import { expect, onTestFinished, test } from 'vitest';
import { PUSH_PATH } from '../../dev/push/path';
import { OPERATOR } from '../../dev/sample/data/people';
import manifest from '../../package.json';
import { fromRoot } from '../../scripts/paths';
import { freshDatabase } from '../support/database';
import { openInvoice } from '../support/deliveries';
import { startMailServer } from '../support/mail-server';
import { openMarket } from '../support/market';
import { readPdf } from '../support/pdf';
import { TEST_CARDS } from '../support/processor';
import { startProcess } from '../support/release';
import { tempFolder } from '../support/temp-folder';

// As from an operator's shell, without what npm and Vitest have added for this checkout.
const inherited = Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV)/.test(name));
const PATH = process.env.PATH?.split(':').filter((folder) => !folder.includes('node_modules'));
const env = { ...Object.fromEntries(inherited), PATH: PATH?.join(':') };
const run = (cwd: string) => execa({ cwd, env, extendEnv: false });

/** Starts the command on a market that has an invoice, and uses it as a browser would. */
async function expectToServe(command: string[], cwd: string) {
  const database = await freshDatabase();
  const market = await openMarket({ env: database, parts: { clock: { now: Date.now } } });
  market.clock.set(new Date().toISOString());
  const { id } = await openInvoice(market, [{ qty: 4, species: '海港', harvestDay: '2099-01-10' }]);
  const smtp = await startMailServer();
  const server = await startProcess(command, {
    cwd,
    env: { ...database, PORT: '0', SMTP_URL: smtp.url },
  });
  onTestFinished(async () => void (await server.stop()));

  const page = await (await fetch(`${server.url}/sign-in`)).text();
  const script = await fetch(server.url + /src="([^"]+\.js)"/.exec(page)?.[1]);
  expect(script.headers.get('content-type')).toContain('javascript');

  const headers = { authorization: `Bearer ${market.buyer.token}` };
  const pdf = await fetch(`${server.url}/api/invoices/${id}/pdf`, { headers });
  expect((await readPdf(new Uint8Array(await pdf.arrayBuffer()))).text).toContain('海港');
  await expect.poll(() => smtp.received, { timeout: 10_000 }).not.toEqual([]);

  expect(await server.stop()).toBe(0);
  await expect(fetch(server.url)).rejects.toThrow();
}

async function expectToInstall(source: string) {
  const home = tempFolder();
  writeFileSync(join(home, 'package.json'), '{}');
  await run(home)`npm install ${source}`;
  const installed = (path: string) => join(home, 'node_modules', path);

  const tools = [...Object.keys(manifest.devDependencies), 'expo', 'react-native', '@tidecall'];
  expect(tools.filter((name) => existsSync(installed(name)))).toEqual([]);
  const code = globSync(installed('tidecall/dist/**/*.js'), { absolute: true })
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const fromDev = [PUSH_PATH, OPERATOR.email, TEST_CARDS.accepted];
  expect(fromDev.filter((text) => code.includes(text))).toEqual([]);

  const tidecall = installed('.bin/tidecall');
  expect((await run(home)`${tidecall} --version`).stdout).toBe(manifest.version);
  cpSync(installed('tidecall/.env.example'), join(home, '.env'));
  await expectToServe([tidecall, 'serve'], home);
}

test('a fresh checkout serves with `npm start`, and its tarball serves elsewhere', async () => {
  const checkout = tempFolder();
  await run(checkout)`git clone ${fromRoot()} .`;
  await run(checkout)`npm ci`;
  expect(existsSync(join(checkout, 'dist')), 'npm ci builds nothing').toBe(false);

  cpSync(join(checkout, '.env.example'), join(checkout, '.env'));
  await expectToServe(['npm', 'start'], checkout);

  const { stdout: tarball } = await run(checkout)`npm pack --silent`;
  await expectToInstall(join(checkout, tarball));
});

test('an install from a git URL serves', async () => {
  await expectToInstall(`git+${pathToFileURL(fromRoot())}`);
});
