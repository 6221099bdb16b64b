import { expect, test } from 'vitest';

import { arrange, slotId } from '../../test/arrange.ts';
import { SONG_ID, songWith } from '../../test/songs.ts';
import { updateSlot, updateSong } from '../song/index.ts';
import { advanceCursor, moveCursor, startCursor } from './cursor.ts';

const lastStepOfFirstSlot = { pattern: 1, slot: { id: slotId(0), index: 0 }, step: 15, frame: 0 };

test('an hour of steps drifts by far less than a frame', () => {
  const song = songWith(updateSong(SONG_ID, { bpm: 133 }));
  let cursor = startCursor(song, { pattern: 1 }, 0);

  for (let step = 0; cursor && step < 133 * 4 * 60; step++) cursor = advanceCursor(song, cursor);

  expect(cursor?.frame).toBeCloseTo(3600 * 48_000, 2);
});

test('a cursor past the end of a shortened pattern keeps its place in the measure', () => {
  const cursor = { pattern: 1, slot: null, step: 37, frame: 0 };

  expect(advanceCursor(songWith(), cursor)?.step).toBe(6);
});

test('a slot that is moved while it plays is followed by its new neighbour', () => {
  const song = songWith(arrange(1, 2, 3), updateSlot(slotId(0), { position: 'b01V' }));

  expect(advanceCursor(song, lastStepOfFirstSlot)?.pattern).toBe(3);
});

test('a slot that is given another pattern plays it at once', () => {
  const cursor = { ...lastStepOfFirstSlot, step: 4 };

  expect(advanceCursor(songWith(arrange(2)), cursor)).toMatchObject({ pattern: 2, step: 5 });
});

test('the arrangement ends after its last pattern', () => {
  expect(advanceCursor(songWith(arrange(1, 0)), lastStepOfFirstSlot)).toBeNull();
});

test('moving to a slot starts it from its first step', () => {
  const moved = moveCursor(songWith(arrange(1, 2)), lastStepOfFirstSlot, { fromSlot: 1 });

  expect(moved).toMatchObject({ pattern: 2, step: 0 });
});
