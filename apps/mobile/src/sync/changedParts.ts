import {
  patternLength,
  PATTERN_NUMBERS,
  trackKey,
  trackOf,
  type Song,
  type Track,
} from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';

export interface ChangedParts {
  /** Patterns with other notes or another length. */
  patterns: ReadonlySet<number>;
  /** Samplers that are new or set differently. */
  samplerIds: ReadonlySet<string>;
  /** Tracks with other notes, by `trackKey`. */
  tracks: ReadonlySet<string>;
}

export function changedParts(before: Song, after: Song): ChangedParts {
  const samplerIds = [...new Set([...before.samplers.keys(), ...after.samplers.keys()])];
  const tracks = PATTERN_NUMBERS.flatMap((pattern) =>
    samplerIds.map((samplerId) => ({ pattern, samplerId })),
  ).filter((place) => !haveSameNotes(trackOf(before, place), trackOf(after, place)));
  const patterns = PATTERN_NUMBERS.filter(
    (pattern) =>
      patternLength(before, pattern) !== patternLength(after, pattern) ||
      tracks.some((place) => place.pattern === pattern),
  );

  return {
    patterns: new Set(patterns),
    samplerIds: new Set(
      samplerIds.filter((id) => !isEqual(before.samplers.get(id), after.samplers.get(id))),
    ),
    tracks: new Set(tracks.map(trackKey)),
  };
}

function haveSameNotes(a: Track, b: Track): boolean {
  if (a === b) return true;
  return a.size === b.size && [...a].every(([cell, note]) => isEqual(note, b.get(cell)));
}
