import type { Participant } from '@stepjam/core/api/songs';
import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { lockSong, requireAccess } from './access.ts';

export const MAX_LISTED_PARTICIPANTS = 200;

/** Of a crowd, it lists the creator, the caller, the invited, and then whoever joined last. */
export async function listParticipants(tx: Tx, songId: string): Promise<Participant[]> {
  await requireAccess(tx, songId, 'read');

  const listed = tx
    .selectFrom('participants')
    .selectAll()
    .where('songId', '=', songId)
    .orderBy('role')
    .orderBy(sql`user_id = current_user_id()`, 'desc')
    .orderBy('isInvited', 'desc')
    .orderBy('joinedAt', 'desc')
    .limit(MAX_LISTED_PARTICIPANTS);

  const rows = await tx
    .selectFrom(listed.as('listed'))
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'role', 'isInvited', 'joinedAt'])
    .orderBy('role')
    .orderBy('joinedAt')
    .execute();

  return rows.map(({ isInvited, joinedAt, ...participant }) => ({
    ...participant,
    joinedByEditing: participant.role === 'editor' && !isInvited,
    joinedAt: joinedAt.toISOString(),
  }));
}

export async function leaveSong(tx: Tx, songId: string, userId: string): Promise<void> {
  const standing = await lockSong(tx, songId, 'participate');
  if (standing === 'creator') {
    throw new ApiError(403, 'forbidden', 'The creator cannot leave a song, only delete it.');
  }

  await deleteParticipant(tx, songId, userId);
}

/** It holds for someone who has left already, or a vandal could leave to avoid it. */
export async function removeParticipant(tx: Tx, songId: string, userId: string): Promise<void> {
  await lockSong(tx, songId, 'manage');
  await deleteParticipant(tx, songId, userId);

  await sql`
    insert into removals (song_id, user_id)
    select ${songId}, id from users where id = ${userId}
    on conflict (song_id, user_id) do update set removed_at = now()
  `.execute(tx);
}

async function deleteParticipant(tx: Tx, songId: string, userId: string): Promise<void> {
  await tx
    .deleteFrom('participants')
    .where('songId', '=', songId)
    .where('userId', '=', userId)
    .execute();
}
