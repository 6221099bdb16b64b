import { sql } from 'kysely';

import type { Database } from '../db/database.ts';
import type { Job } from '../jobs/job.ts';

/** Until then, an operator can bring back a song that was deleted by mistake. */
const DAYS_UNTIL_PURGE = 7;

export function createSongJobs({ database }: { database: Database }): Job[] {
  return [
    {
      name: 'purge-deleted-songs',
      cron: '10 3 * * *',
      async run() {
        await database.asOwner
          .deleteFrom('songs')
          .where('deletedAt', '<', sql<Date>`now() - make_interval(days => ${DAYS_UNTIL_PURGE})`)
          .execute();
      },
    },
  ];
}
