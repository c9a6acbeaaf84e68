import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,frontend,server,web}/test/**/*.test.{ts,tsx}', 'client/test/node/**/*.test.ts'],
    globalSetup: 'server/test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
