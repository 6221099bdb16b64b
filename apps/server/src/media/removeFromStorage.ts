import type { Kysely } from 'kysely';
import { z } from 'zod';

import type { DB } from '../db/schema.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import type { MediaDependencies } from './dependencies.ts';

/** The migrations' triggers queue it by this name too. */
const JOB_NAME = 'remove-from-storage';

const payloadSchema = z.object({ path: z.string() });

/** Removes a file once the transaction commits, unless a row needs it by then. */
export function removeLater(db: Kysely<DB>, path: string): Promise<void> {
  return enqueue(db, JOB_NAME, { path });
}

export function createRemovalJob({ database, storage }: MediaDependencies): Job {
  return {
    name: JOB_NAME,

    async run(payload) {
      const { path } = payloadSchema.parse(payload);
      if (!(await isInUse(database.asOwner, path))) await storage.remove(path);
    },
  };
}

/** A refused export may be sent again, to the same path, before the job has run. */
async function isInUse(db: Kysely<DB>, path: string): Promise<boolean> {
  const samples = db.selectFrom('samples').select('id').where('storagePath', '=', path);
  const exports = db.selectFrom('exports').select('id').where('storagePath', '=', path);
  const uploads = db
    .selectFrom('uploads')
    .select('id')
    .where('storagePath', '=', path)
    .where('isFinished', '=', false);

  const rows = await samples.unionAll(exports).unionAll(uploads).execute();
  return rows.length > 0;
}
