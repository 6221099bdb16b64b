import type { RemixCredit } from '@stepjam/core/api/songs';
import type { SongReply, SongStatus } from '@stepjam/core/api/sync';
import { toContent } from '@stepjam/core/song';

import type { Tx } from '../db/database.ts';
import { readClientProgress, type ClientKey } from '../sync/clientProgress.ts';
import { requireAccess, toRole } from './access.ts';
import { personWithId } from './personWithId.ts';
import type { SongCache } from './songCache.ts';

/** The transaction must read one snapshot, or `lastSeq` could be ahead of the notes. */
export async function readSong(
  tx: Tx,
  songCache: SongCache,
  reader: ClientKey,
): Promise<SongReply> {
  const status = await readSongStatus(tx, reader);
  const remixOf = await readRemixCredit(tx, reader.songId);
  const { song } = await songCache.read(tx, reader.songId);

  return { ...status, remixOf, ...toContent(song) };
}

/** Refuses someone who may not read the song. */
export async function readSongStatus(tx: Tx, reader: ClientKey): Promise<SongStatus> {
  const standing = await requireAccess(tx, reader.songId, 'read');
  const progress = await readClientProgress(tx, reader);
  const song = await tx
    .selectFrom('songs')
    .select(['id', 'ownerId', 'visibility', 'version', 'updatedAt'])
    .where('id', '=', reader.songId)
    .executeTakeFirstOrThrow();

  return { ...song, ...progress, role: toRole(standing), updatedAt: song.updatedAt.toISOString() };
}

async function readRemixCredit(tx: Tx, songId: string): Promise<RemixCredit | null> {
  const { title, ...original } = await tx
    .selectFrom('songs')
    .leftJoin('songs as original', 'original.id', 'songs.remixOfId')
    .select(['original.id as songId', 'songs.remixOfTitle as title'])
    .select((eb) => personWithId(eb.ref('songs.remixOfOwnerId')).as('creator'))
    .where('songs.id', '=', songId)
    .executeTakeFirstOrThrow();

  return title === null ? null : { ...original, title };
}
