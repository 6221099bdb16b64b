import {
  deleteNote,
  hasNotes,
  notesOfPattern,
  PATTERN_NUMBERS,
  patternLength,
  patternSteps,
  setPatternLength,
  type Change,
  type Note,
  type Song,
} from '@stepjam/core/song';

import { stepsOf } from '../../stepSpan.ts';
import { recreateNote } from './recreateNote.ts';

export function clearPattern(song: Song, pattern: number): Change[] {
  return notesOfPattern(song, pattern).map(deleteNote);
}

/** The first empty pattern after this one, or failing that, before it. */
export function nextEmptyPattern(song: Song, pattern: number): number | undefined {
  const empty = PATTERN_NUMBERS.filter((number) => !hasNotes(song, number));
  return empty.find((number) => number > pattern) ?? empty[0];
}

export function duplicatePattern(song: Song, from: number, to: number): Change[] {
  return [
    setPatternLength(to, patternLength(song, from)),
    ...notesOfPattern(song, from).map((note) => recreateNote({ ...note, pattern: to })),
  ];
}

/** The notes past the end of a pattern that has been shortened. */
export function hiddenNotes(song: Song, pattern: number): Note[] {
  const stepCount = patternSteps(song, pattern);
  return notesOfPattern(song, pattern).filter(({ step }) => step >= stepCount);
}

/** Fills a lengthened pattern with repeats, unless hidden notes have come back into the new part. */
export function repeatNotes(song: Song, pattern: number, oldSteps: number): Change[] {
  const notes = notesOfPattern(song, pattern);
  if (notes.some(({ step }) => step >= oldSteps)) return [];

  const newPart = { firstStep: oldSteps, stepCount: patternSteps(song, pattern) - oldSteps };
  return stepsOf(newPart, oldSteps).flatMap((firstStep) =>
    notes.map((note) => recreateNote({ ...note, step: firstStep + note.step })),
  );
}
