import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/find-browser';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  tsconfig: 'test/browser/support/tsconfig.json',
  globalSetup: './test/browser/support/global-setup.ts',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  // Generous, since the other steps of `npm test` may have the same cores.
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Often a day ahead of Vancouver, so that a date taken from the device's zone shows up wrong.
    timezoneId: 'Asia/Tokyo',
    // Each window would fetch the whole app a second time. The worker has a test of its own.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findBrowser(),
      args: [
        // An outside request fails its test. This keeps it from leaving the machine, too.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        // An emulated graphics card and the unseen address bar cost a window as much as the app.
        '--disable-gpu',
        '--disable-software-rasterizer',
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,PaintHolding,DestroyProfileOnBrowserClose',
      ],
    },
  },
});
