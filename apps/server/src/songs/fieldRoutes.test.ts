import { createNote, createSampler } from '@stepjam/core/song';
import { BASS, KICK, kickAt } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { getSong, inviteFriend, sendEdit, startSong } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

test('a friend changes the title, tempo and swing in one edit', async () => {
  const song = await startSong(server);
  const friend = await inviteFriend(server, song);

  await friend.put(`${song.path}/fields`, { title: 'Night bus', bpm: 10, swing: 50 });

  expect(await getSong(song)).toMatchObject({ title: 'Night bus', bpm: 40, swing: 50, version: 2 });
});

test.for(['public', 'private'])(
  "a friend's request to make a song %s is refused whole",
  async (visibility) => {
    const song = await startSong(server);
    const friend = await inviteFriend(server, song);

    const reply = await friend.put(`${song.path}/fields`, { title: 'Mine', visibility });

    expect(reply.statusCode).toBe(403);
    expect(await getSong(song)).toMatchObject({ title: 'Test', visibility: 'private' });
  },
);

test('the visibility cannot be changed by an edit', async () => {
  const song = await startSong(server);
  const fields = { visibility: 'public' };

  const reply = await sendEdit(song.creator, song, {
    entity: 'song',
    entityId: song.id,
    op: 'update',
    fields,
  });

  expect(reply.refused).toEqual([{ seq: 1, code: 'invalid_change' }]);
});

test('a song that turns private keeps its invited people and loses those who joined by editing', async () => {
  const song = await startSong(server, 'public');
  await inviteFriend(server, song);
  await sendEdit(await server.signUp('stranger'), song, createNote(kickAt(0)));

  await song.creator.put(`${song.path}/fields`, { visibility: 'private' });

  const { participants } = (await song.creator.get(`${song.path}/participants`)).json();
  expect(participants).toMatchObject([{ displayName: 'creator' }, { displayName: 'friend' }]);
});

test('PATCH /notes changes one note', async () => {
  const song = await startSong(server);
  const note = { songId: song.id, ...kickAt(4) };

  await song.creator.patch('/notes', { ...note, op: 'create' });
  await song.creator.patch('/notes', { ...note, op: 'update', fields: { attack: 200 } });

  expect((await getSong(song)).notes).toMatchObject([{ step: 4, attack: 200 }]);
});

test('PATCH /notes names the rule that a note breaks', async () => {
  const song = await startSong(server);
  const body = { songId: song.id, ...kickAt(4), op: 'create', fields: { velocity: 999 } };

  const reply = await song.creator.patch('/notes', body);

  expect(reply.json()).toMatchObject({
    code: 'edit_refused',
    details: { reason: 'invalid_change' },
  });
});

test('DELETE /samplers/:id deletes a sampler with its notes', async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, createNote(kickAt(0)));

  await song.creator.delete(`/samplers/${KICK}`);

  expect(await getSong(song)).toMatchObject({ samplers: [{ id: BASS }], notes: [] });
});

test('DELETE /samplers/:id does not guess between two of my songs', async () => {
  const { creator } = await startSong(server);
  const { id } = (await creator.post('/songs', { title: 'Other' })).json();
  const sameKick = createSampler(KICK, { kind: 'drum', sampleId: null });
  await sendEdit(creator, { path: `/songs/${id}` }, sameKick);

  const reply = await creator.delete(`/samplers/${KICK}`);

  expect(reply.json().message).toContain('songId');
});

test('a field that a song does not have is named, not ignored', async () => {
  const song = await startSong(server);

  const reply = await song.creator.put(`${song.path}/fields`, { tempo: 90 });

  expect(reply.json().message).toContain('tempo');
});

test("a note's field outside its fields is named, not ignored", async () => {
  const song = await startSong(server);
  const body = { songId: song.id, ...kickAt(4), op: 'create', velocity: 20 };

  expect((await song.creator.patch('/notes', body)).json().message).toContain('velocity');
});
