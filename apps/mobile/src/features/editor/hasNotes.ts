import { trackOf, type Song } from '@stepjam/core/song';

/** Hidden notes count too. */
export function hasNotes(song: Song, pattern: number): boolean {
  return [...song.samplers.keys()].some(
    (samplerId) => trackOf(song, { pattern, samplerId }).size > 0,
  );
}
