// A throwaway server for tests that cannot load this workspace's modules, or run in a browser.
// It prints its addresses as one line of JSON, and removes everything on SIGTERM.
import closeWithGrace from 'close-with-grace';

import { admitBrowsers } from '../dev/admitBrowsers.ts';
import { createLogger } from '../src/monitoring/logger.ts';
import { createServer } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { createSurroundings } from './surroundings.ts';

const SHUTDOWN_TIMEOUT_MS = 60_000;

const surroundings = await createSurroundings();
const settings = readSettings(await surroundings.environment());

const server = await createServer(settings, createLogger(settings.logLevel, process.stderr));
await admitBrowsers(server.app);
await server.listen();

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
  if (err) console.error(err);
  await server.close();
  await surroundings.remove();
});

const { inboxUrl, databaseUrl } = surroundings;
console.log(JSON.stringify({ url: settings.publicUrl, inboxUrl, databaseUrl }));
