import type { EditKind } from '@stepjam/core/api/sync';

import type { Tx } from '../db/database.ts';
import type { SongState } from '../songs/songCache.ts';
import { insertVersion } from './versions.ts';

const INTERVAL_MS = 30 * 60 * 1000;

/**
 * Saves the song as it is before a write, if that is a restore, a revert or the person's first in
 * half an hour. Returns the time from which their next edit will need a version.
 */
export async function saveAutomaticVersion(
  tx: Tx,
  state: SongState,
  userId: string,
  kind: EditKind,
): Promise<number> {
  const reason = kind === 'restore' || kind === 'revert' ? 'before_restore' : 'before_edits';

  if (reason === 'before_edits') {
    // Counted from their last version, not their last edit, so that steady editing gets them too.
    const dueAtMs = (await lastSavedAtMs(tx, state.song.id, userId)) + INTERVAL_MS;
    if (Date.now() < dueAtMs) return dueAtMs;
  }

  await insertVersion(tx, state, { userId, reason });
  return Date.now() + INTERVAL_MS;
}

/** Named versions do not count: whoever named one could edit on and then delete it. */
async function lastSavedAtMs(tx: Tx, songId: string, userId: string): Promise<number> {
  const last = await tx
    .selectFrom('songVersions')
    .select('createdAt')
    .where('songId', '=', songId)
    .where('userId', '=', userId)
    .where('reason', '<>', 'named')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();

  return last?.createdAt.getTime() ?? 0;
}
