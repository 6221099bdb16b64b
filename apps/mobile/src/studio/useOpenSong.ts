import { useEffect } from 'react';

import { useAccount } from '../account/useAccount.ts';
import type { OpenSong } from '../sync/types.ts';

/** Keeps the song connected while the component is mounted. Read from it with `useSong`. */
export function useOpenSong(songId: string): OpenSong {
  const openSong = useAccount().sync.song(songId);

  useEffect(() => openSong.hold(), [openSong]);

  return openSong;
}
