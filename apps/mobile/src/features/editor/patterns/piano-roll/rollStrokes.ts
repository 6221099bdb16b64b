import { deleteNote, updateNote, type Change, type Note } from '@stepjam/core/song';

import { endStep, noteCovering, notesStartingIn, type PatternTrack } from '../patternTrack.ts';
import { cellAt, cellsAlong, endOf, rowAt, type Grid, type Path } from '../strokes/grid.ts';
import { addNote, fitLength, paint } from '../strokes/paint.ts';
import { drawnVelocity, velocityAt } from '../strokes/velocity.ts';
import { chordPitches, type ChordShape } from './chords.ts';

export const INSTRUMENT_TOOLS = ['draw', 'velocity', 'chord'] as const;
export type InstrumentTool = (typeof INSTRUMENT_TOOLS)[number];

interface Setting {
  tool: InstrumentTool;
  track: PatternTrack;
  grid: Grid;
  /** Of the notes that the stroke adds. */
  lengthSteps: number;
  chordShape: ChordShape;
}

export function rollStroke(setting: Setting, path: Path): Change[] {
  const { tool, track, grid, lengthSteps } = setting;
  const note = noteCovering(track, cellAt(grid, path[0]));

  switch (tool) {
    case 'draw':
      if (note && pullsEnd(setting, note, path)) return stretch(setting, [note], path);
      return paint(track, cellsAlong(grid, path), lengthSteps);

    case 'velocity':
      return note ? [updateNote(note, { velocity: pulledVelocity(grid, note, path) })] : [];

    case 'chord':
      return note ? editChord(setting, note, path) : addChord(setting, path);
  }
}

/** The length that a stroke gives its notes, if it is one that pulls their end. */
export function pulledLength(tool: InstrumentTool, changes: readonly Change[]): number | undefined {
  const pulled = changes.find(({ op }) => op === 'update' || tool === 'chord');
  const lengthSteps = pulled?.fields.lengthSteps;

  return typeof lengthSteps === 'number' ? lengthSteps : undefined;
}

/** It lies beyond the grid once a page has turned under the finger. */
function stepReached(grid: Grid, path: Path): number {
  return grid.cellOf(Math.floor(endOf(path).x / grid.cellSize.width), 0).step;
}

/** A drag that sets off sideways from a note's last cell, where its end has somewhere to go. */
function pullsEnd({ track, grid }: Setting, note: Note, [start, next]: Path): boolean {
  const end = endStep(track, note);
  if (!next || cellAt(grid, start).step !== end - 1) return false;

  const dx = next.x - start.x;
  if (Math.abs(dx) < Math.abs(next.y - start.y)) return false;

  const canShrink = end - note.step > 1;
  const canGrow = !noteCovering(track, { step: end, pitch: note.pitch });
  return canShrink || (canGrow && dx > 0);
}

function stretch({ track, grid }: Setting, notes: readonly Note[], path: Path): Change[] {
  const lastStep = stepReached(grid, path);

  return notes.map((note) =>
    updateNote(note, { lengthSteps: fitLength(track, note, lastStep + 1 - note.step) }),
  );
}

/** A tap fills the note up to the finger. A row is low, so a drag moves it by one a point instead. */
function pulledVelocity(grid: Grid, note: Note, path: Path): number {
  const [start] = path;
  if (path.length === 1) return velocityAt(grid, rowAt(grid, start), start.y);

  return drawnVelocity(note.velocity + start.y - endOf(path).y);
}

/** A drag holds the new chord for as far as it goes. */
function addChord({ track, grid, lengthSteps, chordShape }: Setting, path: Path): Change[] {
  const { step, pitch: lowest } = cellAt(grid, path[0]);
  const draggedSteps = stepReached(grid, path) + 1 - step;
  const wantedSteps = path.length === 1 ? lengthSteps : draggedSteps;

  return chordPitches(track.sampler, lowest, chordShape).map((pitch) =>
    addNote(track, { step, pitch }, wantedSteps),
  );
}

/** Stretches or removes all the notes that start together. */
function editChord(setting: Setting, note: Note, path: Path): Change[] {
  const chord = notesStartingIn(setting.track, { firstStep: note.step, stepCount: 1 });
  return pullsEnd(setting, note, path) ? stretch(setting, chord, path) : chord.map(deleteNote);
}
