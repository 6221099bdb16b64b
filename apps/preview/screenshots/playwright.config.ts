import { defineConfig } from '@playwright/test';

import journeys from '../playwright.config.ts';

// Playwright starts each server from the folder of the configuration that it was given.
const webServer = [journeys.webServer ?? []]
  .flat()
  .map((server) => ({ ...server, cwd: `../${server.cwd ?? ''}` }));

export default defineConfig({
  ...journeys,
  webServer,
  testDir: '.',
  testMatch: 'screens.ts',
  // What the status bar and the home bar leave of a 390 × 844 phone.
  use: { ...journeys.use, viewport: { width: 390, height: 765 } },
});
