import { createNote, createSlot } from '@stepjam/core/song';
import { kickAt, numberedId } from '@stepjam/core/test/songs';
import { sql, type RawBuilder } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';

import { inviteFriend, sendEdit, startSong, type TestSong } from '../../test/songs.ts';
import type { TestUser } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

// These go straight to the database as the restricted role, so no route's check is in the way.

const server = useTestServer();

const CONTENT_TABLES = ['patterns', 'samplers', 'notes', 'slots'];
const TABLES = [...CONTENT_TABLES, 'participants', 'edits', 'sync_clients', 'song_versions'];

async function songWithEveryPart(visibility: 'public' | 'private') {
  const song = await startSong(server, visibility);
  const slot = createSlot(numberedId(1), { pattern: 1, position: 'a0' });
  await sendEdit(song.creator, song, [createNote(kickAt(0)), slot]);
  return song;
}

/** How many rows the statement returns for this person. */
function countAs(user: TestUser | null, song: TestSong, statement: RawBuilder<unknown>) {
  return server.database.asUser(user?.id ?? null, async (tx) => {
    await sql`select open_song(${song.id})`.execute(tx);
    return (await statement.execute(tx)).rows.length;
  });
}

describe('a private song', () => {
  let song: TestSong;
  let stranger: TestUser;

  beforeAll(async () => {
    song = await songWithEveryPart('private');
    stranger = await server.signUp('stranger');
  });

  test('is hidden from a stranger', async () => {
    const select = sql`select from songs where id = ${song.id}`;

    expect(await countAs(song.creator, song, select)).toBe(1);
    expect(await countAs(stranger, song, select)).toBe(0);
  });

  test('cannot be changed by a stranger', async () => {
    const update = sql`update songs set title = 'Mine' where id = ${song.id} returning 1`;

    expect(await countAs(stranger, song, update)).toBe(0);
  });

  test('cannot be joined by a stranger', async () => {
    const join = sql`insert into participants (song_id, user_id) values (${song.id}, ${stranger.id})`;

    await expect(countAs(stranger, song, join)).rejects.toThrow(/row-level security/);
  });

  test.for(TABLES)('hides its %s from a stranger', async (table) => {
    const select = sql`select from ${sql.table(table)} where song_id = ${song.id}`;

    expect(await countAs(song.creator, song, select)).toBeGreaterThan(0);
    expect(await countAs(stranger, song, select)).toBe(0);
  });

  test.for(TABLES)('takes no new %s from a stranger', async (table) => {
    const { rows } = await sql<{ row: object }>`
      select to_jsonb(t) as row from ${sql.table(table)} as t where song_id = ${song.id}
    `.execute(server.database.asOwner);
    const row = JSON.stringify({ ...rows[0]?.row, user_id: stranger.id });

    const insert = sql`
      insert into ${sql.table(table)}
      select * from jsonb_populate_record(null::${sql.table(table)}, ${row})
    `;

    await expect(countAs(stranger, song, insert)).rejects.toThrow(/row-level security/);
  });

  test.for(CONTENT_TABLES)('lets a stranger neither change nor delete its %s', async (table) => {
    const counts = await server.database.asUser(stranger.id, async (tx) => {
      await sql`select open_song(${song.id})`.execute(tx);
      const updated = await sql`update ${sql.table(table)} set song_id = ${song.id}`.execute(tx);
      const deleted = await sql`delete from ${sql.table(table)}`.execute(tx);
      return [updated.numAffectedRows, deleted.numAffectedRows];
    });

    expect(counts).toEqual([0n, 0n]);
  });

  test.for([`visibility = 'public'`, 'deleted_at = now()', 'owner_id = current_user_id()'])(
    'does not let an invited friend set %s',
    async (assignment) => {
      const friend = await inviteFriend(server, song);
      const update = sql`update songs set ${sql.raw(assignment)} where id = ${song.id}`;

      await expect(countAs(friend, song, update)).rejects.toMatchObject({ code: '42501' });
    },
  );
});

describe('a public song', () => {
  let song: TestSong;
  let stranger: TestUser;

  beforeAll(async () => {
    song = await songWithEveryPart('public');
    stranger = await server.signUp('stranger');
  });

  test('is hidden from someone who is signed out', async () => {
    const select = sql`select from songs union all select from notes`;

    expect(await countAs(null, song, select)).toBe(0);
  });

  test('does not let a stranger join as if invited', async () => {
    const join = sql`
      insert into participants (song_id, user_id, is_invited) values (${song.id}, ${stranger.id}, true)
    `;

    await expect(countAs(stranger, song, join)).rejects.toThrow(/row-level security/);
  });

  test('lets nobody erase its log', async () => {
    const erase = sql`delete from edits`;

    await expect(countAs(song.creator, song, erase)).rejects.toThrow(/permission denied/);
  });

  test('keeps its notes from someone who was removed', async () => {
    const removed = await server.signUp('removed');
    await song.creator.delete(`${song.path}/participants/${removed.id}`);

    expect(await countAs(removed, song, sql`delete from notes returning 1`)).toBe(0);
  });
});
