import {
  createNote,
  RANGES,
  updateNote,
  type Change,
  type Note,
  type NoteFields,
} from '@stepjam/core/song';

import { noteCovering, placeOf, type Cell, type PatternTrack } from '../patternTrack.ts';
import { cellAt, cellsAlong, rowAt, trace, type Grid, type Path } from '../strokes/grid.ts';
import { paint } from '../strokes/paint.ts';
import { velocityAt } from '../strokes/velocity.ts';

export const DRUM_TOOLS = ['draw', 'velocity', 'roll'] as const;
export type DrumTool = (typeof DRUM_TOOLS)[number];

interface Setting {
  tool: DrumTool;
  track: PatternTrack;
  grid: Grid;
}

export function drumStroke(setting: Setting, path: Path): Change[] {
  switch (setting.tool) {
    case 'draw':
      return paint(setting.track, cellsAlong(setting.grid, path), 1);
    case 'velocity':
      return drawVelocities(setting, path);
    case 'roll':
      return drawRolls(setting, path);
  }
}

/**
 * Each hit takes the height at which the finger last crossed it, so a slope draws a crescendo.
 * A stroke that stays on one empty pad puts a hit there: a ghost note takes one tap.
 */
function drawVelocities({ track, grid }: Setting, path: Path): Change[] {
  const [start] = path;
  const row = rowAt(grid, start);
  const { pitch } = cellAt(grid, start);

  const velocities = new Map(
    trace(path).map(({ x, y }) => [cellAt(grid, { x, y: start.y }).step, velocityAt(grid, row, y)]),
  );

  return [...velocities]
    .filter(([step]) => velocities.size === 1 || noteCovering(track, { step, pitch }))
    .map(([step, velocity]) => putHit(track, { step, pitch }, { velocity }));
}

/** The first pad moves on to its next roll, and the rest of the stroke takes the same. */
function drawRolls({ track, grid }: Setting, path: Path): Change[] {
  const roll = nextRoll(noteCovering(track, cellAt(grid, path[0])));
  return cellsAlong(grid, path).map((cell) => putHit(track, cell, { roll }));
}

/** Two, three and four hits, then one again. */
function nextRoll(note: Note | undefined): number {
  return ((note?.roll ?? 1) % RANGES.roll.max) + 1;
}

function putHit(track: PatternTrack, cell: Cell, fields: NoteFields): Change {
  const note = noteCovering(track, cell);
  return note ? updateNote(note, fields) : createNote(placeOf(track, cell), fields);
}
