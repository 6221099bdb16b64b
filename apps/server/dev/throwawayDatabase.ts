import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Client } from 'pg';

import { migrate, MIGRATIONS_DIRECTORY } from '../src/db/migrate.ts';
import { createLogger } from '../src/monitoring/logger.ts';
import { databaseExists, urlOfDatabase, withCluster } from './cluster.ts';

const TEMPLATE_PREFIX = 'stepjam_template_';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, migrated database, cloned from a template that lasts until a migration changes. */
export function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  return withCluster(async (cluster) => {
    // Runs that go at once share the template. The lock ends with the connection.
    await cluster.query(`select pg_advisory_lock(hashtext('stepjam template'))`);

    const template = TEMPLATE_PREFIX + fingerprint(cluster);
    if (!(await databaseExists(cluster, template))) await replaceTemplate(cluster, template);

    return clone(cluster, template);
  });
}

export function createEmptyDatabase(): Promise<ThrowawayDatabase> {
  return withCluster((cluster) => clone(cluster, 'template0'));
}

async function clone(cluster: Client, template: string): Promise<ThrowawayDatabase> {
  const name = `stepjam_test_${randomBytes(6).toString('hex')}`;
  await cluster.query(`create database ${name} template ${template}`);

  return {
    url: urlOfDatabase(name),
    async drop() {
      await withCluster((later) => later.query(`drop database ${name} with (force)`));
    },
  };
}

/** Covers the database user too, since only its owner may clone a template. */
function fingerprint(cluster: Client): string {
  const hash = createHash('sha256').update(cluster.user ?? '');
  for (const file of readdirSync(MIGRATIONS_DIRECTORY)) {
    hash.update(file).update(readFileSync(join(MIGRATIONS_DIRECTORY, file)));
  }

  return hash.digest('hex').slice(0, 12);
}

async function replaceTemplate(cluster: Client, template: string): Promise<void> {
  const outdated = await cluster.query<{ datname: string }>(
    'select datname from pg_database where starts_with(datname, $1) and pg_get_userbyid(datdba) = user',
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of outdated.rows)
    await cluster.query(`drop database ${datname} with (force)`);

  // It gets its name last, so that an interrupted run leaves no half-made template to clone.
  const draft = `${template}_draft`;
  await cluster.query(`create database ${draft}`);
  await migrate(urlOfDatabase(draft), createLogger('silent'));
  await cluster.query(`alter database ${draft} rename to ${template}`);
}
