import { orderedNotes, trackOf, type Song } from '@stepjam/core/song';

import { patternTrack } from '../src/features/editor/patterns/patternTrack.ts';

/** The side of a cell in the tests of tools. */
export const CELL = 44;

/** The middle of a cell, counted from the top left. */
export function at(column: number, row: number) {
  return { x: (column + 0.5) * CELL, y: (row + 0.5) * CELL };
}

export function trackIn(song: Song, samplerId: string) {
  const track = patternTrack(song, { pattern: 1, samplerId });
  if (!track) throw new Error('The song has no such sampler.');

  return track;
}

export function notesIn(song: Song, samplerId: string, pattern = 1) {
  return orderedNotes(trackOf(song, { pattern, samplerId }));
}

export function stepsIn(song: Song, samplerId: string, pattern = 1) {
  return notesIn(song, samplerId, pattern).map(({ step }) => step);
}
