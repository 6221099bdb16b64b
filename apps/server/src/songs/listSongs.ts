import type { SongSummary, Thumbnail } from '@stepjam/core/api/songs';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

export const MAX_LISTED_SHARED_SONGS = 1000;

/** All of a person's own songs, and as many of those shared with them as are ever listed. */
export async function listSongs(tx: Tx, userId: string): Promise<SongSummary[]> {
  const counts = sql<{ songId: string; participantCount: number }>`participant_counts()`;
  const hasUnseenEdits = sql<boolean>`
    mine.seen_version
      < case when last_editor_id = mine.user_id then version_before_last_editor else version end
  `;
  // Invitations come first, since a song that was joined by editing is public and can be found again.
  const place = sql<number>`
    row_number() over (partition by role order by is_invited desc, updated_at desc)
  `;

  const everySong = tx
    .selectFrom('participants as mine')
    .innerJoin('songs', 'songs.id', 'mine.songId')
    .innerJoin(counts.as('counts'), 'counts.songId', 'mine.songId')
    .selectAll('songs')
    .select(['role', 'participantCount', hasUnseenEdits.as('hasUnseenEdits'), place.as('place')])
    .where('mine.userId', '=', userId);

  const songs = await tx
    .selectFrom(everySong.as('everySong'))
    .select(['id', 'title', 'visibility', 'bpm', 'role', 'thumbnail', 'version', 'updatedAt'])
    .select(['participantCount', 'hasUnseenEdits'])
    .where((eb) => eb('role', '=', 'creator').or('place', '<=', MAX_LISTED_SHARED_SONGS))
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
