import type { SongSummary, Thumbnail } from '@stepjam/core/api/songs';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

export async function listSongs(tx: Tx, userId: string): Promise<SongSummary[]> {
  const counts = sql<{ songId: string; participantCount: number }>`participant_counts()`;
  const hasUnseenEdits = sql<boolean>`
    mine.seen_version
      < case when last_editor_id = mine.user_id then version_before_last_editor else version end
  `;

  const songs = await tx
    .selectFrom('participants as mine')
    .innerJoin('songs', 'songs.id', 'mine.songId')
    .innerJoin(counts.as('counts'), 'counts.songId', 'mine.songId')
    .select(['id', 'title', 'visibility', 'bpm', 'role', 'thumbnail', 'version', 'updatedAt'])
    .select(['participantCount', hasUnseenEdits.as('hasUnseenEdits')])
    .where('mine.userId', '=', userId)
    .orderBy('updatedAt', 'desc')
    .$narrowType<{ thumbnail: Thumbnail }>()
    .execute();

  return songs.map((song) => ({ ...song, updatedAt: song.updatedAt.toISOString() }));
}

/** Does nothing for someone who is not a participant, and never goes back to an older version. */
export async function markSeen(
  tx: Tx,
  { songId, userId, version }: { songId: string; userId: string; version: number },
): Promise<void> {
  const songVersion = tx.selectFrom('songs').select('version').where('id', '=', songId);

  await tx
    .updateTable('participants')
    .set({ seenVersion: sql`greatest(seen_version, least(${version}, ${songVersion}))` })
    .where('songId', '=', songId)
    .where('userId', '=', userId)
    .execute();
}
