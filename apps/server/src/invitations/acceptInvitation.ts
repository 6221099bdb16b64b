import { sql } from 'kysely';

import { hashToken } from '../auth/tokens.ts';
import type { Database, Tx } from '../db/database.ts';
import type { InvitationStatus } from '../db/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Standing } from '../songs/access.ts';
import { takeSongLock } from '../songs/locks.ts';
import { invitationNotFound, invitationUsed, IS_PENDING } from './invitations.ts';

interface Circumstances {
  status: InvitationStatus;
  isPending: boolean;
  standing: Standing | null;
  /** The creator removed or blocked this person after making the invitation. */
  isShutOutSince: boolean;
}

/** Returns the song's id. It acts as the owner, since the token is the caller's only right. */
export function acceptInvitation(
  database: Database,
  userId: string,
  token: string,
): Promise<string> {
  return database.asOwner.transaction().execute(async (tx) => {
    const { id, songId } = await tx
      .selectFrom('invitations')
      .select(['id', 'songId'])
      .where('tokenHash', '=', hashToken(token))
      .executeTakeFirstOrThrow(() => invitationNotFound());

    await takeSongLock(tx, songId);
    const circumstances = await readCircumstances(tx, id, userId);

    // For someone who is already in, the link only opens the song, and stays good for its friend.
    if (circumstances.standing === 'creator' || circumstances.standing === 'invited') return songId;
    requireUsable(circumstances);

    await tx.updateTable('invitations').set({ status: 'accepted' }).where('id', '=', id).execute();
    await admit(tx, songId, userId);
    return songId;
  });
}

function readCircumstances(tx: Tx, id: string, userId: string): Promise<Circumstances> {
  const standing = sql<Standing | null>`song_standing(song_id, ${userId})`;
  const isShutOutSince = sql<boolean>`invitations.created_at < any (
    select removed_at from removals where song_id = invitations.song_id and user_id = ${userId}
    union all
    select blocks.created_at from blocks where blocker_id = inviter_id and blocked_id = ${userId}
  )`;

  return tx
    .selectFrom('invitations')
    .select([
      'status',
      IS_PENDING.as('isPending'),
      standing.as('standing'),
      isShutOutSince.as('isShutOutSince'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => invitationNotFound());
}

function requireUsable({ status, isPending, standing, isShutOutSince }: Circumstances): void {
  if (!standing) throw new ApiError(404, 'song_deleted', 'This song was deleted.');
  if (status === 'accepted') throw invitationUsed();
  if (status === 'revoked' || isShutOutSince) {
    throw new ApiError(410, 'invitation_revoked', 'That invitation was withdrawn.');
  }
  if (!isPending) throw new ApiError(410, 'invitation_expired', 'That invitation has expired.');
}

async function admit(tx: Tx, songId: string, userId: string): Promise<void> {
  await tx
    .insertInto('participants')
    .values({ songId, userId, isInvited: true })
    .onConflict((conflict) =>
      conflict.columns(['songId', 'userId']).doUpdateSet({ isInvited: true }),
    )
    .execute();

  await tx
    .deleteFrom('removals')
    .where('songId', '=', songId)
    .where('userId', '=', userId)
    .execute();
}
