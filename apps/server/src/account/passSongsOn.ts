import { sql } from 'kysely';

import type { Tx } from '../db/database.ts';

/**
 * Gives each of a person's co-written songs to its longest-standing participant. A creator sees all
 * of a song's history, so where the heir was never invited, what dates from its private time goes.
 */
export async function passSongsOn(tx: Tx, userId: string): Promise<void> {
  await sql`
    with heirs as (
      select distinct on (song_id) song_id, user_id, is_invited, joined_at
      from participants join songs on songs.id = song_id
      where owner_id = ${userId} and user_id <> ${userId} and deleted_at is null
      order by song_id, joined_at, user_id
    ),
    uninvited as (select song_id as id, joined_at from heirs where not is_invited),
    private_edits as (
      delete from edits using uninvited where song_id = uninvited.id and song_visibility = 'private'
    ),
    private_versions as (
      delete from song_versions using uninvited
      where song_id = uninvited.id and song_visibility = 'private'
    ),
    earlier_exports as (
      delete from exports using uninvited
      where song_id = uninvited.id and created_at < joined_at
        and not exists (select from publications where export_id = exports.id)
    ),
    promoted as (
      update participants set role = 'creator'
      where (song_id, user_id) in (select song_id, user_id from heirs)
    )
    update songs set owner_id = heirs.user_id from heirs where songs.id = heirs.song_id
  `.execute(tx);
}
