import { createServer } from 'node:net';
import { execa } from 'execa';
import { listenOnLoopback } from '../../dev/listen-on-loopback';
import { fromRoot } from '../../scripts/paths';
import { test as base, expect, expectAccessible } from './support/test';

async function freePorts(count: number): Promise<string[]> {
  const servers = Array.from({ length: count }, () => createServer());
  const ports = await Promise.all(servers.map((server) => listenOnLoopback(server)));
  for (const server of servers) server.close();
  return ports.map(String);
}

/** `npm run dev` itself, in memory and on free ports. */
const test = base.extend<{ dev: { appUrl: string; pageUrl: string; printed: () => string } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its pattern.
  async dev({}, use) {
    const [PORT, DEV_PAGE_PORT] = await freePorts(2);
    const standIns = {
      DEV_DATABASE: 'memory',
      DEV_MAIL: 'local',
      DEV_SMS: 'local',
      DEV_SAMPLE: 'on',
    };
    const launcher = execa('node', ['--import', 'tsx', 'dev/main.ts'], {
      cwd: fromRoot(),
      env: { PORT, DEV_PAGE_PORT, ...standIns },
      all: true,
      reject: false,
    });
    let printed = '';
    launcher.all.on('data', (chunk) => (printed += chunk));
    const [appUrl, pageUrl] = [`http://127.0.0.1:${PORT}`, `http://127.0.0.1:${DEV_PAGE_PORT}`];
    await expect.poll(() => printed, { timeout: 45_000, intervals: [100] }).toContain(pageUrl);

    await use({ appUrl, pageUrl, printed: () => printed });
    launcher.kill();
    await launcher;
  },
});

test('the dev page opens the app as the sample buyer, and shows what was sent', async ({
  dev,
  page,
  request,
}) => {
  await page.goto(dev.pageUrl);
  // A first click whose code is never used, so that the second falls within the resend wait.
  const first = await request.post(`${dev.pageUrl}/open/buyer`, { maxRedirects: 0 });
  expect(first.headers().location).toContain(`${dev.appUrl}/sign-in#`);

  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Open as buyer' }).click();
  const app = await opened;
  await expect(app.getByRole('heading', { name: 'Availability' })).toBeVisible();
  await expect(app.getByText(/Closes in/).first()).toBeVisible();
  expect(dev.printed()).toMatch(/Sign-in code for buyer@example\.com: \d{8}/);

  await request.post(`${dev.appUrl}/api/auth/code`, { data: { contact: '604 555 0199' } });
  const codes = page.getByRole('listitem').filter({ hasText: /\d{8}/ });
  await expect(codes).toContainText([/SMS.*To 604-555-0199/s, /Mail.*To buyer@example\.com/s]);
  await expectAccessible(page);
});
