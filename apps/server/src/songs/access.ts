import type { Role } from '@stepjam/core/api/songs';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { takeSongLock } from './locks.ts';

/** What a person is to a song, as the SQL function `song_standing` defines it. */
export type Standing = 'creator' | 'invited' | 'joined' | 'visitor' | 'removed' | 'outsider';
export type ReaderStanding = Exclude<Standing, 'outsider'>;

export type Need = 'read' | 'edit' | 'participate' | 'manage';

const RULES: Record<Need, { allowed: ReaderStanding[]; refusal: string }> = {
  read: {
    allowed: ['creator', 'invited', 'joined', 'visitor', 'removed'],
    refusal: 'This song is private.',
  },
  edit: {
    allowed: ['creator', 'invited', 'joined', 'visitor'],
    refusal: 'You may not edit this song.',
  },
  participate: {
    allowed: ['creator', 'invited', 'joined'],
    refusal: 'Only the people who take part in this song may do that.',
  },
  manage: { allowed: ['creator'], refusal: "Only the song's creator may do that." },
};

/**
 * Refuses unless the transaction's user may do this with the song. It also opens the song, which
 * is what lets the row-level policies show its notes, edits and other parts.
 */
export async function requireAccess(tx: Tx, songId: string, need: Need): Promise<ReaderStanding> {
  const { rows } = await sql<{ standing: Standing | null }>`
    select open_song(${songId}) as standing
  `.execute(tx);

  const standing = rows[0]?.standing;
  if (!standing) {
    throw new ApiError(404, 'song_deleted', 'This song was deleted, or never existed.');
  }

  if (!allows(standing, need)) throw new ApiError(403, 'forbidden', RULES[need].refusal);
  return standing;
}

export function allows(standing: Standing | null, need: Need): standing is ReaderStanding {
  return RULES[need].allowed.some((allowed) => allowed === standing);
}

/** `requireAccess`, after waiting until nobody else is changing the song or who may edit it. */
export async function lockSong(tx: Tx, songId: string, need: Need): Promise<ReaderStanding> {
  await takeSongLock(tx, songId);
  return requireAccess(tx, songId, need);
}

export function toRole(standing: ReaderStanding): Role {
  return standing === 'invited' || standing === 'joined' ? 'editor' : standing;
}
