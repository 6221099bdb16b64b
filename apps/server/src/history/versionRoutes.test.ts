import { MAX_NAMED_VERSIONS } from '@stepjam/core/api/history';
import { createNote } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  getContent,
  getSong,
  getVersions,
  inviteFriend,
  saveVersion,
  sendEdit,
  startSong,
} from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

function copyVersion(id: string, copies: number) {
  return sql`
    insert into song_versions (song_id, version, reason, name, user_id, song_visibility, note_count, thumbnail, content)
    select song_id, version, reason, name, user_id, song_visibility, note_count, thumbnail, content
    from song_versions, generate_series(1, ${copies}) where id = ${id}
  `.execute(server.database.asOwner);
}

test("the song is saved before a person's first edit, and not before their second", async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  await sendEdit(friend, song, createNote(kickAt(0)));
  await sendEdit(friend, song, createNote(kickAt(4)));

  expect(await getVersions(song)).toMatchObject([
    { version: 1, reason: 'before_edits', user: { displayName: 'friend' } },
    { version: 0, reason: 'before_edits', user: { displayName: 'creator' } },
  ]);
});

test('the song is saved again when the same phone edits half an hour later', async () => {
  const song = await startSong(server);
  const tap = (seq: number) =>
    song.creator.post(`${song.path}/edits`, {
      clientId: 'phone',
      edits: [{ seq, changes: [createNote(kickAt(seq))] }],
    });
  await tap(1);

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 31 * 60_000 });
  onTestFinished(() => void vi.useRealTimers());
  await tap(2);

  expect(await getVersions(song)).toMatchObject([{ version: 2, noteCount: 1 }, { version: 0 }]);
});

test('a version reads back as the song was when it was saved', async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, createNote(kickAt(0), { attack: 200 }));
  const [content, versionId] = [await getContent(song), await saveVersion(song)];
  await sendEdit(song.creator, song, createNote(kickAt(4)));

  const reply = await song.creator.get(`${song.path}/versions/${versionId}`);

  expect(reply.json().content).toEqual(content);
});

test('saving and reading a version make no edit', async () => {
  const song = await startSong(server);

  await song.creator.get(`${song.path}/versions/${await saveVersion(song)}`);

  expect((await getSong(song)).version).toBe(1);
});

test("the versions of a song's private time stay with the creator and invited people", async () => {
  const song = await startSong(server);
  const stranger = await server.signUp('stranger');
  await song.creator.put(`${song.path}/fields`, { visibility: 'public' });

  await sendEdit(stranger, song, createNote(kickAt(0)));

  expect(await getVersions(song, stranger)).toMatchObject([{ version: 1 }]);
  expect(await getVersions(song, await inviteFriend(server, song))).toHaveLength(2);
});

test("a private song's version cannot be read through another song", async () => {
  const [theirs, mine] = [await startSong(server), await startSong(server)];

  const reply = await mine.creator.get(`${mine.path}/versions/${await saveVersion(theirs)}`);

  expect(reply.statusCode).toBe(404);
});

test("a stranger who uses up their named versions does not use up the creator's", async () => {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  await copyVersion(await saveVersion(song, stranger), MAX_NAMED_VERSIONS - 1);

  const replies = [stranger, song.creator].map((user) =>
    user.post(`${song.path}/versions`, { name: 'More' }),
  );

  expect(await Promise.all(replies)).toMatchObject([{ statusCode: 409 }, { statusCode: 200 }]);
});

test('a long list of versions comes in pages, with none missed or repeated', async () => {
  const song = await startSong(server);
  await copyVersion(await saveVersion(song), 600);

  const first = (await song.creator.get(`${song.path}/versions`)).json();
  const second = (await song.creator.get(`${song.path}/versions?before=${first.next}`)).json();

  const ids = [...first.versions, ...second.versions].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, second.next]).toEqual([602, 602, null]);
});

test('a person can delete the version they named, but not the one saved before their edits', async () => {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  await sendEdit(stranger, song, createNote(kickAt(0)));
  await saveVersion(song, stranger);
  const versions = await getVersions(song);

  for (const { id } of versions) await stranger.delete(`${song.path}/versions/${id}`);

  expect(await getVersions(song)).toEqual(versions.filter(({ reason }) => reason !== 'named'));
});
