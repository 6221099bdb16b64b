import { UPLOAD_LIFETIME_HOURS } from '@stepjam/core/api/uploads';
import { sql, type Kysely } from 'kysely';

import type { DB } from '../db/schema.ts';
import type { Job } from '../jobs/job.ts';
import type { MediaDependencies } from './dependencies.ts';
import { createRemovalJob } from './removeFromStorage.ts';

const HOURLY = '23 * * * *';

export function createMediaJobs(dependencies: MediaDependencies): Job[] {
  return [
    createRemovalJob(dependencies),
    { name: 'sweep-media', cron: HOURLY, run: () => sweepMedia(dependencies.database.asOwner) },
  ];
}

/** Deletes the rows that nobody can use any more. Their triggers see to the files. */
export async function sweepMedia(db: Kysely<DB>): Promise<void> {
  const expiry = sql<Date>`now() - make_interval(hours => ${UPLOAD_LIFETIME_HOURS})`;

  await db.deleteFrom('uploads').where('updatedAt', '<', expiry).execute();

  await db
    .deleteFrom('exports')
    .where('status', '<>', 'done')
    .where('createdAt', '<', expiry)
    .where(sql<boolean>`not exists (select from uploads where storage_path = exports.storage_path)`)
    .execute();

  const deletedSongs = db.selectFrom('songs').select('id').where('deletedAt', 'is not', null);
  await db.deleteFrom('exports').where('songId', 'in', deletedSongs).execute();

  await db
    .deleteFrom('samples')
    .where('deletedAt', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(selectFrom('songSamples').select('songId').whereRef('sampleId', '=', 'samples.id')),
      ),
    )
    .execute();
}
