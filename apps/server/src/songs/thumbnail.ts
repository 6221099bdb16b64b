import type { Thumbnail } from '@stepjam/core/api/songs';
import {
  PATTERN_NUMBERS,
  STEPS_PER_MEASURE,
  openingMeasure,
  trackOf,
  type NotePlace,
  type Song,
} from '@stepjam/core/song';

const MAX_ROWS = 6;

/** The opening measure of the first pattern that has notes there. */
export function thumbnailOf(song: Song): Thumbnail {
  return openingMeasure(song, shownPattern(song)).slice(0, MAX_ROWS);
}

/** Whether a song's thumbnail may differ from what it was before these notes were changed. */
export function mayChangeThumbnail(song: Song, changedNotes: NotePlace[]): boolean {
  const patterns = new Set(changedNotes.filter(isInOpening).map(({ pattern }) => pattern));
  return patterns.size > 0 && Math.min(...patterns) <= shownPattern(song);
}

/** The last pattern, if none has anything to show. */
function shownPattern(song: Song): number {
  const samplerIds = [...song.samplers.keys()];
  const hasOpening = (pattern: number): boolean =>
    samplerIds.some((samplerId) =>
      [...trackOf(song, { pattern, samplerId }).values()].some(isInOpening),
    );

  return PATTERN_NUMBERS.find(hasOpening) ?? PATTERN_NUMBERS.length;
}

function isInOpening({ step }: NotePlace): boolean {
  return step < STEPS_PER_MEASURE;
}
