import type { Kysely } from 'kysely';

import type { DB } from '../../db/schema.ts';

/** All that publishing an export reveals, and where its file is. */
export interface Publication {
  id: string;
  title: string;
  /** The song's participants when it was exported, the creator first. */
  makerNames: string[];
  /** Null for a private song. */
  publicSongId: string | null;
  creditsMusescore: boolean;
  durationMs: number;
  sizeBytes: number;
  storagePath: string;
}

/** It acts as the owner: a listener has no account, and holding the link is what lets them in. */
export async function findPublication(db: Kysely<DB>, id: string): Promise<Publication | null> {
  const row = await db
    .selectFrom('publications')
    .innerJoin('exports', 'exports.id', 'publications.exportId')
    .innerJoin('songs', 'songs.id', 'exports.songId')
    .select(['title', 'visibility', 'songId', 'exports.createdAt as exportedAt'])
    .select(['creditsMusescore', 'durationMs', 'sizeBytes', 'storagePath'])
    .where('publications.id', '=', id)
    .where('songs.deletedAt', 'is', null)
    .executeTakeFirst();
  if (!row) return null;

  const { songId, visibility, exportedAt, ...revealed } = row;
  const makers = await db
    .selectFrom('participants')
    .innerJoin('users', 'users.id', 'participants.userId')
    .select('displayName')
    .where('songId', '=', songId)
    .where('joinedAt', '<=', exportedAt)
    .where('displayName', '<>', '')
    .orderBy('role')
    .orderBy('joinedAt')
    .execute();

  return {
    ...revealed,
    id,
    makerNames: makers.map(({ displayName }) => displayName),
    publicSongId: visibility === 'public' ? songId : null,
  };
}
