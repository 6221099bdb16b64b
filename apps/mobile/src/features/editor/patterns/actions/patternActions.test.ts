import { createNote, PATTERN_NUMBERS, patternLength, setPatternLength } from '@stepjam/core/song';
import { BASS, bassAt, edit, KICK, kickAt, songWith } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { stepsIn } from '../../../../../test/strokes.ts';
import {
  clearPattern,
  duplicatePattern,
  hiddenNotes,
  nextEmptyPattern,
  repeatNotes,
} from './patternActions.ts';

const BEAT = songWith(setPatternLength(1, 4), createNote(kickAt(0)), createNote(bassAt(6, 60)));

function songUsing(patterns: readonly number[]) {
  return songWith(patterns.map((pattern) => createNote(kickAt(0, pattern))));
}

test('a duplicate has the length and the notes of every track', () => {
  const { song } = edit(BEAT, duplicatePattern(BEAT, 1, 3));

  expect(patternLength(song, 3)).toBe(4);
  expect([stepsIn(song, KICK, 3), stepsIn(song, BASS, 3)]).toEqual([[0], [6]]);
});

test('a duplicate goes to the next empty pattern', () => {
  expect(nextEmptyPattern(songUsing([2, 3]), 2)).toBe(4);
});

test('a duplicate of the last pattern goes to the first empty one', () => {
  expect(nextEmptyPattern(songUsing([1, 8]), 8)).toBe(2);
});

test('a full song has nowhere to put a duplicate', () => {
  expect(nextEmptyPattern(songUsing(PATTERN_NUMBERS), 1)).toBeUndefined();
});

test('clearing a pattern spares the others', () => {
  const before = songUsing([1, 2]);
  const { song } = edit(before, clearPattern(before, 1));

  expect([stepsIn(song, KICK, 1), stepsIn(song, KICK, 2)]).toEqual([[], [0]]);
});

test('the hidden notes start on the first step past the end', () => {
  const song = songWith(createNote(kickAt(15)), createNote(kickAt(16)));

  expect(hiddenNotes(song, 1)).toMatchObject([{ step: 16 }]);
});

test('one measure repeats through the three that were added', () => {
  expect(stepsIn(edit(BEAT, repeatNotes(BEAT, 1, 16)).song, BASS)).toEqual([6, 22, 38, 54]);
});

test('nothing is repeated over hidden notes that have come back', () => {
  expect(repeatNotes(edit(BEAT, createNote(kickAt(20))).song, 1, 16)).toEqual([]);
});
