import {
  deleteNote,
  hasNotes,
  PATTERN_NUMBERS,
  patternLength,
  patternSteps,
  setPatternLength,
  trackOf,
  type Change,
  type Note,
  type Song,
} from '@stepjam/core/song';

import { stepsOf } from '../../stepSpan.ts';
import { recreateNote } from './recreateNote.ts';

function notesOf(song: Song, pattern: number): Note[] {
  return [...song.samplers.keys()].flatMap((samplerId) => [
    ...trackOf(song, { pattern, samplerId }).values(),
  ]);
}

export function clearPattern(song: Song, pattern: number): Change[] {
  return notesOf(song, pattern).map(deleteNote);
}

/** The first empty pattern after this one, or failing that, before it. */
export function nextEmptyPattern(song: Song, pattern: number): number | undefined {
  const empty = PATTERN_NUMBERS.filter((number) => !hasNotes(song, number));
  return empty.find((number) => number > pattern) ?? empty[0];
}

export function duplicatePattern(song: Song, from: number, to: number): Change[] {
  return [
    setPatternLength(to, patternLength(song, from)),
    ...notesOf(song, from).map((note) => recreateNote({ ...note, pattern: to })),
  ];
}

/** The notes past the end of a pattern that has been shortened. */
export function hiddenNotes(song: Song, pattern: number): Note[] {
  const stepCount = patternSteps(song, pattern);
  return notesOf(song, pattern).filter(({ step }) => step >= stepCount);
}

/** Fills a lengthened pattern with repeats, unless hidden notes have come back into the new part. */
export function repeatNotes(song: Song, pattern: number, oldSteps: number): Change[] {
  const notes = notesOf(song, pattern);
  if (notes.some(({ step }) => step >= oldSteps)) return [];

  const newPart = { firstStep: oldSteps, stepCount: patternSteps(song, pattern) - oldSteps };
  return stepsOf(newPart, oldSteps).flatMap((firstStep) =>
    notes.map((note) => recreateNote({ ...note, step: firstStep + note.step })),
  );
}
