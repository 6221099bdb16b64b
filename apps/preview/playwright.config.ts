import { defineConfig } from '@playwright/test';

/** Not the port of `npm run dev`, whose preview reloads whenever a file is saved. */
const PREVIEW_PORT = 8083;
const START_TIMEOUT_MS = 10 * 60_000;

export default defineConfig({
  testDir: 'test',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: String(process.env.CHROMIUM_PATH ?? '/usr/bin/chromium') },
  },
  webServer: [
    {
      name: 'server',
      command: 'node --import tsx test/serve.ts',
      cwd: '../server',
      // Playwright puts each named group in the environment, in upper case.
      wait: { stdout: /"url":"(?<server_url>[^"]+)","inboxUrl":"(?<inbox_url>[^"]+)"/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
      timeout: START_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: `npm run build && npx expo serve --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
