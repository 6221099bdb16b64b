import { MAX_BLOCKS_PER_USER } from '@stepjam/core/api/community';
import type { Person } from '@stepjam/core/api/songs';

import type { Tx } from '../db/database.ts';
import { ApiError } from '../http/ApiError.ts';
import { takeSongLocksOf } from '../songs/locks.ts';

export function listBlocked(tx: Tx, blockerId: string): Promise<Person[]> {
  return tx
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'displayName'])
    .where('blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .execute();
}

/** Also takes the person out of every song of the blocker's. The block then keeps them out. */
export async function block(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) {
    throw new ApiError(400, 'invalid_request', 'You cannot block yourself.');
  }

  const person = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', blockedId)
    .executeTakeFirst();
  if (!person) throw new ApiError(404, 'not_found', 'There is no such person.');

  // Otherwise a first edit or an acceptance that is under way would add them again.
  await takeSongLocksOf(tx, blockerId);

  // Blocking again renews the date, which voids the invitations made in between.
  await unblock(tx, blockerId, blockedId);

  const blocked = await listBlocked(tx, blockerId);
  if (blocked.length >= MAX_BLOCKS_PER_USER) {
    throw new ApiError(409, 'block_limit', `You can block at most ${MAX_BLOCKS_PER_USER} people.`);
  }

  await tx
    .insertInto('blocks')
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await tx
    .deleteFrom('participants')
    .where('userId', '=', blockedId)
    .where('songId', 'in', tx.selectFrom('songs').select('id').where('ownerId', '=', blockerId))
    .execute();
}

export async function unblock(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await tx
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
