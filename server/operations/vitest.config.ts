import { defineConfig } from 'vitest/config';

// The slow checks, which run the built program as an operator does.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['**/*.test.ts'],
    testTimeout: 30 * 60_000,
    hookTimeout: 5 * 60_000,
    expect: { poll: { timeout: 60_000, interval: 20 } },
  },
});
