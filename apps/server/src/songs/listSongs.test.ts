import { songListReplySchema } from '@stepjam/core/api/songs';
import { createNote, deleteNote, setPatternLength } from '@stepjam/core/song';
import { bassAt, kickAt } from '@stepjam/core/test/songs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import type { TestClient } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';
import { MAX_LISTED_SHARED_SONGS } from './listSongs.ts';

const server = useTestServer();

async function songsOf(user: TestClient) {
  return songListReplySchema.parse((await user.get('/songs')).json()).songs;
}

/** A friend with one invitation, who has since edited public songs named 1, 2, 3… to the limit. */
async function friendOverTheLimit() {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  const { rows } = await sql<{ songId: string }>`
    with made as (
      insert into songs (
        id, owner_id, visibility, title, updated_at,
        bpm, swing, master_volume, delay_steps, delay_feedback, reverb_size
      )
      select gen_random_uuid(), ${song.creator.id}, 'public', number,
        now() + number * interval '1 microsecond', 120, 0, 1, 3, 0, 0
      from generate_series(1, ${MAX_LISTED_SHARED_SONGS}) as number
      returning id
    )
    insert into participants (song_id, user_id) select id, ${friend.id} from made returning song_id
  `.execute(server.database.asOwner);

  return { friend, stalestSong: { path: `/songs/${rows[0]?.songId}` } };
}

test('a friend finds a shared song in their list, with its participant count', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  expect(await songsOf(friend)).toMatchObject([
    { id: song.id, role: 'editor', participantCount: 2 },
  ]);
});

test('a public song is not in the list of someone who has not edited it', async () => {
  await startSong(server, 'public');

  expect(await songsOf(await server.signUp('stranger'))).toEqual([]);
});

test('a deleted song leaves the list', async () => {
  const song = await startSong(server, 'public');

  await song.creator.delete(song.path);

  expect(await songsOf(song.creator)).toEqual([]);
});

test('the song edited last comes first', async () => {
  const song = await startSong(server);
  await song.creator.post('/songs', { title: 'Newer' });

  await sendEdit(song.creator, song, createNote(kickAt(0)));

  expect((await songsOf(song.creator)).map(({ title }) => title)).toEqual(['Test', 'Newer']);
});

test('a full list of shared songs keeps an invitation, and leaves out the stalest public song', async () => {
  const { friend } = await friendOverTheLimit();

  const songs = await songsOf(friend);

  expect(songs).toHaveLength(MAX_LISTED_SHARED_SONGS);
  expect(songs.slice(-2)).toMatchObject([{ title: '2' }, { title: 'Test' }]);
});

test('a shared song that was left out comes back with its next edit', async () => {
  const { friend, stalestSong } = await friendOverTheLimit();

  await sendEdit(friend, stalestSong, setPatternLength(1, 4));

  expect((await songsOf(friend))[0]?.title).toBe('1');
});

test('the thumbnail shows the opening measure of the first pattern with notes', async () => {
  const song = await startSong(server);
  const places = [kickAt(0, 2), kickAt(4, 2), kickAt(16, 2), bassAt(1, 40, 2), kickAt(8, 3)];

  await sendEdit(
    song.creator,
    song,
    places.map((place) => createNote(place)),
  );

  expect((await songsOf(song.creator))[0]?.thumbnail).toEqual([
    { kind: 'drum', slot: 1, steps: 0b10001 },
    { kind: 'instrument', slot: 1, steps: 0b10 },
  ]);
});

test('the thumbnail moves on to the next pattern when its own is emptied', async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, [createNote(kickAt(0)), createNote(kickAt(2, 5))]);

  await sendEdit(song.creator, song, deleteNote(kickAt(0)));

  expect((await songsOf(song.creator))[0]?.thumbnail).toMatchObject([{ steps: 0b100 }]);
});

test('my own edits are never unseen', async () => {
  const song = await startSong(server);

  await sendEdit(song.creator, song, createNote(kickAt(0)));

  expect(await songsOf(song.creator)).toMatchObject([{ hasUnseenEdits: false }]);
});

test("a friend's edit stays unseen although my offline edit lands after it", async () => {
  const song = await startSong(server);

  await sendEdit(await inviteFriend(server, song), song, createNote(kickAt(0)));
  await sendEdit(song.creator, song, createNote(kickAt(1)));

  expect(await songsOf(song.creator)).toMatchObject([{ hasUnseenEdits: true }]);
});

test("a friend's edit is seen once I report its version", async () => {
  const song = await startSong(server);
  const { version } = await sendEdit(await inviteFriend(server, song), song, createNote(kickAt(0)));

  await song.creator.put(`${song.path}/seen`, { version });

  expect(await songsOf(song.creator)).toMatchObject([{ hasUnseenEdits: false }]);
});
