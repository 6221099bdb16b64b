import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

/** Waits until nobody else is changing the song or who may edit it, and keeps them waiting. */
export async function takeSongLock(tx: Tx, songId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(song_lock_key(${songId}))`.execute(tx);
}

/** `takeSongLock` for every song that a person owns. Returns their ids. */
export async function takeSongLocksOf(tx: Tx, ownerId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id, pg_advisory_xact_lock(song_lock_key(id))
    from songs where owner_id = ${ownerId} and deleted_at is null order by id
  `.execute(tx);

  return rows.map(({ id }) => id);
}
