import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/server/src/**/*.test.ts'],
    setupFiles: ['packages/core/src/testing/setup.ts'],
    env: { TZ: 'Europe/Berlin' },
  },
});
