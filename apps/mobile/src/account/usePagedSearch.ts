import {
  keepPreviousData,
  type QueryKey,
  type RefetchOptions,
  useInfiniteQuery,
} from '@tanstack/react-query';
import type { ResultAsync } from 'neverthrow';

import type { ApiFailure } from '../api/failure.ts';
import { orThrow } from '../api/orThrow.ts';
import { useDebounced } from '../ui/useDebounced.ts';

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface PagedSearch<Item> {
  /** Names the list and its filters, without the typed text. */
  queryKey: QueryKey;
  typed: string;
  fetchPage: (query: { search: string; cursor?: string }) => ResultAsync<Page<Item>, ApiFailure>;
  enabled?: boolean;
}

export interface SearchResults<Item> {
  /** Of all the pages so far. Undefined until the first has loaded. */
  items: Item[] | undefined;
  error: Error | null;
  refetch: (options?: RefetchOptions) => Promise<unknown>;
  /** Given while another page can be fetched. */
  loadMore?: () => void;
}

/** Searches on the server once typing pauses. The last results stay until the next arrive. */
export function usePagedSearch<Item>({
  queryKey,
  typed,
  fetchPage,
  enabled,
}: PagedSearch<Item>): SearchResults<Item> {
  const search = useDebounced(typed.trim());
  const query = useInfiniteQuery({
    queryKey: [...queryKey, search],
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      orThrow(fetchPage({ search, cursor })),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    gcTime: 0,
    enabled,
  });
  const { data: items, error, refetch, hasNextPage, isFetchingNextPage } = query;

  function loadMore(): void {
    if (!isFetchingNextPage) void query.fetchNextPage();
  }

  return { items, error, refetch, loadMore: hasNextPage && !error ? loadMore : undefined };
}
