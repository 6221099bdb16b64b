import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type IsolationLevel,
  type Transaction,
} from 'kysely';
import { Pool } from 'pg';

import type { Logger } from '../monitoring/logger.ts';
import type { DB } from './schema.ts';

const CONNECT_TIMEOUT_MS = 10_000;

/** So that a frozen process cannot hold a song's lock for good. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Tx = Transaction<DB>;

export interface Database {
  /** Runs a transaction under the row-level policies. A null user is someone signed out. */
  asUser<T>(
    userId: string | null,
    work: (tx: Tx) => Promise<T>,
    isolationLevel?: IsolationLevel,
  ): Promise<T>;
  /** Bypasses the policies: for signing in, seeding and jobs, which act for nobody. */
  asOwner: Kysely<DB>;
  pool: Pool;
  close(): Promise<void>;
}

export function createDatabase(url: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // The policies make short queries look costly, and compiling one takes longer than running it.
    options: '-c jit=off',
  });

  // An unheard error event would end the process. The pool replaces the connection by itself,
  // and emits once more what an idle connection has already emitted.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Lost a database connection'));
  });
  pool.on('error', () => undefined);

  const asOwner = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  return {
    asOwner,
    pool,

    asUser(userId, work, isolationLevel) {
      const transaction = isolationLevel
        ? asOwner.transaction().setIsolationLevel(isolationLevel)
        : asOwner.transaction();

      return transaction.execute(async (tx) => {
        await sql`select act_as(${userId})`.execute(tx);
        return work(tx);
      });
    },

    close: () => pool.end(),
  };
}
