import { flush as flushSentry } from '@sentry/node';
import closeWithGrace from 'close-with-grace';

import { createLogger } from './monitoring/logger.ts';
import { startSentry } from './monitoring/sentry.ts';
import { createServer, type Server } from './server.ts';
import { readSettings, SettingsError, type Settings } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const SENTRY_TIMEOUT_MS = 2_000;

function readSettingsOrExit(): Settings {
  try {
    return readSettings(process.env);
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;

    console.error(`Stepjam cannot start with these settings:\n${error.message}`);
    process.exit(1);
  }
}

async function main(): Promise<void> {
  const settings = readSettingsOrExit();
  const logger = createLogger(settings.logLevel);
  if (settings.sentryDsn) startSentry(settings.sentryDsn);

  // Set up before the server, so that a failure to start is logged and reported like any crash.
  let server: Server | null = null;
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after a crash');
    else logger.info({ signal }, 'Shutting down');

    await Promise.all([server?.close(), flushSentry(SENTRY_TIMEOUT_MS)]);
  });

  server = await createServer(settings, logger);
  await server.listen();
}

await main();
