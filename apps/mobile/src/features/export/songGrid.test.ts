import { type Change, createNote, setPatternLength, setSlotMute } from '@stepjam/core/song';
import { arrange, slotId } from '@stepjam/core/test/arrange';
import { bassAt, KICK, kickAt, songWith } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { songGrid } from './songGrid.ts';

/** The lanes of a song whose first pattern is one measure long, with an x where a track plays. */
function lanesOf(...changes: (Change | Change[])[]) {
  const song = songWith(setPatternLength(1, 1), ...changes);
  return songGrid(song).map(({ cells }) => cells.map((plays) => (plays ? 'x' : '.')).join(''));
}

test('a short song is drawn step by step', () => {
  expect(lanesOf(createNote(kickAt(0)), createNote(kickAt(6)), arrange(1))).toEqual([
    'x.....x.........',
  ]);
});

test('a held note covers its length, up to the end of its pattern', () => {
  expect(lanesOf(createNote(bassAt(12, 36), { lengthSteps: 8 }), arrange(1, 1))).toEqual([
    '............xxxx............xxxx',
  ]);
});

test('a long song shares each cell between several steps', () => {
  expect(lanesOf(createNote(kickAt(3)), arrange(1, 1, 0, 1))).toEqual([
    '.x.......x...............x......',
  ]);
});

test('a track is dark in a slot that mutes it', () => {
  const mute = setSlotMute(slotId(0), KICK, true);

  expect(lanesOf(createNote(kickAt(0)), arrange(1, 1), mute)).toEqual([
    '................x...............',
  ]);
});
