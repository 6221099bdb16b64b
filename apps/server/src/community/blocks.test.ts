import { randomUUID } from 'node:crypto';

import { MAX_BLOCKS_PER_USER } from '@stepjam/core/api/community';
import { CLOSE_CODES } from '@stepjam/core/api/socket';
import { updateSong } from '@stepjam/core/song';
import { sql } from 'kysely';
import { expect, it } from 'vitest';

import { publishExport, uploadSample } from '../../test/media.ts';
import { openSocket } from '../../test/socket.ts';
import { inviteFriend, postEdits, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function thingsSeen(viewer, person) {
  const { entries } = (await viewer.get('/community')).json();
  const { samples } = (await viewer.get('/samples?source=community')).json();

  const ownerIds = [
    ...entries.map(({ creator }) => creator.id),
    ...samples.map(({ ownerId }) => ownerId),
  ];
  return ownerIds.filter((id) => id === person.id).length;
}

async function canEdit(person, song) {
  return (await postEdits(person, song, [updateSong(song.id, { swing: 20 })])).statusCode === 200;
}

it("hides a person's songs, renders and samples from the blocker alone", async () => {
  const { creator, id } = await startSong(server, 'public');
  await publishExport(creator, id);
  await creator.post('/songs', { title: 'No render', visibility: 'public' });
  await uploadSample(creator, { shared: true });
  const blocker = await server.signUp('blocker');

  await blocker.put(`/blocks/${creator.id}`);

  expect(await thingsSeen(blocker, creator)).toBe(0);
  expect(await thingsSeen(await server.signUp('stranger'), creator)).toBe(3);
});

it('stops the edits of someone who had joined my public song', async () => {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  await sendEdit(stranger, song, updateSong(song.id, { bpm: 90 }));

  await song.creator.put(`/blocks/${stranger.id}`);

  expect(await canEdit(stranger, song)).toBe(false);
});

it('closes the socket of someone who has my private song open', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);
  const { closeCode } = await openSocket(server, friend, song);

  await song.creator.put(`/blocks/${friend.id}`);

  expect(await closeCode).toBe(CLOSE_CODES.accessLost);
});

it("leaves a blocked person in other people's songs", async () => {
  const song = await startSong(server);
  const [blocker, blocked] = [await inviteFriend(server, song), await inviteFriend(server, song)];

  await blocker.put(`/blocks/${blocked.id}`);

  expect(await canEdit(blocked, song)).toBe(true);
});

it('lets someone edit my public song again once they are unblocked', async () => {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  await song.creator.put(`/blocks/${stranger.id}`);

  await song.creator.delete(`/blocks/${stranger.id}`);

  expect(await canEdit(stranger, song)).toBe(true);
});

it('lists a person once, however often they were blocked', async () => {
  const [blocker, stranger] = [await server.signUp('blocker'), await server.signUp('stranger')];

  await blocker.put(`/blocks/${stranger.id}`);
  await blocker.put(`/blocks/${stranger.id}`);

  expect((await blocker.get('/blocks')).json().people).toEqual([
    { id: stranger.id, displayName: 'stranger' },
  ]);
});

it('refuses to block oneself', async () => {
  const blocker = await server.signUp('blocker');

  expect((await blocker.put(`/blocks/${blocker.id}`)).statusCode).toBe(400);
});

it('refuses to block someone who does not exist', async () => {
  const blocker = await server.signUp('blocker');

  expect((await blocker.put(`/blocks/${randomUUID()}`)).statusCode).toBe(404);
});

it('is refused past the limit', async () => {
  const [blocker, stranger] = [await server.signUp('blocker'), await server.signUp('stranger')];
  await sql`
    with crowd as (
      insert into users (email)
      select number || '@example.com' from generate_series(1, ${MAX_BLOCKS_PER_USER}) as number
      returning id
    )
    insert into blocks (blocker_id, blocked_id) select ${blocker.id}, id from crowd
  `.execute(server.database.asOwner);

  expect((await blocker.put(`/blocks/${stranger.id}`)).json().code).toBe('block_limit');
});
