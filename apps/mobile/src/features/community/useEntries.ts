import { useFocusEffect } from '@react-navigation/native';
import type { CommunityEntry } from '@stepjam/core/api/community';
import { useCallback } from 'react';

import { useAccount } from '../../account/useAccount.ts';
import { type SearchResults, usePagedSearch } from '../../account/usePagedSearch.ts';
import { listCommunity } from '../../api/community.ts';

export const FILTERS = ['all', 'song', 'render'] as const;
export type Filter = (typeof FILTERS)[number];

/** The pages that have been fetched so far. They refresh whenever the tab comes back into view. */
export function useEntries(filter: Filter, typed: string): SearchResults<CommunityEntry> {
  const { http } = useAccount();
  const kind = filter === 'all' ? undefined : filter;

  const results = usePagedSearch({
    queryKey: ['community', kind],
    typed,
    fetchPage: (query) =>
      listCommunity(http, { ...query, kind }).map((page) => ({ ...page, items: page.entries })),
  });
  const { refetch } = results;

  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return results;
}
