import type { Sample } from '@stepjam/core/api/samples';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { orThrow } from '../../../api/orThrow.ts';
import { listSamples } from '../../../api/samples.ts';
import { useBuiltinSamples } from '../../../studio/useSamples.ts';
import { useDebounced } from '../../../ui/useDebounced.ts';
import { useMySamples } from '../useMySamples.ts';
import { filterSamples, type SampleFilter } from './filterSamples.ts';

export const SAMPLE_SOURCES = ['builtin', 'mine', 'community'] as const;
export type SampleSource = (typeof SAMPLE_SOURCES)[number];

interface ListedSamples {
  /** Undefined until they have loaded. */
  samples: Sample[] | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Given while another page can be fetched. */
  loadMore?: () => void;
}

export function useSampleList(source: SampleSource, filter: SampleFilter): ListedSamples {
  const { t } = useTranslation('samples');
  const builtin = useBuiltinSamples();
  const mine = useMySamples();
  const community = useCommunitySamples(filter, source === 'community');

  // These two lists are whole on the phone, so they can be searched offline.
  const { data, error, refetch } = source === 'mine' ? mine : builtin;
  const samples = data && filterSamples(data, filter, (category) => t(`shelves.${category}`));

  return source === 'community' ? community : { samples, error, refetch };
}

function useCommunitySamples(
  { search: typed, category }: SampleFilter,
  enabled: boolean,
): ListedSamples {
  const { http } = useAccount();
  const search = useDebounced(typed.trim());

  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: ['community-samples', search, category],
      queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
        orThrow(listSamples(http, { source: 'community', search, category, cursor })),
      initialPageParam: undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      select: ({ pages }) => pages.flatMap(({ samples }) => samples),
      placeholderData: keepPreviousData,
      gcTime: 0,
      enabled,
    },
  );

  function loadMore(): void {
    if (!isFetchingNextPage) void fetchNextPage();
  }

  return { samples: data, error, refetch, loadMore: hasNextPage && !error ? loadMore : undefined };
}
