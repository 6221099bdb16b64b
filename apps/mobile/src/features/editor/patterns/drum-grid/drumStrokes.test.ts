import { createNote, type Song } from '@stepjam/core/song';
import { edit, KICK, kickAt, songWith } from '@stepjam/core/test/songs';
import { describe, expect, test } from 'vitest';

import { at, CELL, notesIn, stepsIn, trackIn } from '../../../../../test/strokes.ts';
import type { Path } from '../strokes/grid.ts';
import { drumGrid } from './drumGeometry.ts';
import { drumStroke, type DrumTool } from './drumStrokes.ts';

function draw(song: Song, tool: DrumTool, path: Path, firstStep = 0) {
  const grid = drumGrid(firstStep, { width: 8 * CELL, height: 2 * CELL });
  return edit(song, drumStroke({ tool, track: trackIn(song, KICK), grid }, path)).song;
}

function kicksOn(...steps: number[]) {
  return songWith(steps.map((step) => createNote(kickAt(step))));
}

describe('drawing', () => {
  test('a tap on the second row adds a hit in the second half of the measure', () => {
    expect(stepsIn(draw(kicksOn(), 'draw', [at(2, 1)]), KICK)).toEqual([10]);
  });

  test('a tap on a later page lands in that measure', () => {
    expect(stepsIn(draw(kicksOn(), 'draw', [at(2, 1)], 16), KICK)).toEqual([26]);
  });

  test('a tap on a hit removes it', () => {
    expect(stepsIn(draw(kicksOn(0, 4), 'draw', [at(4, 0)]), KICK)).toEqual([0]);
  });

  test('a quick drag paints the pads between the points that were reported', () => {
    expect(stepsIn(draw(kicksOn(), 'draw', [at(1, 0), at(5, 0)]), KICK)).toEqual([1, 2, 3, 4, 5]);
  });

  test('a drag from an empty pad spares the hits that it crosses', () => {
    const song = songWith(createNote(kickAt(1), { velocity: 40 }));
    const notes = notesIn(draw(song, 'draw', [at(0, 0), at(2, 0)]), KICK);

    expect(notes.map(({ velocity }) => velocity)).toEqual([100, 40, 100]);
  });

  test('a drag from a hit only erases', () => {
    expect(stepsIn(draw(kicksOn(0, 2, 7), 'draw', [at(0, 0), at(4, 0)]), KICK)).toEqual([7]);
  });

  test('doubling back does not toggle a pad again', () => {
    const song = draw(kicksOn(), 'draw', [at(0, 0), at(2, 0), at(0, 0)]);

    expect(stepsIn(song, KICK)).toEqual([0, 1, 2]);
  });

  test('a finger that runs off the side does not wrap into the next row', () => {
    expect(stepsIn(draw(kicksOn(), 'draw', [at(6, 0), at(11, 0)]), KICK)).toEqual([6, 7]);
  });
});

describe('the velocity tool', () => {
  test('a tap low on an empty pad adds a ghost note', () => {
    const song = draw(kicksOn(), 'velocity', [at(3, 0.25)]);

    expect(notesIn(song, KICK)).toMatchObject([{ step: 3, velocity: 32 }]);
  });

  test('a rising slope makes a crescendo of the hits that are there, and adds none', () => {
    const song = draw(kicksOn(0, 3, 6), 'velocity', [at(0, 0.4), at(7, -0.4)]);

    expect(notesIn(song, KICK).map(({ velocity }) => velocity)).toEqual(
      [20, 63, 106].map((about) => expect.closeTo(about, -1)),
    );
  });

  test('a drag down past its row leaves the row below alone, and stops short of silence', () => {
    const song = draw(kicksOn(0, 8), 'velocity', [at(0, 0), at(0, 1)]);

    expect(notesIn(song, KICK).map(({ velocity }) => velocity)).toEqual([10, 100]);
  });
});

describe('the roll tool', () => {
  test.each([
    [1, 2],
    [2, 3],
    [3, 4],
    [4, 1],
  ])('a tap takes a step of %i hits to %i', (before, after) => {
    const song = songWith(createNote(kickAt(0), { roll: before }));

    expect(notesIn(draw(song, 'roll', [at(0, 0)]), KICK)).toMatchObject([{ roll: after }]);
  });

  test('a drag gives every pad the roll of its first', () => {
    const song = songWith(createNote(kickAt(0), { roll: 2 }), createNote(kickAt(2)));
    const notes = notesIn(draw(song, 'roll', [at(0, 0), at(2, 0)]), KICK);

    expect(notes.map(({ roll }) => roll)).toEqual([3, 3, 3]);
  });
});
