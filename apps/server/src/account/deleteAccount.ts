import { sql } from 'kysely';

import { deleteSessionsOf, type Sessions } from '../auth/sessions.ts';
import type { Database, Tx } from '../db/database.ts';
import { disownSharedSamples } from '../samples/manageSamples.ts';
import type { AccessChanges } from '../songs/accessChanges.ts';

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
    const songIds = await lockOwnSongs(tx, userId);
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

/** So that nobody joins or leaves a song between the choice of its heir and the commit. */
async function lockOwnSongs(tx: Tx, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id, pg_advisory_xact_lock(song_lock_key(id))
    from songs where owner_id = ${userId} and deleted_at is null order by id
  `.execute(tx);

  return rows.map(({ id }) => id);
}

/** Each co-written song goes to its longest-standing participant. */
async function passSongsOn(tx: Tx, userId: string): Promise<void> {
  await sql`
    with heirs as (
      select distinct on (song_id) song_id, user_id
      from participants join songs on songs.id = song_id
      where owner_id = ${userId} and user_id <> ${userId} and deleted_at is null
      order by song_id, joined_at, user_id
    ),
    promoted as (
      update participants set role = 'creator' where (song_id, user_id) in (table heirs)
    )
    update songs set owner_id = heirs.user_id from heirs where songs.id = heirs.song_id
  `.execute(tx);
}
