// Each of these resolves with one line that says what is in the way, or with null.
import { once } from 'node:events';
import { createServer } from 'node:net';

import { createDatabase, databaseExists, withCluster } from './cluster.ts';

/** Creates the database if it is missing. */
export async function prepareDatabase(databaseUrl: string): Promise<string | null> {
  const { host, pathname, searchParams } = new URL(databaseUrl);
  const name = decodeURIComponent(pathname.slice(1));

  try {
    await withCluster(async (cluster) => {
      if (await databaseExists(cluster, name)) return;
      await createDatabase(cluster, name);
    });
    return null;
  } catch (error) {
    const place = searchParams.get('host') ?? host;
    return `Cannot use PostgreSQL at ${place} (${reasonOf(error)}). Start it, or set DATABASE_URL.`;
  }
}

export async function tryPort(
  setting: string,
  environment: NodeJS.ProcessEnv,
): Promise<string | null> {
  const port = environment[setting];

  try {
    const listener = createServer().listen(Number(port), environment.HOST);
    await once(listener, 'listening');
    await once(listener.close(), 'close');
    return null;
  } catch (error) {
    return `Cannot use port ${port} (${reasonOf(error)}). Free it, or set ${setting}.`;
  }
}

function reasonOf(error: unknown): string {
  // When every address of a host name refuses, the error has no message.
  return (error instanceof Error && error.message) || 'no answer';
}
