import { MAX_SONGS_PER_USER, type Visibility } from '@stepjam/core/api/songs';
import { toContent, type Song } from '@stepjam/core/song';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { lockAllowance } from '../db/lockAllowance.ts';
import { ApiError } from '../http/ApiError.ts';
import { requireAccess } from './access.ts';
import { changedRows } from './changedRows.ts';
import { thumbnailOf } from './thumbnail.ts';

interface SongOrigin {
  ownerId: string;
  visibility: Visibility;
  remixOfId?: string;
  remixOfOwnerId?: string;
  remixOfTitle?: string;
}

/** Stores a new, empty song with the transaction's user as its creator. */
export async function insertSong(tx: Tx, song: Song, origin: SongOrigin): Promise<void> {
  await requireRoomForSong(tx, origin.ownerId);

  await tx
    .insertInto('songs')
    .values({ id: song.id, ...song.settings, ...origin })
    .execute();
  await tx
    .insertInto('participants')
    .values({ songId: song.id, userId: origin.ownerId, role: 'creator' })
    .execute();

  await storeContent(tx, undefined, song);
}

/** Gives a song its starting content, in the transaction that inserted it. No edit is logged. */
export async function fillSong(tx: Tx, inserted: Song, filled: Song): Promise<void> {
  const thumbnail = JSON.stringify(thumbnailOf(filled));
  await tx.updateTable('songs').set({ thumbnail }).where('id', '=', filled.id).execute();
  await storeContent(tx, inserted, filled);
}

async function storeContent(tx: Tx, before: Song | undefined, after: Song): Promise<void> {
  const rows = JSON.stringify(changedRows(before, after, toContent(after).notes));
  await requireAccess(tx, after.id, 'manage');
  await sql`select store_content(${after.id}, ${rows})`.execute(tx);
}

async function requireRoomForSong(tx: Tx, ownerId: string): Promise<void> {
  await lockAllowance(tx, 'songs');

  const { count } = await tx
    .selectFrom('songs')
    .select(sql<number>`count(*)::integer`.as('count'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();

  if (count >= MAX_SONGS_PER_USER) {
    const message = `You can have up to ${MAX_SONGS_PER_USER} songs. Delete one first.`;
    throw new ApiError(409, 'song_limit', message, { limit: MAX_SONGS_PER_USER });
  }
}
