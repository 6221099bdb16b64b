import { expect, test } from 'vitest';

import { arrange } from '../../test/arrange.ts';
import { songWith } from '../../test/songs.ts';
import { setPatternLength } from '../song/index.ts';
import { arrangementSeconds, playedSlots, slotStartSeconds } from './arrangement.ts';

const song = songWith(setPatternLength(2, 4), arrange(1, 0, 2, 0, 0));

test('trailing empty slots are not played', () => {
  expect(playedSlots(song).map(({ pattern }) => pattern)).toEqual([1, 0, 2]);
});

test('an arrangement of only empty slots is empty', () => {
  expect(playedSlots(songWith(arrange(0, 0)))).toEqual([]);
});

test('an empty slot lasts one measure', () => {
  expect([0, 1, 2, 3].map((index) => slotStartSeconds(song, index))).toEqual([0, 2, 4, 12]);
});

test('the arrangement ends with its last pattern', () => {
  expect(arrangementSeconds(song)).toBe(12);
});
