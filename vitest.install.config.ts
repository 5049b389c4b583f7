import { defineConfig } from 'vitest/config';
import usual from './vitest.config.ts';

// Where SQLite has no prebuilt binary, these compile it several times.
const HOUR = 3_600_000;

export default defineConfig({
  ...usual,
  test: { include: ['test/install/*.test.ts'], testTimeout: HOUR, hookTimeout: HOUR },
});
