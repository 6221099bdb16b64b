// `npm run dev`: the server with its inbox, Metro for a development build, and the preview.
import { fileURLToPath } from 'node:url';

import { concurrently } from 'concurrently';

import { findPublicUrl, isOpenToNetwork } from './addresses.ts';
import { developmentEnvironment } from './environment.ts';
import { prepareDatabase, tryPort } from './obstacles.ts';

const PORT_SETTINGS = ['PORT', 'INBOX_PORT', 'METRO_PORT', 'PREVIEW_PORT'];

function folderOf(app: string): string {
  return fileURLToPath(new URL(`../../${app}`, import.meta.url));
}

const environment = developmentEnvironment();

const findings = await Promise.all([
  prepareDatabase(environment.DATABASE_URL),
  ...PORT_SETTINGS.map((setting) => tryPort(setting, environment)),
]);
const obstacle = findings.find((finding) => finding !== null);
if (obstacle) {
  console.error(obstacle);
  process.exit(1);
}

const metroHost = isOpenToNetwork(environment) ? 'lan' : 'localhost';
const expoEnvironment = {
  EXPO_PUBLIC_SERVER_URL: environment.EXPO_PUBLIC_SERVER_URL ?? findPublicUrl(environment),
  // Neither bundler needs an Expo account or the internet.
  EXPO_OFFLINE: '1',
};

console.log('Starting. The first time, building the sound library takes a minute or two.');

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: folderOf('server'),
      command: 'exec tsx watch --clear-screen=false dev/main.ts',
    },
    {
      name: 'preview',
      cwd: folderOf('preview'),
      command: `exec expo start --localhost --port ${environment.PREVIEW_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'metro',
      cwd: folderOf('mobile'),
      command: `exec expo start --dev-client --host ${metroHost} --port ${environment.METRO_PORT}`,
      env: expoEnvironment,
      // It gets the terminal, for its QR code and its keys.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

await result.catch(() => process.exit(1));
