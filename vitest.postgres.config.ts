import { defineConfig } from 'vitest/config';
import usual from './vitest.config.ts';

export default defineConfig({
  ...usual,
  test: {
    ...usual.test,
    include: ['test/{api,postgres}/**/*.test.ts'],
    globalSetup: 'test/postgres/global-setup.ts',
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
