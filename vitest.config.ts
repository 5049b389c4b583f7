import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: '.cache/vitest',
  test: {
    include: ['{domain,server,dev,scripts}/**/*.test.ts', 'test/{api,release}/**/*.test.ts'],
    // Each test builds a server and a database of its own, so files can share their modules.
    isolate: false,
    // The other steps of `npm test` share the cores, so the default timeouts are too short.
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000 } },
    // Far from Vancouver, so that code which asks the machine for its zone fails.
    env: { TZ: 'Pacific/Auckland' },
  },
});
