import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/server/src/**/*.test.ts', '{e2e,evaluate}/**/*.test.ts'],
    globalSetup: ['apps/server/src/testing/globalSetup.ts'],
    // The default leaves a core free, which on two cores doubles the time.
    maxWorkers: '100%',
    silent: 'passed-only',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['packages/core/src/testing/setup.ts'],
    env: { TZ: 'Europe/Berlin' },
  },
});
