import { isInScale } from '@stepjam/core/music';
import { MODES } from '@stepjam/core/song';
import { expect, test } from 'vitest';

import { CHORD_SHAPES, chordPitches } from './chords.ts';

const C_MAJOR = { rootNote: 60, mode: 'ionian' } as const;

test('the seventh chord on G in C major is G7', () => {
  expect(chordPitches(C_MAJOR, 67, 'seventh')).toEqual([67, 71, 74, 77]);
});

test('a chord at the top of the range leaves out what does not fit', () => {
  expect(chordPitches(C_MAJOR, 124, 'triad')).toEqual([124, 127]);
});

test.each(MODES)('every chord stays in D %s, whichever key it starts from', (mode) => {
  const pitches = Array.from({ length: 12 }, (_, key) => 60 + key).flatMap((lowest) =>
    CHORD_SHAPES.flatMap((shape) => chordPitches({ rootNote: 62, mode }, lowest, shape)),
  );

  expect(pitches.filter((pitch) => !isInScale(pitch, 62, mode))).toEqual([]);
});
