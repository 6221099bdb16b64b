import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';

const ENV_FILE = new URL('../../../.env.development', import.meta.url);

/** The committed development settings, overridden by the real environment. */
export function developmentEnvironment(): NodeJS.ProcessEnv & { DATABASE_URL: string } {
  const environment = { ...parseEnv(readFileSync(ENV_FILE, 'utf8')), ...process.env };

  // Like psql, default to the system's user. The driver looks only at $USER, which containers lack.
  const databaseUrl = new URL(environment.DATABASE_URL ?? '');
  if (!databaseUrl.username && !databaseUrl.searchParams.has('user')) {
    databaseUrl.searchParams.set('user', environment.PGUSER ?? userInfo().username);
  }

  return { ...environment, DATABASE_URL: databaseUrl.href };
}
