import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    // The first run on a machine also builds the sound library.
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
