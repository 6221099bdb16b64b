import { fileURLToPath } from 'node:url';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner as runMigrations } from 'node-pg-migrate';
import { Client } from 'pg';

import type { Logger } from '../monitoring/logger.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();

  try {
    // One lock covers the queue's migrations and ours. It ends with the connection.
    await client.query(`select pg_advisory_lock(hashtext('stepjam migrations'))`);

    await migrateJobQueue({ connectionString: databaseUrl });
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
