import type { Song } from '@stepjam/core/song';

export function countNotes(song: Song): number {
  let count = 0;
  for (const track of song.tracks.values()) count += track.size;
  return count;
}
