import { useStore } from 'zustand';

import { useAccount } from '../account/useAccount.ts';

/** How many edits of one song, or of all, have yet to reach the server. */
export function useUnsentCount(songId?: string): number {
  return useStore(useAccount().sync.unsent, (counts) =>
    songId === undefined
      ? Object.values(counts).reduce((sum, count) => sum + count, 0)
      : (counts[songId] ?? 0),
  );
}
