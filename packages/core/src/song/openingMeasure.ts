import { STEPS_PER_MEASURE } from './limits.ts';
import type { Sampler } from './schemas.ts';
import { orderedSamplers, trackOf, type Song, type Track } from './song.ts';

export interface MeasureRow extends Pick<Sampler, 'kind' | 'slot'> {
  /** Bit `n` is set if step `n` has a note. */
  steps: number;
}

/** What a thumbnail shows of a pattern: a row for each track that plays in its first measure. */
export function openingMeasure(song: Song, pattern: number): MeasureRow[] {
  const rows = orderedSamplers(song).map(({ id, kind, slot }) => ({
    kind,
    slot,
    steps: openingSteps(trackOf(song, { pattern, samplerId: id })),
  }));
  return rows.filter(({ steps }) => steps !== 0);
}

function openingSteps(track: Track): number {
  let steps = 0;
  for (const { step } of track.values()) {
    if (step < STEPS_PER_MEASURE) steps |= 1 << step;
  }
  return steps;
}
