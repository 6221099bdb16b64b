import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Client } from 'pg';

import { migrate, MIGRATIONS_DIRECTORY } from '../src/db/migrate.ts';
import { createLogger } from '../src/monitoring/logger.ts';
import { createDatabase, databaseExists, urlOfDatabase, withCluster } from './cluster.ts';

interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A database that is built once, and cloned for as long as its inputs stay the same. */
export interface Template {
  name: string;
  inputs(): string[];
  build(databaseUrl: string): Promise<void>;
}

export const MIGRATED: Template = {
  name: 'migrated',
  inputs: () =>
    readdirSync(MIGRATIONS_DIRECTORY).map(
      (file) => file + readFileSync(join(MIGRATIONS_DIRECTORY, file), 'utf8'),
    ),
  build: (databaseUrl) => migrate(databaseUrl, createLogger('silent')),
};

export function createThrowawayDatabase(template = MIGRATED): Promise<ThrowawayDatabase> {
  return withCluster(async (cluster) => {
    // Runs that go at once share the template. The lock ends with the connection.
    await cluster.query('select pg_advisory_lock(hashtext($1))', [prefixOf(template)]);

    const isCurrent = await databaseExists(cluster, nameOf(template, cluster));
    if (!isCurrent) await rebuild(template, cluster);

    return clone(nameOf(template, cluster), cluster);
  });
}

export function createEmptyDatabase(): Promise<ThrowawayDatabase> {
  return withCluster((cluster) => clone('template0', cluster));
}

function prefixOf(template: Template): string {
  return `stepjam_template_${template.name}_`;
}

/** It depends on the database user too, since only its owner may clone a template. */
function nameOf(template: Template, cluster: Client): string {
  const hash = createHash('sha256').update([cluster.user, ...template.inputs()].join('\n'));
  return prefixOf(template) + hash.digest('hex').slice(0, 12);
}

async function rebuild(template: Template, cluster: Client): Promise<void> {
  const outdated = await cluster.query<{ datname: string }>(
    'select datname from pg_database where datname ^@ $1 and pg_get_userbyid(datdba) = user',
    [prefixOf(template)],
  );
  for (const { datname } of outdated.rows)
    await cluster.query(`drop database ${datname} with (force)`);

  // It gets its name last, so that an interrupted run leaves no half-made template to clone.
  const draft = `${nameOf(template, cluster)}_draft`;
  await createDatabase(cluster, draft);
  await template.build(urlOfDatabase(draft));
  await cluster.query(`alter database ${draft} rename to ${nameOf(template, cluster)}`);
}

async function clone(source: string, cluster: Client): Promise<ThrowawayDatabase> {
  const name = `stepjam_test_${randomBytes(6).toString('hex')}`;
  await cluster.query(`create database ${name} template ${source} encoding 'UTF8'`);

  return {
    url: urlOfDatabase(name),
    async drop() {
      await withCluster((later) => later.query(`drop database ${name} with (force)`));
    },
  };
}
