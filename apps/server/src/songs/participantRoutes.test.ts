import { createNote } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { getSong, inviteFriend, postEdits, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';
import { MAX_LISTED_PARTICIPANTS } from './participants.ts';

const server = useTestServer();

async function publicSongEditedByStranger() {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  await sendEdit(stranger, song, createNote(kickAt(0)));
  return { song, stranger, strangerPath: `${song.path}/participants/${stranger.id}` };
}

/** Enough nameless people join the song to fill its list. */
function addCrowd(song) {
  return sql`
    with crowd as (
      insert into users (email)
      select gen_random_uuid() || '@example.com' from generate_series(1, ${MAX_LISTED_PARTICIPANTS})
      returning id
    )
    insert into participants (song_id, user_id) select ${song.id}, id from crowd
  `.execute(server.database.asOwner);
}

test('a stranger who edits a public song is listed as an editor', async () => {
  const { song } = await publicSongEditedByStranger();

  const reply = await song.creator.get(`${song.path}/participants`);

  expect(reply.json().participants).toMatchObject([
    { displayName: 'creator', role: 'creator', joinedByEditing: false },
    { displayName: 'stranger', role: 'editor', joinedByEditing: true },
  ]);
});

test("a crowded song's list keeps the creator, the reader, the invited and the newest", async () => {
  const { song, stranger } = await publicSongEditedByStranger();
  await inviteFriend(server, song);
  await addCrowd(song);
  await sendEdit(await server.signUp('visitor'), song, createNote(kickAt(1)));

  const { participants } = (await stranger.get(`${song.path}/participants`)).json();

  const names = participants.map(({ displayName }) => displayName);
  expect(names).toHaveLength(MAX_LISTED_PARTICIPANTS);
  expect(names.filter(Boolean)).toEqual(['creator', 'stranger', 'friend', 'visitor']);
});

test('someone who is crowded out of the list is still an editor', async () => {
  const { song, stranger } = await publicSongEditedByStranger();

  await addCrowd(song);

  expect((await getSong(song, stranger)).role).toBe('editor');
});

test('an edit that changes nothing does not make a stranger a participant', async () => {
  const { song } = await publicSongEditedByStranger();
  const visitor = await server.signUp('visitor');

  await sendEdit(visitor, song, createNote(kickAt(0)));

  expect((await getSong(song, visitor)).role).toBe('visitor');
});

test('someone removed from a public song cannot join it again by editing', async () => {
  const { song, stranger, strangerPath } = await publicSongEditedByStranger();

  await song.creator.delete(strangerPath);

  expect((await postEdits(stranger, song, [createNote(kickAt(1))])).statusCode).toBe(403);
});

test('someone removed from a public song can still read it', async () => {
  const { song, stranger, strangerPath } = await publicSongEditedByStranger();

  await song.creator.delete(strangerPath);

  expect((await getSong(song, stranger)).role).toBe('removed');
});

test('leaving first does not avoid a removal', async () => {
  const { song, stranger, strangerPath } = await publicSongEditedByStranger();

  await stranger.delete(strangerPath);
  await song.creator.delete(strangerPath);

  expect((await postEdits(stranger, song, [createNote(kickAt(1))])).statusCode).toBe(403);
});

test('a friend who leaves a private song can no longer read it', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  await friend.delete(`${song.path}/participants/${friend.id}`);

  expect((await friend.get(song.path)).statusCode).toBe(403);
});

test('an editor cannot remove anyone else', async () => {
  const { song, strangerPath } = await publicSongEditedByStranger();
  const friend = await inviteFriend(server, song);

  expect((await friend.delete(strangerPath)).statusCode).toBe(403);
});

test('the creator cannot leave', async () => {
  const { path, creator } = await startSong(server);

  expect((await creator.delete(`${path}/participants/${creator.id}`)).statusCode).toBe(403);
});
