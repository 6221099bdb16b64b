import type { RestoreRequest } from '@stepjam/core/api/history';
import {
  createNote,
  createSampler,
  createSlot,
  deleteNote,
  deleteSampler,
  setPatternLength,
  setSlotMute,
  updateSampler,
} from '@stepjam/core/song';
import { BASS, KICK, bassAt, kickAt, numberedId } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { uploadSample } from '../../test/media.ts';
import { openSocket } from '../../test/socket.ts';
import {
  getContent,
  getSong,
  getVersions,
  inviteFriend,
  saveVersion,
  sendEdit,
  startSong,
  storedContent,
  vandalise,
  type TestSong,
} from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const SLOT = numberedId(1);

async function savedBeat() {
  const song = await startSong(server, 'public');
  await sendEdit(song.creator, song, [
    setPatternLength(2, 4),
    createNote(kickAt(0), { attack: 200 }),
    createNote(kickAt(20, 2)),
    createNote(bassAt(4, 40)),
    updateSampler(KICK, { pan: -0.5 }),
    createSlot(SLOT, { pattern: 1, position: 'a0' }),
    setSlotMute(SLOT, KICK, true),
  ]);

  return { song, versionId: await saveVersion(song), content: await getContent(song) };
}

function restore(song: TestSong, request: Partial<RestoreRequest>, user = song.creator) {
  return user.post(`${song.path}/restore`, request);
}

test('after a stranger clears a song and makes 600 edits, the newest version brings it back, samples included', async () => {
  const { song } = await savedBeat();
  const friend = await inviteFriend(server, song);
  const unshared = await uploadSample(friend);
  await sendEdit(friend, song, updateSampler(KICK, { sampleId: unshared.id }));
  const content = await getContent(song);
  await vandalise(await server.signUp('stranger'), song);

  await restore(song, { versionId: (await getVersions(song))[0]?.id });

  expect(content.samplers[0]?.sampleId).toBe(unshared.id);
  expect(await storedContent(server, song)).toEqual(content);
});

test('a restore reaches open sockets as one edit', async () => {
  const { song, versionId } = await savedBeat();
  await sendEdit(song.creator, song, deleteNote(kickAt(0)));
  const { received } = await openSocket(server, song.creator, song);

  await restore(song, { versionId });

  await expect
    .poll(() => received('change'))
    .toMatchObject([{ kind: 'restore', changes: [{ entity: 'note', op: 'create' }] }]);
});

test('a restore can be taken back through the version saved before it', async () => {
  const { song, versionId } = await savedBeat();
  await sendEdit(song.creator, song, deleteSampler(KICK));
  const beforeRestore = await getContent(song);
  await restore(song, { versionId });

  await restore(song, { versionId: (await getVersions(song))[0]?.id });

  expect(await getContent(song)).toEqual(beforeRestore);
});

test('only the creator restores a whole version', async () => {
  const { song, versionId } = await savedBeat();

  const reply = await restore(song, { versionId }, await inviteFriend(server, song));

  expect(reply.statusCode).toBe(403);
});

test('a friend brings back a deleted track with its sound, notes and mutes', async () => {
  const { song, versionId, content } = await savedBeat();
  await sendEdit(song.creator, song, deleteSampler(KICK));

  await restore(song, { versionId, samplerId: KICK }, await inviteFriend(server, song));

  expect(await getContent(song)).toEqual(content);
});

test('bringing back a track leaves the other tracks as they are now', async () => {
  const { song, versionId } = await savedBeat();
  await sendEdit(song.creator, song, [createNote(bassAt(8, 43)), updateSampler(BASS, { pan: 1 })]);
  const expected = await getContent(song);
  await sendEdit(song.creator, song, [createNote(kickAt(8)), updateSampler(KICK, { pan: 1 })]);

  await restore(song, { versionId, samplerId: KICK });

  expect(await getContent(song)).toEqual(expected);
});

test('bringing back a pattern leaves the other patterns and the sounds as they are now', async () => {
  const { song, versionId } = await savedBeat();
  await sendEdit(song.creator, song, [createNote(kickAt(8)), updateSampler(KICK, { pan: 1 })]);
  const expected = await getContent(song);
  await sendEdit(song.creator, song, [
    setPatternLength(2, 1),
    deleteNote(kickAt(20, 2)),
    createNote(bassAt(0, 40, 2)),
  ]);

  await restore(song, { versionId, pattern: 2 });

  expect(await getContent(song)).toEqual(expected);
});

test('bringing back a pattern brings back the deleted samplers that play in it', async () => {
  const { song, versionId } = await savedBeat();
  await sendEdit(song.creator, song, [deleteSampler(KICK), deleteSampler(BASS)]);

  await restore(song, { versionId, pattern: 2 });

  expect(await getSong(song)).toMatchObject({ samplers: [{ id: KICK }], notes: [kickAt(20, 2)] });
});

test('a track that has no room to come back is refused with the limit that stops it', async () => {
  const { song, versionId } = await savedBeat();
  const drums = [11, 12, 13, 14, 15, 16, 17, 18].map((number) =>
    createSampler(numberedId(number), { kind: 'drum', sampleId: null }),
  );
  await sendEdit(song.creator, song, [deleteSampler(KICK), ...drums]);

  const reply = await restore(song, { versionId, samplerId: KICK });

  expect(reply.json()).toMatchObject({
    code: 'edit_refused',
    details: { reason: 'sampler_limit' },
  });
});
