import { useFocusEffect } from '@react-navigation/native';
import type { CommunityEntry } from '@stepjam/core/api/community';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '../../account/useAccount.ts';
import { listCommunity } from '../../api/community.ts';
import { orThrow } from '../../api/orThrow.ts';
import { useDebounced } from '../../ui/useDebounced.ts';

export const FILTERS = ['all', 'song', 'render'] as const;
export type Filter = (typeof FILTERS)[number];

/** The pages that have been fetched so far. They refresh whenever the tab comes back into view. */
export function useEntries(
  filter: Filter,
  typed: string,
): UseInfiniteQueryResult<CommunityEntry[]> {
  const { http } = useAccount();
  const search = useDebounced(typed.trim());
  const kind = filter === 'all' ? undefined : filter;

  const query = useInfiniteQuery({
    queryKey: ['community', kind, search],
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      orThrow(listCommunity(http, { kind, search, cursor })),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { refetch } = query;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return query;
}
