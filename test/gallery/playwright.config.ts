import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';

export default defineConfig(usual, {
  testDir: '.',
  tsconfig: '../browser/support/tsconfig.json',
  globalSetup: '../browser/support/global-setup.ts',
  outputDir: '../../.cache/playwright-gallery',
  timeout: 300_000,
  use: { actionTimeout: 10_000, contextOptions: { reducedMotion: 'reduce' } },
});
