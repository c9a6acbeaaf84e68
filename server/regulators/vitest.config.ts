import { defineConfig } from 'vitest/config';

// Apart from `npm test`, because these read the regulators' own files, which are not in the repository.
export default defineConfig({
  test: { root: import.meta.dirname, include: ['*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
