import { scalePitches, SEMITONES_PER_OCTAVE } from '@stepjam/core/music';
import { clamp, DRUM_PITCH, RANGES, type Note, type Sampler } from '@stepjam/core/song';

import type { StepSpan } from '../../stepSpan.ts';
import { endStep, notesStartingIn, wholePattern, type PatternTrack } from '../patternTrack.ts';
import { COLUMN_COUNT, inset, type Box, type Grid, type Size } from '../strokes/grid.ts';

const MIN_ROW_COUNT = 4;
const ROW_POINTS = 44;
const NOTE_MARGIN = 2;

/** The part of the roll that is in view. */
export interface RollView {
  /** The pitch of every row that it can scroll to, from the top down. */
  pitches: readonly number[];
  topRow: number;
  page: StepSpan;
  grid: Grid;
}

/** The scale, and a row for each note that has been left outside it. Highest first. */
export function rollPitches(track: PatternTrack): number[] {
  const { rootNote, mode } = track.sampler;
  const inScale = scalePitches(rootNote, mode, RANGES.pitch.min, RANGES.pitch.max);
  const played = notesStartingIn(track, wholePattern(track)).map(({ pitch }) => pitch);

  return [...new Set([...inScale, ...played])].sort((a, b) => b - a);
}

/** The view rests on a pitch, not a row, so that it stays put when rows come and go. */
export function rollView(
  pitches: readonly number[],
  bottomPitch: number,
  page: StepSpan,
  size: Size,
): RollView {
  const width = size.width / COLUMN_COUNT;
  // A phone too narrow for cells of full size gets square ones.
  const rowsThatFit = Math.floor(size.height / clamp(width, { min: 1, max: ROW_POINTS }));
  const rowCount = Math.max(rowsThatFit, MIN_ROW_COUNT);

  const rowsDownToBottom = pitches.filter((pitch) => pitch >= bottomPitch).length;
  const topRow = Math.max(rowsDownToBottom - rowCount, 0);

  const grid: Grid = {
    rowCount,
    cellSize: { width, height: size.height / rowCount },
    cellOf: (column, row) => ({
      step: page.firstStep + column,
      pitch: pitches[topRow + row] ?? RANGES.pitch.min,
    }),
  };
  return { pitches, topRow, page, grid };
}

/** The pitch that the view rests on once `topRow` is at its top. */
export function bottomPitchAt({ pitches, grid }: RollView, topRow: number): number {
  const bottomRow = Math.min(Math.max(topRow, 0) + grid.rowCount, pitches.length) - 1;
  return pitches[bottomRow] ?? RANGES.pitch.min;
}

/** Measured from the top of the whole roll. A note held across pages runs off the sides. */
export function noteBox({ pitches, page, grid }: RollView, track: PatternTrack, note: Note): Box {
  const { width, height } = grid.cellSize;
  const x = (note.step - page.firstStep) * width;
  const y = pitches.indexOf(note.pitch) * height;

  return inset({ x, y, width: (endStep(track, note) - note.step) * width, height }, NOTE_MARGIN);
}

/** The root nearest to the pitch that was recorded, where a bass sounds like a bass. */
export function homePitch({ rootNote }: Sampler, basePitch: number | null | undefined): number {
  const octaves = Math.round(((basePitch ?? DRUM_PITCH) - rootNote) / SEMITONES_PER_OCTAVE);
  return clamp(rootNote + octaves * SEMITONES_PER_OCTAVE, RANGES.pitch);
}

/** The bottom pitch that brings a track's notes into view. Undefined if all are there already. */
export function pitchRevealing(track: PatternTrack, view: RollView): number | undefined {
  const inView = pitchesInView(view);
  const played = notesStartingIn(track, wholePattern(track)).map(({ pitch }) => pitch);

  return played.every((pitch) => inView.includes(pitch)) ? undefined : Math.min(...played);
}

export function pitchesInView({ pitches, topRow, grid }: RollView): number[] {
  return pitches.slice(topRow, topRow + grid.rowCount);
}

export function isRoot(pitch: number, { rootNote }: Sampler): boolean {
  return (pitch - rootNote) % SEMITONES_PER_OCTAVE === 0;
}
