import type { RemixRequest } from '@stepjam/core/api/history';
import { songReplySchema } from '@stepjam/core/api/sync';
import { createNote, createSlot, setSlotMute, updateSampler, updateSong } from '@stepjam/core/song';
import { BASS, KICK, kickAt, numberedId } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { uploadSample } from '../../test/media.ts';
import { saveVersion, sendEdit, startSong, type TestSong } from '../../test/songs.ts';
import type { TestClient } from '../../test/testClient.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function remix(user: TestClient, song: TestSong, request: RemixRequest = {}) {
  return songReplySchema.parse((await user.post(`${song.path}/remix`, request)).json());
}

test('a remix is a private song of my own that credits the original', async () => {
  const song = await startSong(server, 'public');

  const copy = await remix(await server.signUp('stranger'), song, { title: 'My take' });

  expect(copy).toMatchObject({
    title: 'My take',
    visibility: 'private',
    role: 'creator',
    remixOf: { songId: song.id, title: 'Test', creator: { displayName: 'creator' } },
  });
});

test('a remix has the music of the original', async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, [
    updateSong(song.id, { bpm: 90 }),
    createNote(kickAt(4, 2), { attack: 200 }),
    createSlot(numberedId(1), { pattern: 2, position: 'a0' }),
    setSlotMute(numberedId(1), BASS, true),
  ]);

  const copy = await remix(song.creator, song);

  const [kick, bass] = copy.samplers;
  expect(copy).toMatchObject({
    bpm: 90,
    notes: [{ samplerId: kick?.id, pattern: 2, step: 4, attack: 200 }],
    arrangement: [{ pattern: 2, mutedSamplerIds: [bass?.id] }],
  });
});

test("a remix keeps a stranger's shared sample and loses their unshared one", async () => {
  const song = await startSong(server, 'public');
  const shared = await uploadSample(song.creator, { shared: true });
  const unshared = await uploadSample(song.creator);
  await sendEdit(song.creator, song, [
    updateSampler(KICK, { sampleId: shared.id }),
    updateSampler(BASS, { sampleId: unshared.id }),
  ]);

  const copy = await remix(await server.signUp('stranger'), song);

  expect(copy.samplers).toMatchObject([{ sampleId: shared.id }, { sampleId: null }]);
});

test('a saved version opens as a new song', async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, createNote(kickAt(0)));
  const versionId = await saveVersion(song);
  await sendEdit(song.creator, song, createNote(kickAt(4)));

  const copy = await remix(song.creator, song, { versionId });

  expect(copy.notes).toMatchObject([{ step: 0 }]);
});

test('the credit stays, without its link, when the original turns private', async () => {
  const song = await startSong(server, 'public');
  const stranger = await server.signUp('stranger');
  const { id } = await remix(stranger, song);

  await song.creator.put(`${song.path}/fields`, { visibility: 'private', title: 'Secret' });

  expect((await stranger.get(`/songs/${id}`)).json().remixOf).toMatchObject({
    songId: null,
    title: 'Test',
  });
});

test('a stranger cannot remix a private song', async () => {
  const song = await startSong(server);
  const stranger = await server.signUp('stranger');

  expect((await stranger.post(`${song.path}/remix`, {})).statusCode).toBe(403);
});
