import { createNote, type Song } from '@stepjam/core/song';
import { BASS, bassAt, edit, songWith } from '@stepjam/core/test/songs';
import { describe, expect, test } from 'vitest';

import { at, CELL, notesIn, trackIn } from '../../../../../test/strokes.ts';
import type { Path } from '../strokes/grid.ts';
import { rollPitches, rollView } from './rollGeometry.ts';
import { rollStroke, type InstrumentTool } from './rollStrokes.ts';

// The view holds one octave of C minor.
const [C, D, E_FLAT, F, G, A_FLAT] = [60, 62, 63, 65, 67, 68] as const;
const [C_ROW, D_ROW] = [7, 6];

function draw(
  song: Song,
  tool: InstrumentTool,
  path: Path,
  { lengthSteps = 1, firstStep = 0 } = {},
) {
  const track = trackIn(song, BASS);
  const size = { width: 8 * CELL, height: 8 * CELL };
  const { grid } = rollView(rollPitches(track), C, { firstStep, stepCount: 8 }, size);
  const changes = rollStroke({ tool, track, grid, lengthSteps, chordShape: 'triad' }, path);

  return notesIn(edit(song, changes).song, BASS);
}

function note(step: number, lengthSteps = 1, pitch: number = C) {
  return createNote(bassAt(step, pitch), { lengthSteps });
}

describe('drawing', () => {
  test('a tap adds a note of the chosen length', () => {
    expect(draw(songWith(), 'draw', [at(2, D_ROW)], { lengthSteps: 4 })).toMatchObject([
      { step: 2, pitch: D, lengthSteps: 4 },
    ]);
  });

  test('a new note stops at the next one in its row', () => {
    const notes = draw(songWith(note(3)), 'draw', [at(1, C_ROW)], { lengthSteps: 4 });

    expect(notes).toMatchObject([{ step: 1, lengthSteps: 2 }, { step: 3 }]);
  });

  test('a new note stops at the end of the pattern', () => {
    const notes = draw(songWith(), 'draw', [at(6, C_ROW)], { lengthSteps: 4, firstStep: 8 });

    expect(notes).toMatchObject([{ step: 14, lengthSteps: 2 }]);
  });

  test('a tap anywhere on a long note removes it', () => {
    expect(draw(songWith(note(0, 4)), 'draw', [at(3, C_ROW)])).toEqual([]);
  });

  test('a drag paints long notes end to end', () => {
    const notes = draw(songWith(), 'draw', [at(0, C_ROW), at(5, C_ROW)], { lengthSteps: 2 });

    expect(notes.map(({ step }) => step)).toEqual([0, 2, 4]);
  });

  test('a drag along a run of short notes erases them', () => {
    const song = songWith(note(0), note(1), note(2));

    expect(draw(song, 'draw', [at(0, C_ROW), at(2, C_ROW)])).toEqual([]);
  });

  test('a drag up from a note erases instead of stretching', () => {
    const song = songWith(note(0), note(0, 1, D));

    expect(draw(song, 'draw', [at(0, C_ROW), at(0, D_ROW)])).toEqual([]);
  });
});

describe('dragging the end of a note', () => {
  test('lengthens it, even if the finger strays from its row', () => {
    const notes = draw(songWith(note(1)), 'draw', [at(1, C_ROW), at(2, C_ROW), at(4, D_ROW)]);

    expect(notes).toMatchObject([{ step: 1, lengthSteps: 4 }]);
  });

  test('shortens it to no less than a step', () => {
    const notes = draw(songWith(note(2, 4)), 'draw', [at(5, C_ROW), at(0, C_ROW)]);

    expect(notes).toMatchObject([{ step: 2, lengthSteps: 1 }]);
  });

  test('stops at the next note', () => {
    const notes = draw(songWith(note(0), note(3)), 'draw', [at(0, C_ROW), at(6, C_ROW)]);

    expect(notes.map(({ lengthSteps }) => lengthSteps)).toEqual([3, 1]);
  });

  test('carries it on to the next page', () => {
    const notes = draw(songWith(note(6)), 'draw', [at(6, C_ROW), at(7, C_ROW), at(11, C_ROW)]);

    expect(notes).toMatchObject([{ step: 6, lengthSteps: 6 }]);
  });

  test('works on a note that began on the page before', () => {
    const notes = draw(songWith(note(6, 3)), 'draw', [at(0, C_ROW), at(3, C_ROW)], {
      firstStep: 8,
    });

    expect(notes).toMatchObject([{ step: 6, lengthSteps: 6 }]);
  });
});

describe('the velocity tool', () => {
  test('a drag down softens the note by as many points', () => {
    const notes = draw(songWith(note(0, 1, D)), 'velocity', [at(0, D_ROW), at(0, C_ROW)]);

    expect(notes).toMatchObject([{ velocity: 100 - CELL }]);
  });

  test('it adds no note', () => {
    expect(draw(songWith(), 'velocity', [at(0, C_ROW)])).toEqual([]);
  });
});

describe('the chord tool', () => {
  const chord = [note(0), note(0, 1, E_FLAT), note(0, 1, G)];

  test('a tap stacks notes of the scale on the one tapped', () => {
    const notes = draw(songWith(), 'chord', [at(0, D_ROW)]);

    expect(notes.map(({ pitch }) => pitch)).toEqual([D, F, A_FLAT]);
  });

  test('a drag holds the new chord for as far as it goes', () => {
    const notes = draw(songWith(), 'chord', [at(1, C_ROW), at(6, C_ROW)]);

    expect(notes.map(({ lengthSteps }) => lengthSteps)).toEqual([6, 6, 6]);
  });

  test('dragging one end stretches the whole chord', () => {
    const notes = draw(songWith(chord), 'chord', [at(0, C_ROW), at(2, C_ROW)]);

    expect(notes.map(({ lengthSteps }) => lengthSteps)).toEqual([3, 3, 3]);
  });

  test('a tap on one note removes its chord and no other', () => {
    expect(draw(songWith(chord, note(4)), 'chord', [at(0, C_ROW)])).toMatchObject([{ step: 4 }]);
  });
});
