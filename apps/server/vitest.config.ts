import { availableParallelism } from 'node:os';

import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // These need an S3 server, and have a configuration of their own.
    exclude: [...configDefaults.exclude, '**/*.s3.test.ts'],
    onConsoleLog: (line) => !line.startsWith('MailDev API running'),
    // Each worker holds a dozen connections or so, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(4, availableParallelism()),
    // No module has state, and loading them all takes longer than most files' tests.
    isolate: false,
    testTimeout: 60_000,
    // The first run on a machine also builds the sound library.
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
