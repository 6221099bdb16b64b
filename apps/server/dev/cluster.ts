import { Client, escapeIdentifier } from 'pg';

import { developmentEnvironment } from './environment.ts';

/** The address of another database on the PostgreSQL server that development uses. */
export function urlOfDatabase(name: string): string {
  const url = new URL(developmentEnvironment().DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Lends a connection from which databases can be created and dropped. */
export async function withCluster<T>(work: (cluster: Client) => Promise<T>): Promise<T> {
  const cluster = new Client(urlOfDatabase('postgres'));
  await cluster.connect();

  try {
    return await work(cluster);
  } finally {
    await cluster.end();
  }
}

export async function databaseExists(cluster: Client, name: string): Promise<boolean> {
  const { rowCount } = await cluster.query('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

/** In UTF-8, which is not the default of a cluster that was made without a locale. */
export async function createDatabase(cluster: Client, name: string): Promise<void> {
  await cluster.query(
    `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}
