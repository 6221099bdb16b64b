import { useIsFocused } from '@react-navigation/native';
import type { SongSummary } from '@stepjam/core/api/songs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SONG_LIST_KEY } from '../../account/queryKeys.ts';
import { useAccount } from '../../account/useAccount.ts';
import { orThrow } from '../../api/orThrow.ts';
import { listSongs } from '../../api/songs.ts';

const REFRESH_EVERY_MS = 30_000;

/** Refreshes whenever the list comes back into view, and again once a closed song has synced. */
export function useSongList(): UseQueryResult<SongSummary[]> {
  const { http, sync } = useAccount();
  const isFocused = useIsFocused();

  const query = useQuery({
    queryKey: SONG_LIST_KEY,
    queryFn: () => orThrow(listSongs(http)),
    refetchInterval: isFocused && REFRESH_EVERY_MS,
  });
  const { refetch } = query;

  useEffect(() => {
    if (!isFocused) return;

    void refetch();
    return sync.songsClosed.subscribe(() => void refetch());
  }, [isFocused, refetch, sync]);

  return query;
}
