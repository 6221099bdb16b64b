import { defineConfig } from 'vitest/config';

// Tests of screens (*.test.tsx) run under Jest's phone presets instead.
export default defineConfig({
  test: {
    include: ['{src,test}/**/*.test.ts'],
    // The audio tests also run under Jest, on the phone's engine, so they import no runner.
    globals: true,
    setupFiles: ['test/audio/setup.ts'],
    // The fault tests mostly wait for real time-outs, so even two cores have room for three files.
    maxWorkers: 3,
    testTimeout: 120_000,
    // The first run on a machine also builds the sound library.
    hookTimeout: 300_000,
  },
});
