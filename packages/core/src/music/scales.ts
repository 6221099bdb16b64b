import type { Mode } from '../song/index.ts';

export const SEMITONES_PER_OCTAVE = 12;

/** Semitones above the root. */
const INTERVALS: Record<Mode, readonly number[]> = {
  ionian: [0, 2, 4, 5, 7, 9, 11],
  dorian: [0, 2, 3, 5, 7, 9, 10],
  phrygian: [0, 1, 3, 5, 7, 8, 10],
  lydian: [0, 2, 4, 6, 7, 9, 11],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
  aeolian: [0, 2, 3, 5, 7, 8, 10],
  locrian: [0, 1, 3, 5, 6, 8, 10],
};

export function isInScale(pitch: number, root: number, mode: Mode): boolean {
  const remainder = (pitch - root) % SEMITONES_PER_OCTAVE;
  const interval = (remainder + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
  return INTERVALS[mode].includes(interval);
}

/** The scale's pitches from `low` to `high`, both included, rising. */
export function scalePitches(root: number, mode: Mode, low: number, high: number): number[] {
  const pitches = Array.from({ length: high - low + 1 }, (_, index) => low + index);
  return pitches.filter((pitch) => isInScale(pitch, root, mode));
}
