import { expect, test } from 'vitest';

import { BASS, bassAt, KICK, kickAt, SONG_ID, songWith } from '../../test/songs.ts';
import { createNote, updateSampler, updateSong, type Change } from '../song/index.ts';
import { FADE_FRAMES } from './envelope.ts';
import { MAX_HITS_PER_STEP, voicesOfStep } from './stepVoices.ts';
import { voiceEndFrame } from './voice.ts';

const ONE_SECOND = { frames: 48_000, basePitch: 48, loop: { startFrame: 100, endFrame: 40_000 } };

function firstVoices(...changes: (Change | Change[])[]) {
  const cursor = { pattern: 1, slot: null, step: 0, frame: 0 };
  return voicesOfStep(songWith(...changes), cursor, () => ONE_SECOND);
}

test("an instrument is pitched from its sample's base pitch, and a drum is not", () => {
  const voices = firstVoices(createNote(kickAt(0)), createNote(bassAt(0, 60)));

  expect(voices.map(({ detuneCents }) => detuneCents)).toEqual([0, 1200]);
});

test("swing moves a note's end as well", () => {
  const swung = [updateSong(SONG_ID, { swing: 50 }), updateSampler(BASS, { release: 0 })];

  expect(firstVoices(swung, createNote(bassAt(0, 48))).map(voiceEndFrame)).toEqual([
    7500 + FADE_FRAMES,
  ]);
});

test('each hit of a roll stops the one before, and the last rings out', () => {
  const voices = firstVoices(createNote(kickAt(0), { roll: 2 }));

  expect(voices.map(voiceEndFrame)).toEqual([3000 + FADE_FRAMES, 3000 + 48_000]);
});

test('filters that are wide open are left out', () => {
  expect(firstVoices(createNote(kickAt(0)))).toMatchObject([{ highPass: null, lowPass: null }]);
});

test('crossed trim points play what lies between them', () => {
  const voices = firstVoices(
    updateSampler(KICK, { trimStart: 0.5, trimEnd: 0.25 }),
    createNote(kickAt(0)),
  );

  expect(voices).toMatchObject([{ trim: { startFrame: 12_000, endFrame: 24_000 } }]);
});

test('a trim that cuts into the loop turns it off', () => {
  const voices = firstVoices(updateSampler(BASS, { trimEnd: 0.5 }), createNote(bassAt(0, 48)));

  expect(voices).toMatchObject([{ loop: null }]);
});

test('a mono sampler plays the top note of a chord', () => {
  const chord = [48, 55, 52].map((pitch) => createNote(bassAt(0, pitch)));

  expect(firstVoices(updateSampler(BASS, { mono: true }), chord)).toMatchObject([
    { detuneCents: 700 },
  ]);
});

test('a step with too many hits thins its chords, and keeps every track', () => {
  const cluster = Array.from({ length: 100 }, (_, pitch) => createNote(bassAt(0, pitch)));
  const voices = firstVoices(cluster, createNote(kickAt(0)));

  expect(voices).toHaveLength(MAX_HITS_PER_STEP);
  expect(new Set(voices.map(({ samplerId }) => samplerId))).toEqual(new Set([KICK, BASS]));
});

test('a step that shortening has just hidden is silent', () => {
  const cursor = { pattern: 1, slot: null, step: 20, frame: 0 };

  expect(voicesOfStep(songWith(createNote(bassAt(20, 48))), cursor, () => ONE_SECOND)).toEqual([]);
});
