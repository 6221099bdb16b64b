import { scalePitches } from '@stepjam/core/music';
import { RANGES, type Sampler } from '@stepjam/core/song';

export const CHORD_SHAPES = ['triad', 'seventh', 'ninth', 'suspended', 'power'] as const;
export type ChordShape = (typeof CHORD_SHAPES)[number];

/** Counted in notes of the scale, so a chord is major or minor as its place in the scale asks. */
const DEGREES: Record<ChordShape, readonly number[]> = {
  triad: [0, 2, 4],
  seventh: [0, 2, 4, 6],
  ninth: [0, 2, 4, 6, 8],
  suspended: [0, 3, 4],
  power: [0, 4, 7],
};

/** The chord whose lowest note is `pitch`, or the next one up that is in the scale. */
export function chordPitches(
  { rootNote, mode }: Pick<Sampler, 'rootNote' | 'mode'>,
  pitch: number,
  shape: ChordShape,
): number[] {
  const upwards = scalePitches(rootNote, mode, pitch, RANGES.pitch.max);
  return DEGREES[shape].flatMap((degree) => upwards[degree] ?? []);
}
