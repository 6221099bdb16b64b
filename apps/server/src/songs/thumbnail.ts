import type { Thumbnail } from '@stepjam/core/api/songs';
import {
  PATTERN_NUMBERS,
  STEPS_PER_MEASURE,
  orderedSamplers,
  trackOf,
  type Song,
  type Track,
} from '@stepjam/core/song';

const MAX_ROWS = 6;

/** The opening measure of the first pattern that has notes there. */
export function thumbnailOf(song: Song): Thumbnail {
  const samplers = orderedSamplers(song);
  const rows: Thumbnail = [];

  for (const pattern of PATTERN_NUMBERS) {
    for (const { id, kind, slot } of samplers) {
      const steps = firstMeasureOf(trackOf(song, { pattern, samplerId: id }));
      if (steps !== 0) rows.push({ kind, slot, steps });
      if (rows.length === MAX_ROWS) break;
    }

    if (rows.length > 0) break;
  }

  return rows;
}

function firstMeasureOf(track: Track): number {
  let steps = 0;
  for (const { step } of track.values()) {
    if (step < STEPS_PER_MEASURE) steps |= 1 << step;
  }
  return steps;
}
