import { defineConfig } from 'vitest/config';

import base from './vitest.config.ts';

// These start SeaweedFS, so they need `weed` on the PATH.
export default defineConfig({
  test: { ...base.test, include: ['src/**/*.s3.test.ts'], exclude: [] },
});
