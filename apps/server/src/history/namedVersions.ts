import { MAX_NAMED_VERSIONS, type SavedVersion } from '@stepjam/core/api/history';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { lockSong, requireAccess } from '../songs/access.ts';
import type { SongCache } from '../songs/songCache.ts';
import { describeVersion, insertVersion } from './versions.ts';

interface Namer {
  songId: string;
  userId: string;
}

export async function saveNamedVersion(
  tx: Tx,
  songCache: SongCache,
  { songId, userId }: Namer,
  name: string,
): Promise<SavedVersion> {
  await lockSong(tx, songId, 'edit');
  await requireRoomForNamedVersion(tx, songId, userId);

  const state = await songCache.read(tx, songId);
  const id = await insertVersion(tx, state, { userId, reason: 'named', name });
  return describeVersion(tx, songId, id);
}

export async function deleteNamedVersion(
  tx: Tx,
  { songId, userId }: Namer,
  id: string,
): Promise<void> {
  await requireAccess(tx, songId, 'edit');

  const { reason, user } = await describeVersion(tx, songId, id);
  if (reason !== 'named' || user?.id !== userId) {
    throw new ApiError(403, 'forbidden', 'You can delete only the versions that you named.');
  }
  await tx.deleteFrom('songVersions').where('id', '=', id).execute();
}

async function requireRoomForNamedVersion(tx: Tx, songId: string, userId: string): Promise<void> {
  const named = await tx
    .selectFrom('songVersions')
    .select('id')
    .where('songId', '=', songId)
    .where('userId', '=', userId)
    .where('reason', '=', 'named')
    .execute();

  if (named.length >= MAX_NAMED_VERSIONS) {
    const message = `You can name up to ${MAX_NAMED_VERSIONS} versions of a song. Delete one first.`;
    throw new ApiError(409, 'version_limit', message, { limit: MAX_NAMED_VERSIONS });
  }
}
