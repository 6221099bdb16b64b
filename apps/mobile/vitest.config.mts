import { defineConfig } from 'vitest/config';

// Tests of screens (*.test.tsx) run under Jest's phone presets instead.
export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    // The audio tests also run under Jest, on the phone's engine, so they import no runner.
    globals: true,
    setupFiles: ['test/audio/setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
  },
});
