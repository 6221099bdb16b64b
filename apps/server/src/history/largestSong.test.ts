import {
  DRUM_PITCH,
  MAX_NOTES_PER_TRACK,
  MAX_SAMPLERS_PER_KIND,
  MAX_SLOTS,
  MAX_STEPS,
  PATTERN_NUMBERS,
  SAMPLER_KINDS,
  createNote,
  createSampler,
  createSlot,
  deleteSampler,
  setPatternLength,
} from '@stepjam/core/song';
import { BASS, KICK, numberedId } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { saveVersion, sendEdit, startSong, storedContent } from '../../test/songs.ts';
import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

const range = (length: number) => Array.from({ length }, (_, index) => index);

const SAMPLERS = SAMPLER_KINDS.flatMap((kind, kindIndex) =>
  range(MAX_SAMPLERS_PER_KIND).map((index) => ({ id: numberedId(10 * kindIndex + index), kind })),
);

function fullPattern(pattern: number) {
  const notes = SAMPLERS.flatMap(({ id: samplerId, kind }) => {
    const pitches = kind === 'drum' ? [DRUM_PITCH] : range(MAX_NOTES_PER_TRACK / MAX_STEPS);
    return pitches.flatMap((pitch) =>
      range(MAX_STEPS).map((step) => ({ pattern, samplerId, step, pitch })),
    );
  });

  return [
    setPatternLength(pattern, 8),
    ...notes.map((place) => createNote(place, { attack: place.step })),
  ];
}

test('the largest legal song can be saved and restored', { timeout: 240_000 }, async () => {
  const song = await startSong(server);
  await sendEdit(song.creator, song, [
    ...[KICK, BASS].map(deleteSampler),
    ...SAMPLERS.map(({ id, kind }) => createSampler(id, { kind, sampleId: null })),
    ...range(MAX_SLOTS).map((index) =>
      createSlot(numberedId(index), { pattern: 1, position: `a${index}` }),
    ),
  ]);
  for (const pattern of PATTERN_NUMBERS) await sendEdit(song.creator, song, fullPattern(pattern));
  const [saved, versionId] = [await storedContent(server, song), await saveVersion(song)];
  await sendEdit(
    song.creator,
    song,
    SAMPLERS.map(({ id }) => deleteSampler(id)),
  );

  await song.creator.post(`${song.path}/restore`, { versionId });

  expect(saved.notes).toHaveLength(57_344);
  expect(await storedContent(server, song)).toEqual(saved);
});
