const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

/** One real server, with a throwaway database and a real inbox, serves the whole run. */
module.exports = async function startServer({ rootDir }) {
  const server = spawn(process.execPath, ['--import', 'tsx', 'test/serve.ts'], {
    cwd: `${rootDir}/../server`,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');

  globalThis.stopServer = async () => {
    server.kill();
    await exit;
  };

  for await (const line of createInterface(server.stdout)) {
    if (!line.startsWith('{')) continue;

    const { url, inboxUrl } = JSON.parse(line);
    Object.assign(process.env, { SERVER_URL: url, INBOX_URL: inboxUrl });
    return;
  }

  throw new Error('The server exited before it was ready.');
};
