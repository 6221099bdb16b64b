import { defineConfig } from 'vitest/config';

// These run Expo's build tools, which take too long for `npm test`.
export default defineConfig({
  test: {
    include: ['test/native/*.check.ts'],
    testTimeout: 5 * 60_000,
    hookTimeout: 20 * 60_000,
  },
});
