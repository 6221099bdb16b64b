// `npm run dev`: the server with its inbox, Metro for a development build, and the preview.
import { spawn } from 'node:child_process';

import { findPublicUrl, isOpenToNetwork } from './addresses.ts';
import { developmentEnvironment } from './environment.ts';
import { prepareDatabase, tryPort } from './obstacles.ts';
import { runTogether } from './runTogether.ts';

const PORT_SETTINGS = ['PORT', 'INBOX_PORT', 'METRO_PORT', 'PREVIEW_PORT'];
const APPS_FOLDER = new URL('../../', import.meta.url);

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
  ...process.env,
  EXPO_PUBLIC_SERVER_URL: environment.EXPO_PUBLIC_SERVER_URL ?? findPublicUrl(environment),
  // Neither bundler needs an Expo account or the internet.
  EXPO_OFFLINE: '1',
};

const server = spawn('tsx', ['watch', '--clear-screen=false', 'dev/main.ts'], {
  cwd: new URL('server', APPS_FOLDER),
  stdio: ['ignore', 'inherit', 'inherit'],
  // Out of reach of the terminal's signals: a second one would cut its shutdown short.
  detached: true,
});

const preview = spawn('expo', ['start', '--localhost', `--port=${environment.PREVIEW_PORT}`], {
  cwd: new URL('preview', APPS_FOLDER),
  env: expoEnvironment,
  // Given the terminal, it would compete with Metro for the keys.
  stdio: ['ignore', 'pipe', 'inherit'],
});
preview.stdout.pipe(process.stdout);

const metroOptions = ['--dev-client', `--host=${metroHost}`, `--port=${environment.METRO_PORT}`];
const metro = spawn('expo', ['start', ...metroOptions], {
  cwd: new URL('mobile', APPS_FOLDER),
  env: expoEnvironment,
  stdio: 'inherit',
});

const endedWell = await runTogether([server, preview, metro]);
process.exitCode = endedWell ? 0 : 1;
