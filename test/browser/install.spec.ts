import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../../scripts/service-worker';
import { button, cached, card, screen, sheet, wake } from './support/screens';
import { expect, test as base } from './support/test';

// A copy of the build, for a test to release anew.
const test = base.extend({
  async serverOptions({ lookout }, use, { outputDir: webRoot }) {
    lookout.allowOutage();
    const filter = (file) => !/\.(br|gz)$/.test(file);
    cpSync(process.env.TEST_WEB_ROOT, webRoot, { recursive: true, filter });
    await use({ parts: { webRoot } });
  },
});
test.use({ serviceWorkers: 'allow' });

test('the web app installs, opens with no network, and takes a new release once nothing is being typed', async ({
  market,
  openWindow,
  serverOptions: { parts },
}) => {
  await market.publish();
  const page = await openWindow(market.buyer);
  await cached(page, 'Sablefish');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const device = await page.context().newCDPSession(page);
  const { installabilityErrors } = await device.send('Page.getInstallabilityErrors');
  // Every test's window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await market.stop();
  await page.context().setOffline(true);
  await page.clock.install();
  await page.goto('/availability');
  await expect(card(page, 'Sablefish')).toBeVisible();
  await expect(screen(page)).toContainText('Offline, last updated at');

  await market.restart();
  await page.context().setOffline(false);
  await button(page, 'Add Sablefish').click();
  const index = join(parts.webRoot, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body>', '<body id="next">'));
  await writeServiceWorker(parts.webRoot);
  const arrived = page.evaluate(
    () => new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = () => resolve())),
  );
  await wake(page);
  await arrived;

  await page.clock.fastForward('00:40');
  await sheet(page).getByRole('textbox').fill('4');
  await button(page, 'Add · $120.00').click();
  await expect(page.locator('#next')).toHaveCount(0);
  await page.clock.fastForward('00:40');
  await expect(page.locator('#next')).toContainText('4 kg');
});
