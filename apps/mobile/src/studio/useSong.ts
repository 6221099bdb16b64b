import type { Song } from '@stepjam/core/song';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import type { OpenSong, SongState } from '../sync/types.ts';

type IsEqual<T> = (a: T, b: T) => boolean;

/** Renders again only when the selected value changes. */
export function useSongState<T>(
  openSong: OpenSong,
  select: (state: SongState) => T,
  isEqual?: IsEqual<T>,
): T {
  return useStoreWithEqualityFn(openSong.store, select, isEqual);
}

/** Selects from the song as it is seen and heard. */
export function useSong<T>(openSong: OpenSong, select: (song: Song) => T, isEqual?: IsEqual<T>): T {
  return useSongState(openSong, (state) => select(state.song), isEqual);
}
