import { useEffect } from 'react';

import { oneAtATime } from '../../sync/oneAtATime.ts';
import type { OpenSong } from '../../sync/types.ts';

const GATHER_MS = 500;

/** Refetches a list after the song has moved on: once for a burst, and one fetch at a time. */
export function useLiveRefetch({ store }: OpenSong, refetch: () => Promise<unknown>): void {
  useEffect(() => {
    const refetchInTurn = oneAtATime(refetch);
    let timer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = store.subscribe(({ version, isOffline }, previous) => {
      if (version === previous.version && isOffline === previous.isOffline) return;

      timer ??= setTimeout(() => {
        timer = undefined;
        void refetchInTurn();
      }, GATHER_MS);
    });

    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, refetch]);
}
