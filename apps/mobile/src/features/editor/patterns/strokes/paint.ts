import { createNote, deleteNote, type Change } from '@stepjam/core/song';

import {
  noteCovering,
  notesCovering,
  placeOf,
  type Cell,
  type PatternTrack,
} from '../patternTrack.ts';

/** The first cell decides: from an empty one the stroke adds notes, and from a note it erases. */
export function paint(track: PatternTrack, cells: readonly Cell[], lengthSteps: number): Change[] {
  const startsOnNote = cells[0] && noteCovering(track, cells[0]);
  if (startsOnNote) return notesCovering(track, cells).map(deleteNote);

  const starts: Cell[] = [];
  for (const cell of cells) {
    const overlapsNewNote = starts.some(
      ({ step, pitch }) => pitch === cell.pitch && Math.abs(step - cell.step) < lengthSteps,
    );
    if (!overlapsNewNote && !noteCovering(track, cell)) starts.push(cell);
  }

  return starts.map((cell) => addNote(track, cell, lengthSteps));
}

export function addNote(track: PatternTrack, cell: Cell, wantedSteps: number): Change {
  return createNote(placeOf(track, cell), { lengthSteps: fitLength(track, cell, wantedSteps) });
}

/** As much of a length as fits before the row's next note and the pattern's end. */
export function fitLength(track: PatternTrack, cell: Cell, wantedSteps: number): number {
  const laterSteps = [...track.notes.values()]
    .filter(({ step, pitch }) => pitch === cell.pitch && step > cell.step)
    .map(({ step }) => step);
  const room = Math.min(track.patternSteps, ...laterSteps) - cell.step;

  return Math.max(Math.min(wantedSteps, room), 1);
}
