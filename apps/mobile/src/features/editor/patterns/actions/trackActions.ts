import { isInScale, SEMITONES_PER_OCTAVE } from '@stepjam/core/music';
import {
  cellKey,
  clamp,
  createNote,
  deleteNote,
  RANGES,
  updateNote,
  type Change,
  type Note,
  type Range,
  type Sampler,
} from '@stepjam/core/song';

import { stepsOf } from '../../stepSpan.ts';
import { notesStartingIn, placeOf, wholePattern, type PatternTrack } from '../patternTrack.ts';
import { recreateNote } from './recreateNote.ts';

type Direction = 1 | -1;
type Interval = 'semitone' | 'scaleStep' | 'octave';

export function clearTrack(track: PatternTrack): Change[] {
  return [...track.notes.values()].map(deleteNote);
}

/** Leaves one row with a note every so many steps. Those that were there keep their settings. */
export function fillRow(track: PatternTrack, pitch: number, everySteps: number): Change[] {
  const span = wholePattern(track);
  const between = notesStartingIn(track, span).filter(
    (note) => note.pitch === pitch && note.step % everySteps !== 0,
  );
  const lengthSteps = track.sampler.kind === 'drum' ? 1 : everySteps;

  return [
    ...between.map(deleteNote),
    ...stepsOf(span, everySteps).map((step) =>
      createNote(placeOf(track, { step, pitch }), { lengthSteps }),
    ),
  ];
}

/** Moves every note by a step. One that falls off an end comes round to the other. */
export function shiftTrack(track: PatternTrack, direction: Direction): Change[] {
  const { patternSteps } = track;
  const notes = notesStartingIn(track, wholePattern(track));
  const moved = notes.map((note) => ({
    ...note,
    step: (note.step + direction + patternSteps) % patternSteps,
  }));

  return replaceNotes(notes, moved);
}

/** No changes at all, if a note would leave the range or land on another. */
export function transposeTrack(
  track: PatternTrack,
  interval: Interval,
  direction: Direction,
): Change[] {
  const notes = [...track.notes.values()];
  const leapOf = (note: Note): number => semitones(track.sampler, note.pitch, interval, direction);

  return track.sampler.kind === 'drum' ? retuneHits(notes, leapOf) : movePitches(notes, leapOf);
}

function semitones(
  { rootNote, mode }: Sampler,
  pitch: number,
  interval: Interval,
  direction: Direction,
): number {
  if (interval === 'octave') return direction * SEMITONES_PER_OCTAVE;

  // No mode has a gap of more than a tone.
  const skipsOne = interval === 'scaleStep' && !isInScale(pitch + direction, rootNote, mode);
  return skipsOne ? 2 * direction : direction;
}

function retuneHits(notes: readonly Note[], leapOf: (note: Note) => number): Change[] {
  const retuned = notes.map((note) => ({ ...note, pitchOffset: note.pitchOffset + leapOf(note) }));
  if (!retuned.every(({ pitchOffset }) => isWithin(pitchOffset, RANGES.pitchOffset))) return [];

  return retuned.map((note) => updateNote(note, { pitchOffset: note.pitchOffset }));
}

function movePitches(notes: readonly Note[], leapOf: (note: Note) => number): Change[] {
  const moved = notes.map((note) => ({ ...note, pitch: note.pitch + leapOf(note) }));
  const survivors = moved.filter(({ pitch }) => isWithin(pitch, RANGES.pitch)).map(cellKey);

  return new Set(survivors).size === notes.length ? replaceNotes(notes, moved) : [];
}

/** All the old notes go first, because a new one may take the place of another. */
function replaceNotes(old: readonly Note[], moved: readonly Note[]): Change[] {
  return [...old.map(deleteNote), ...moved.map(recreateNote)];
}

function isWithin(value: number, range: Range): boolean {
  return clamp(value, range) === value;
}
