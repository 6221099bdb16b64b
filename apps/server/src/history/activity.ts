import { ACTIVITY_LENGTH, type ActivityEntry } from '@stepjam/core/api/history';
import type { AppliedChange } from '@stepjam/core/song';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { personWithId } from '../songs/personWithId.ts';

export async function readActivity(tx: Tx, songId: string): Promise<ActivityEntry[]> {
  const rows = await tx
    .selectFrom('edits')
    .select(['version', 'kind', 'changeCount', 'createdAt'])
    .select(sql<AppliedChange[]>`coalesce(outline, changes)`.as('changes'))
    .select((eb) => personWithId(eb.ref('edits.userId')).as('user'))
    .where('songId', '=', songId)
    .orderBy('version', 'desc')
    .limit(ACTIVITY_LENGTH)
    .execute();

  return rows.map(({ createdAt, ...entry }) => ({ ...entry, ts: createdAt.toISOString() }));
}
