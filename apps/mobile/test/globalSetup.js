const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const { createInterface } = require('node:readline');

/** One real server, with a throwaway database and a real inbox, serves the whole run. */
module.exports = async function beginRun() {
  const phonesDir = await mkdtemp(`${tmpdir()}/stepjam-phones-`);
  const script = require.resolve('../../server/test/serve.ts');
  const server = spawn(process.execPath, ['--import', 'tsx', script], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  globalThis.endRun = async () => {
    server.kill();
    await exit;
    await rm(phonesDir, { recursive: true });
  };

  for await (const line of createInterface(server.stdout)) {
    const { url, inboxUrl } = JSON.parse(line);
    return Object.assign(process.env, {
      SERVER_URL: url,
      INBOX_URL: inboxUrl,
      PHONES_DIR: phonesDir,
    });
  }

  throw new Error('The server exited before it was ready.');
};
