import { PATTERN_NUMBERS, trackOf, type Song, type TrackPlace } from '@stepjam/core/song';

function countNotes(song: Song, tracks: TrackPlace[]): number {
  return tracks.reduce((count, place) => count + trackOf(song, place).size, 0);
}

export function notesInPattern(song: Song, pattern: number): number {
  return countNotes(
    song,
    [...song.samplers.keys()].map((samplerId) => ({ pattern, samplerId })),
  );
}

export function notesOfSampler(song: Song, samplerId: string): number {
  return countNotes(
    song,
    PATTERN_NUMBERS.map((pattern) => ({ pattern, samplerId })),
  );
}
