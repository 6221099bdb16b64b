import type { Sampler, Song } from '../song/index.ts';

/** Whether mute and solo let a track be heard. Mute wins over solo. */
export function isAudible(song: Pick<Song, 'samplers'>, sampler: Sampler): boolean {
  if (sampler.muted) return false;
  return sampler.solo || [...song.samplers.values()].every((other) => !other.solo);
}
