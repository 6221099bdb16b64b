import { sql } from 'kysely';

import { deleteSessionsOf, type Sessions } from '../auth/sessions.ts';
import type { Database } from '../db/database.ts';
import { disownSharedSamples } from '../samples/manageSamples.ts';
import type { AccessChanges } from '../songs/accessChanges.ts';
import { takeSongLocksOf } from '../songs/locks.ts';
import { passSongsOn } from './passSongsOn.ts';

export interface DeletionDependencies {
  database: Database;
  sessions: Sessions;
  accessChanges: AccessChanges;
}

/** Saves what other people depend on. All the rest goes with the user's row, by cascade. */
export async function deleteAccount(
  { database, sessions, accessChanges }: DeletionDependencies,
  userId: string,
): Promise<void> {
  const { songIds, sessionIds } = await database.asOwner.transaction().execute(async (tx) => {
    // One at a time, or a song could pass to someone who is leaving too, and go with them.
    await sql`select pg_advisory_xact_lock(hashtext('delete account'))`.execute(tx);

    // So that nobody joins or leaves a song between the choice of its heir and the commit.
    const songIds = await takeSongLocksOf(tx, userId);
    await passSongsOn(tx, userId);
    await tx.deleteFrom('songs').where('ownerId', '=', userId).execute();
    await disownSharedSamples(tx, userId);

    const sessionIds = await deleteSessionsOf(tx, userId);
    const email = tx.selectFrom('users').select('email').where('id', '=', userId);
    await tx.deleteFrom('mailedLinks').where('email', '=', email).execute();
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    return { songIds, sessionIds };
  });

  await sessions.announceEnded(sessionIds);
  await Promise.all(songIds.map((songId) => accessChanges.announce({ songId })));
}
