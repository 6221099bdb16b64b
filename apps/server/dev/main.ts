// The development server: the real one, with a local mail inbox, that also admits the preview.
import closeWithGrace from 'close-with-grace';

import { createLogger } from '../src/monitoring/logger.ts';
import { createServer } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { findPublicUrl } from './addresses.ts';
import { admitBrowsers } from './admitBrowsers.ts';
import { developmentEnvironment } from './environment.ts';
import { startInbox } from './inbox.ts';

const environment = developmentEnvironment();
const inbox = await startInbox({ webPort: Number(environment.INBOX_PORT) });

// Only here may a public address other than loopback be plain http, so it is set after the check.
const settings = {
  ...readSettings({ SMTP_URL: inbox.smtpUrl, ...environment, PUBLIC_URL: 'http://localhost' }),
  publicUrl: findPublicUrl(environment),
};

const server = await createServer(settings, createLogger(settings.logLevel));
await admitBrowsers(server.app);
await server.listen();

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await server.close();
  await inbox.stop();
});

console.log(`
  Preview     http://localhost:${environment.PREVIEW_PORT}
  Mail inbox  ${inbox.webUrl}
  Server      ${settings.publicUrl}
  Metro       http://localhost:${environment.METRO_PORT}, for a development build (docs/phone.md)
`);
