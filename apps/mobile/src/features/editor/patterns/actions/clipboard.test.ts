import { createNote, setPatternLength } from '@stepjam/core/song';
import { BASS, bassAt, edit, KICK, kickAt, songWith } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { notesIn, stepsIn, trackIn } from '../../../../../test/strokes.ts';
import type { StepSpan } from '../../stepSpan.ts';
import { copySpan, pasteClip } from './clipboard.ts';

const FIRST_MEASURE = { firstStep: 0, stepCount: 16 };
const SECOND_MEASURE = { firstStep: 16, stepCount: 16 };
const WHOLE_TRACK = { firstStep: 0, stepCount: 32 };

const SONG = songWith(
  setPatternLength(1, 2),
  createNote(kickAt(2), { velocity: 50, roll: 3, attack: 200 }),
  createNote(kickAt(21)),
  [60, 63, 67].map((pitch) => createNote(bassAt(4, pitch))),
);

function copyAndPaste(from: string, copied: StepSpan, to: string, replaced: StepSpan, pitch = 60) {
  const clip = copySpan(trackIn(SONG, from), copied);
  return edit(SONG, pasteClip(trackIn(SONG, to), replaced, clip, pitch)).song;
}

test('a pasted measure replaces the one that was there', () => {
  expect(stepsIn(copyAndPaste(KICK, SECOND_MEASURE, KICK, FIRST_MEASURE), KICK)).toEqual([5, 21]);
});

test('a pasted note keeps its velocity, roll and overrides', () => {
  const song = copyAndPaste(KICK, FIRST_MEASURE, KICK, SECOND_MEASURE);

  expect(notesIn(song, KICK)[1]).toMatchObject({ step: 18, velocity: 50, roll: 3, attack: 200 });
});

test('a measure pasted over a whole track repeats', () => {
  expect(stepsIn(copyAndPaste(KICK, FIRST_MEASURE, KICK, WHOLE_TRACK), KICK)).toEqual([2, 18]);
});

test('a track pasted over a measure is cut to fit', () => {
  expect(stepsIn(copyAndPaste(KICK, WHOLE_TRACK, KICK, SECOND_MEASURE), KICK)).toEqual([2, 18]);
});

test('a kick pasted into a bass holds one pitch from each hit to the next', () => {
  expect(notesIn(copyAndPaste(KICK, WHOLE_TRACK, BASS, WHOLE_TRACK, 36), BASS)).toMatchObject([
    { step: 2, pitch: 36, lengthSteps: 19 },
    { step: 21, pitch: 36, lengthSteps: 11 },
  ]);
});

test('a chord pasted into a drum becomes one hit', () => {
  expect(stepsIn(copyAndPaste(BASS, WHOLE_TRACK, KICK, WHOLE_TRACK), KICK)).toEqual([4]);
});
