import { unpackSong } from '@stepjam/core/api/packedSong';
import { MAX_SONGS_PER_USER } from '@stepjam/core/api/songs';
import { createNote } from '@stepjam/core/song';
import { kickAt, numberedId } from '@stepjam/core/test/songs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { getSong, inviteFriend, postEdits, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';
import { createSongJobs } from './jobs.ts';

const server = useTestServer();

test('a new song is private, at 120 BPM, with one empty pattern of one measure', async () => {
  const creator = await server.signUp('creator');

  const reply = await creator.post('/songs', { title: ' Test ' });

  expect(reply.json()).toMatchObject({
    title: 'Test',
    visibility: 'private',
    role: 'creator',
    bpm: 120,
    version: 0,
    patterns: [{ index: 1, lengthMeasures: 1 }],
    samplers: [],
    notes: [],
    arrangement: [],
  });
});

test('a tempo out of range is clamped', async () => {
  const creator = await server.signUp('creator');

  const reply = await creator.post('/songs', { title: 'Test', bpm: 999 });

  expect(reply.json().bpm).toBe(240);
});

test.for(['', ' ', 'x'.repeat(61), 'a\0b', '\ud800'])('the title %j is refused', async (title) => {
  const creator = await server.signUp('creator');

  const reply = await creator.post('/songs', { title });

  expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid_request']);
});

test('of several requests for the last song that an account may hold, one succeeds', async () => {
  const { id, creator } = await startSong(server);
  await sql`
    insert into songs (id, owner_id, visibility, title, bpm, swing, master_volume, delay_steps, delay_feedback, reverb_size)
    select gen_random_uuid(), owner_id, visibility, title, bpm, swing, 1, 1, 0, 0
    from songs, generate_series(3, ${MAX_SONGS_PER_USER}) where id = ${id}
  `.execute(server.database.asOwner);

  const replies = await Promise.all([1, 2, 3].map(() => creator.post('/songs', { title: 'Last' })));

  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409, 409]);
});

test('a song read with packed notes is the same song', async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, createNote(kickAt(0)));

  const reply = await song.creator.get(`${song.path}?notes=packed`);

  expect(unpackSong(reply.json())).toEqual(await getSong(song));
});

test('a stranger cannot read a private song', async () => {
  const song = await startSong(server);
  const stranger = await server.signUp('stranger');

  const reply = await stranger.get(song.path);

  expect([reply.statusCode, reply.json().code]).toEqual([403, 'forbidden']);
});

test('a stranger reads a public song as a visitor', async () => {
  const song = await startSong(server, 'public');

  const { role } = await getSong(song, await server.signUp('stranger'));

  expect(role).toBe('visitor');
});

test.for([
  ['a malformed id', 'nonsense', 400],
  ['an unknown id', numberedId(1), 404],
] as const)('%s gets a clear error', async ([, id, status]) => {
  const stranger = await server.signUp('stranger');

  expect((await stranger.get(`/songs/${id}`)).statusCode).toBe(status);
});

test('a deleted song says so to a friend who was editing it', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);
  await sendEdit(friend, song, createNote(kickAt(0)));

  await song.creator.delete(song.path);

  const reply = await postEdits(friend, song, [createNote(kickAt(1))]);
  expect([reply.statusCode, reply.json().code]).toEqual([404, 'song_deleted']);
});

test('only the creator can delete a song', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  expect((await friend.delete(song.path)).statusCode).toBe(403);
});

test('the rows of a song are purged a week after it is deleted, and no sooner', async () => {
  const { asOwner } = server.database;
  const [old, recent] = [await startSong(server), await startSong(server)];
  await recent.creator.delete(recent.path);
  await sql`update songs set deleted_at = now() - interval '8 days' where id = ${old.id}`.execute(
    asOwner,
  );

  await Promise.all(createSongJobs(server).map((job) => job.run({})));

  const left = asOwner.selectFrom('songs').select('id').where('id', 'in', [old.id, recent.id]);
  expect(await left.execute()).toEqual([{ id: recent.id }]);
});
