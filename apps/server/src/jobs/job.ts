import { sql, type Kysely } from 'kysely';

import type { DB } from '../db/schema.ts';

/** Work that one of the server processes does later, and retries with back-off if it throws. */
export interface Job {
  /** Letters, digits, hyphens and underscores. Queued jobs refer to it, so it must not change. */
  name: string;
  /** Five crontab fields, in UTC, for a job that recurs. */
  cron?: string;
  run(payload: unknown): Promise<void>;
}

/** Given a transaction, the job exists only if that commits. Payloads are stored as plain text. */
export async function enqueue(db: Kysely<DB>, name: string, payload: object): Promise<void> {
  await sql`select enqueue_job(${name}, ${JSON.stringify(payload)})`.execute(db);
}
