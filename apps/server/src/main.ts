import closeWithGrace from 'close-with-grace';

import { createLogger } from './monitoring/logger.ts';
import { createServer } from './server.ts';
import { readSettings, SettingsError } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const server = await createServer(settings, logger);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after a crash');
    else logger.info({ signal }, 'Shutting down');

    await server.close();
  });

  await server.listen();
}

try {
  await main();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;

  console.error(`Stepjam cannot start with these settings:\n${error.message}`);
  process.exitCode = 1;
}
