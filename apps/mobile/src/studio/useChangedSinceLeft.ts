import type { ChangedParts } from '../sync/changedParts.ts';
import type { OpenSong } from '../sync/types.ts';
import { useSongState } from './useSong.ts';

/** The patterns and tracks that others changed while I was away, until I dismiss the news. */
export function useChangedSinceLeft(openSong: OpenSong): ChangedParts | null {
  return useSongState(openSong, ({ absence }) => absence?.changed ?? null);
}
