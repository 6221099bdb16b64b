import {
  INVITATION_LIFETIME_DAYS,
  INVITATION_TOKEN_ALPHABET,
  INVITATION_TOKEN_LENGTH,
  MAX_PENDING_INVITATIONS,
  type Invitation,
} from '@stepjam/core/api/invitations';
import { sql, type Kysely, type Selectable } from 'kysely';

import { createCode } from '../auth/tokens.ts';
import type { Tx } from '../db/database.ts';
import type { DB, Invitations } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { lockSong, requireAccess } from '../songs/access.ts';

/** The status alone is not enough: only a daily job sets it to `expired`. */
export const IS_PENDING = sql<boolean>`invitations.status = 'pending' and invitations.expires_at > now()`;

const EXPIRY = sql<Date>`now() + make_interval(days => ${INVITATION_LIFETIME_DAYS})`;

interface NewInvitation {
  songId: string;
  inviterId: string;
  email?: string;
  tokenHash?: string;
}

export function createInvitationToken(): string {
  return createCode(INVITATION_TOKEN_ALPHABET, INVITATION_TOKEN_LENGTH);
}

export async function listInvitations(tx: Tx, songId: string): Promise<Invitation[]> {
  await requireAccess(tx, songId, 'manage');
  return selectPending(tx, songId);
}

export async function insertInvitation(tx: Tx, invitation: NewInvitation): Promise<Invitation> {
  await lockSong(tx, invitation.songId, 'manage');

  const pending = await selectPending(tx, invitation.songId);
  if (pending.some(({ email }) => email === invitation.email)) {
    throw new ApiError(409, 'already_invited', 'That address already has an invitation.');
  }
  if (pending.length >= MAX_PENDING_INVITATIONS) {
    const message = `A song can have at most ${MAX_PENDING_INVITATIONS} pending invitations.`;
    throw new ApiError(409, 'too_many_invitations', message);
  }

  const row = await tx
    .insertInto('invitations')
    .values({ ...invitation, expiresAt: EXPIRY })
    .returningAll()
    .executeTakeFirstOrThrow();
  return toInvitation(row);
}

/** Revoking twice succeeds. Revoking too late does not, since the person is already in. */
export async function revokeInvitation(tx: Tx, songId: string, id: string): Promise<void> {
  await lockSong(tx, songId, 'manage');

  const { status } = await tx
    .selectFrom('invitations')
    .select('status')
    .where('id', '=', id)
    .where('songId', '=', songId)
    .executeTakeFirstOrThrow(() => invitationNotFound());
  if (status === 'accepted') throw invitationUsed();

  await tx.updateTable('invitations').set({ status: 'revoked' }).where('id', '=', id).execute();
}

/** Needs the owner's connection, because the restricted role can read nobody's address. */
export async function refuseParticipant(
  owner: Kysely<DB>,
  songId: string,
  email: string,
): Promise<void> {
  const participant = await owner
    .selectFrom('participants')
    .innerJoin('users', 'users.id', 'participants.userId')
    .select('role')
    .where('songId', '=', songId)
    .where('email', '=', email)
    .executeTakeFirst();
  if (!participant) return;

  throw participant.role === 'creator'
    ? new ApiError(400, 'cannot_invite_self', 'You cannot invite yourself.')
    : new ApiError(409, 'already_participant', 'That person already takes part in this song.');
}

export function invitationNotFound(): ApiError {
  return new ApiError(404, 'invitation_not_found', 'There is no such invitation.');
}

export function invitationUsed(): ApiError {
  return new ApiError(410, 'invitation_used', 'That invitation has already been used.');
}

async function selectPending(tx: Tx, songId: string): Promise<Invitation[]> {
  const rows = await tx
    .selectFrom('invitations')
    .selectAll()
    .where('songId', '=', songId)
    .where(IS_PENDING)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(toInvitation);
}

function toInvitation({
  id,
  songId,
  email,
  status,
  createdAt,
  expiresAt,
}: Selectable<Invitations>): Invitation {
  return {
    id,
    songId,
    email,
    status,
    createdAt: createdAt.toISOString(),
    expiresAt: expiresAt.toISOString(),
  };
}
