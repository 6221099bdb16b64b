import type { RevertRequest } from '@stepjam/core/api/history';
import {
  createNote,
  createSampler,
  createSlot,
  deleteNote,
  deleteSampler,
  updateSampler,
  updateSong,
} from '@stepjam/core/song';
import { BASS, KICK, bassAt, kickAt, numberedId } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import {
  getContent,
  getSong,
  getSteps,
  sendEdit,
  sendEdits,
  startSong,
  vandalise,
  type TestSong,
} from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function jam() {
  const song = await startSong(server, 'public');
  return { song, creator: song.creator, stranger: await server.signUp('stranger') };
}

function revert(song: TestSong, request: RevertRequest, user = song.creator) {
  return user.post(`${song.path}/revert`, request);
}

test("reverting a stranger who lay in wait brings back all of the creator's work", async () => {
  const { song, creator, stranger } = await jam();
  await sendEdit(stranger, song, updateSong(song.id, { swing: 10 }));
  await sendEdits(creator, song, [
    createNote(kickAt(0), { attack: 200 }),
    createNote(bassAt(4, 40)),
    updateSampler(BASS, { pan: 1 }),
    createSlot(numberedId(1), { pattern: 1, position: 'a0' }),
  ]);
  const creatorsWork = { ...(await getContent(song)), swing: 0 };
  await vandalise(stranger, song);

  await revert(song, { userId: stranger.id });

  expect(await getContent(song)).toEqual(creatorsWork);
});

test('reverting reaches back through a log too long to read at once', async () => {
  const { song, stranger } = await jam();
  const content = await getContent(song);
  for (let round = 0; round < 3; round++) await vandalise(stranger, song);

  await revert(song, { userId: stranger.id });

  expect(await getContent(song)).toEqual(content);
});

test("of two people's interleaved edits, reverting one person leaves all of the other's", async () => {
  const { song, creator, stranger } = await jam();
  await sendEdit(stranger, song, [createNote(kickAt(1)), updateSampler(KICK, { pan: 1, tune: 5 })]);
  await sendEdit(creator, song, [createNote(kickAt(2)), updateSampler(KICK, { pan: -1 })]);
  await sendEdit(stranger, song, [deleteNote(kickAt(2)), updateSong(song.id, { bpm: 200 })]);
  await sendEdit(creator, song, createNote(kickAt(4)));

  await revert(song, { userId: stranger.id });

  expect(await getSong(song)).toMatchObject({
    bpm: 120,
    notes: [{ step: 2 }, { step: 4 }],
    samplers: [{ pan: -1, tune: 0 }, { id: BASS }],
  });
});

test('a note that the creator drew again after the stranger stays', async () => {
  const { song, creator, stranger } = await jam();
  await sendEdit(stranger, song, createNote(kickAt(0)));
  await sendEdits(creator, song, [deleteNote(kickAt(0)), createNote(kickAt(0))]);

  await revert(song, { userId: stranger.id });

  expect(await getSteps(song)).toEqual([0]);
});

test("a stranger's track stays if the creator has drawn on it", async () => {
  const { song, creator, stranger } = await jam();
  const samplerId = numberedId(1);
  await sendEdit(stranger, song, createSampler(samplerId, { kind: 'drum', sampleId: null }));
  await sendEdit(creator, song, createNote({ ...kickAt(8), samplerId }));

  await revert(song, { userId: stranger.id });

  expect(await getSteps(song)).toEqual([8]);
});

test('two strangers who changed the same value can be reverted in turn', async () => {
  const { song, stranger } = await jam();
  const second = await server.signUp('stranger');
  await sendEdit(stranger, song, updateSong(song.id, { bpm: 200 }));
  await sendEdit(second, song, updateSong(song.id, { bpm: 40 }));

  await revert(song, { userId: second.id });
  await revert(song, { userId: stranger.id });

  expect((await getSong(song)).bpm).toBe(120);
});

test("a removed accomplice's edits do not keep a stranger's damage in place", async () => {
  const { song, creator, stranger } = await jam();
  const accomplice = await server.signUp('stranger');
  await sendEdit(creator, song, createNote(kickAt(0)));
  await sendEdit(stranger, song, deleteNote(kickAt(0)));
  await sendEdits(accomplice, song, [createNote(kickAt(0)), deleteNote(kickAt(0))]);
  await creator.delete(`${song.path}/participants/${accomplice.id}`);

  await revert(song, { userId: stranger.id });

  expect(await getSteps(song)).toEqual([0]);
});

test('a track with no room to come back does not keep the others from returning', async () => {
  const { song, creator, stranger } = await jam();
  await sendEdit(creator, song, [createNote(kickAt(0)), createNote(bassAt(4, 40))]);
  await sendEdit(stranger, song, [deleteSampler(KICK), deleteSampler(BASS)]);
  const drums = [1, 2, 3, 4, 5, 6, 7, 8].map((number) =>
    createSampler(numberedId(number), { kind: 'drum', sampleId: null }),
  );
  await sendEdit(creator, song, drums);

  await revert(song, { userId: stranger.id });

  expect(await getSteps(song)).toEqual([4]);
});

test('one edit is reverted by its version', async () => {
  const { song, stranger } = await jam();
  await sendEdits(
    stranger,
    song,
    [0, 4, 8].map((step) => createNote(kickAt(step))),
  );

  await revert(song, { version: 3 });

  expect(await getSteps(song)).toEqual([0, 8]);
});

test("a stranger's revert of the creator can itself be reverted", async () => {
  const { song, creator, stranger } = await jam();
  const content = await getContent(song);
  const { version } = (await revert(song, { userId: creator.id }, stranger)).json();

  await revert(song, { version });

  expect(await getContent(song)).toEqual(content);
});

test('reverting someone with no edits changes nothing, and says so', async () => {
  const { song, stranger } = await jam();

  const reply = await revert(song, { userId: stranger.id });

  expect(reply.json()).toMatchObject({ version: 1, changed: false });
});

test("a stranger cannot revert an edit of the song's private time", async () => {
  const song = await startSong(server);
  await song.creator.put(`${song.path}/fields`, { visibility: 'public' });

  const reply = await revert(song, { version: 1 }, await server.signUp('stranger'));

  expect(reply.statusCode).toBe(404);
});
