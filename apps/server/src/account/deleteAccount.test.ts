import { CLOSE_CODES } from '@stepjam/core/api/socket';
import { createNote } from '@stepjam/core/song';
import { kickAt } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { addTrack, publishExport, uploadExport, uploadSample } from '../../test/media.ts';
import { openSocket } from '../../test/socket.ts';
import { getContent, inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import { signIn } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function coWrite() {
  const song = await startSong(server);
  return { song, creator: song.creator, friend: await inviteFriend(server, song) };
}

test('every device is signed out', async () => {
  const phone = await server.signUp('creator');
  const tablet = await signIn(server.app, phone.email);

  await tablet.delete('/me');

  expect((await phone.get('/songs')).statusCode).toBe(401);
});

test('the address is free to start a new account', async () => {
  const creator = await server.signUp('creator');

  await creator.delete('/me');

  expect((await signIn(server.app, creator.email)).id).not.toBe(creator.id);
});

test('a co-written song passes to its longest-standing participant', async () => {
  const { song, creator, friend } = await coWrite();
  const newcomer = await inviteFriend(server, song);

  await creator.delete('/me');

  expect((await friend.get(song.path)).json()).toMatchObject({ ownerId: friend.id });
  expect((await friend.get(`${song.path}/participants`)).json()).toMatchObject({
    participants: [
      { userId: friend.id, role: 'creator' },
      { userId: newcomer.id, role: 'editor' },
    ],
  });
});

test('a song outlives its creator and its heir leaving at the same moment', async () => {
  const { song, creator, friend } = await coWrite();
  const newcomer = await inviteFriend(server, song);

  await Promise.all([creator.delete('/me'), friend.delete('/me')]);

  expect((await newcomer.get(song.path)).json()).toMatchObject({ ownerId: newcomer.id });
});

test('a song that passes on keeps all of its music', async () => {
  const { song, creator, friend } = await coWrite();
  const before = await getContent(song);

  await creator.delete('/me');

  expect(await getContent({ ...song, creator: friend })).toEqual(before);
});

test('the new creator sees none of the addresses that the old one invited', async () => {
  const { song, creator, friend } = await coWrite();
  await creator.post(`${song.path}/invitations`, { email: 'stranger@example.com' });

  await creator.delete('/me');

  expect((await friend.get(`${song.path}/invitations`)).json()).toEqual({ invitations: [] });
});

test.for([
  { route: 'activity', left: { edits: [{ version: 3 }] } },
  { route: 'versions', left: { versions: [{ version: 2 }] } },
  { route: 'exports', left: { exports: [] } },
])(
  "an heir who was never invited gets no $route of the song's private time",
  async ({ route, left }) => {
    const { song, creator, friend } = await coWrite();
    await uploadExport(friend, song.id);
    await friend.delete(`${song.path}/participants/${friend.id}`);
    await creator.put(`${song.path}/fields`, { visibility: 'public' });
    const stranger = await server.signUp('stranger');
    await sendEdit(stranger, song, createNote(kickAt(0)));

    await creator.delete('/me');

    expect((await stranger.get(`${song.path}/${route}`)).json()).toMatchObject(left);
  },
);

test('edits stay in Activity without a name', async () => {
  const { song, creator, friend } = await coWrite();

  await creator.delete('/me');

  expect((await friend.get(`${song.path}/activity`)).json()).toMatchObject({
    edits: [{ user: null }],
  });
});

test('a song made alone is deleted, and whoever is watching is told', async () => {
  const song = await startSong(server, 'public');
  const watcher = await openSocket(server, await server.signUp('stranger'), song);

  await song.creator.delete('/me');

  expect(await watcher.closeCode).toBe(CLOSE_CODES.songDeleted);
});

test('a shared sample that a song uses stays, without an owner', async () => {
  const { song, creator, friend } = await coWrite();
  const sample = await uploadSample(friend, { shared: true });
  await addTrack(friend, song.id, sample.id);

  await friend.delete('/me');

  expect((await creator.get(`/samples/${sample.id}`)).json()).toMatchObject({ ownerId: null });
  expect((await creator.get(`/media/${sample.storagePath}`)).statusCode).toBe(200);
});

test('an unshared sample goes with its file, though a song uses it', async () => {
  const { song, friend } = await coWrite();
  await addTrack(friend, song.id, (await uploadSample(friend)).id);

  await friend.delete('/me');

  await expect.poll(() => server.dependencies.storage.list(`samples/${friend.id}`)).toEqual([]);
});

test('a shared sample goes if the only song that used it goes too', async () => {
  const { id, creator } = await startSong(server);
  await addTrack(creator, id, (await uploadSample(creator, { shared: true })).id);

  await creator.delete('/me');

  await expect.poll(() => server.dependencies.storage.list(`samples/${creator.id}`)).toEqual([]);
});

test('a published render goes with its page and its file', async () => {
  const { song, creator } = await coWrite();
  const { publicUrl } = await publishExport(creator, song.id);

  await creator.delete('/me');

  expect((await server.anonymous.get(String(publicUrl))).statusCode).toBe(404);
  await expect.poll(() => server.dependencies.storage.list(`exports/${song.id}`)).toEqual([]);
});
