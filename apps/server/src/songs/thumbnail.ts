import type { Thumbnail } from '@stepjam/core/api/songs';
import { PATTERN_NUMBERS, openingMeasure, type Song } from '@stepjam/core/song';

const MAX_ROWS = 6;

/** The opening measure of the first pattern that has notes there. */
export function thumbnailOf(song: Song): Thumbnail {
  for (const pattern of PATTERN_NUMBERS) {
    const rows = openingMeasure(song, pattern);
    if (rows.length > 0) return rows.slice(0, MAX_ROWS);
  }

  return [];
}
