import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { createSurroundings, type Variables } from './surroundings.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const POLL_EVERY_MS = 100;

interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code, which is null if the signal killed the process outright. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface Stack {
  url: string;
  databaseUrl: string;
  inboxUrl: string;
  server: ServerProcess;
  /** One more process on the same database and media. Give it `PORT` to replace a stopped one. */
  startServer(overrides?: Variables): Promise<ServerProcess>;
  stop(): Promise<void>;
}

/** The production server as a process of its own, with a throwaway database and a real inbox. */
export async function startStack(variables: Variables = {}): Promise<Stack> {
  const surroundings = await createSurroundings();
  const servers: ServerProcess[] = [];

  async function startServer(overrides?: Variables): Promise<ServerProcess> {
    const server = await spawnServer(
      await surroundings.environment({ ...variables, ...overrides }),
    );
    servers.push(server);
    return server;
  }

  async function stop(): Promise<void> {
    await Promise.all(servers.map((server) => server.stop()));
    await surroundings.remove();
  }

  try {
    const { databaseUrl, inboxUrl } = surroundings;
    const server = await startServer();
    return { url: server.url, databaseUrl, inboxUrl, server, startServer, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function spawnServer(variables: Variables): Promise<ServerProcess> {
  // Of this process's variables, only those that PostgreSQL's driver reads may reach the server.
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH$|PG)/.test(name));

  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...Object.fromEntries(inherited), ...variables },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = new Promise<number | null>((resolve) => child.once('exit', resolve));

  const url = `http://${variables.HOST}:${variables.PORT}`;
  while (!(await isHealthy(url))) {
    const hasExited = child.exitCode !== null || child.signalCode !== null;
    if (hasExited) throw new Error('The server exited before it was healthy.');
    await sleep(POLL_EVERY_MS);
  }

  return {
    url,
    pid: child.pid,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`, { method: 'HEAD' }).then(
    ({ ok }) => ok,
    () => false,
  );
}
