import { networkInterfaces } from 'node:os';

import closeWithGrace from 'close-with-grace';
import { escapeIdentifier } from 'pg';

import { createLogger } from '../src/monitoring/logger.ts';
import { createServer } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { admitBrowsers } from './admitBrowsers.ts';
import { databaseExists, withCluster } from './cluster.ts';
import { developmentEnvironment } from './environment.ts';
import { startInbox } from './inbox.ts';

async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { host, pathname } = new URL(databaseUrl);
  const name = decodeURIComponent(pathname.slice(1));

  try {
    await withCluster(async (cluster) => {
      if (await databaseExists(cluster, name)) return;
      await cluster.query(`create database ${escapeIdentifier(name)}`);
    });
  } catch (error) {
    const reason = (error instanceof Error && error.message) || 'no answer';
    console.error(`Cannot use PostgreSQL at ${host} (${reason}). Start it, or set DATABASE_URL.`);
    process.exit(1);
  }
}

/** The address by which a phone on the same network reaches this computer. */
function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((found) => found ?? []);
  const outward = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return outward?.address ?? 'localhost';
}

const environment = developmentEnvironment();
await createDatabaseIfMissing(environment.DATABASE_URL);

const inbox = await startInbox({ webPort: Number(environment.INBOX_PORT) });
const localUrl = `http://localhost:${environment.PORT}`;
const settings = readSettings({ PUBLIC_URL: localUrl, SMTP_URL: inbox.smtpUrl, ...environment });

// Links must open on a phone. Only here may an address other than loopback be plain http.
const isOnNetwork = settings.host === '0.0.0.0' && !environment.PUBLIC_URL;
const publicUrl = isOnNetwork ? `http://${networkAddress()}:${settings.port}` : settings.publicUrl;

const server = await createServer({ ...settings, publicUrl }, createLogger(settings.logLevel));
await admitBrowsers(server.app);
await server.listen();

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await server.close();
  await inbox.stop();
});

console.log(`Server      ${localUrl} (in links: ${publicUrl})`);
console.log(`Mail inbox  ${inbox.webUrl}`);
