import type { Sample } from '@stepjam/core/api/samples';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { type SearchResults, usePagedSearch } from '../../../account/usePagedSearch.ts';
import { listSamples } from '../../../api/samples.ts';
import { useBuiltinSamples } from '../../../studio/useSamples.ts';
import { useMySamples } from '../useMySamples.ts';
import { filterSamples, type SampleFilter } from './filterSamples.ts';

export const SAMPLE_SOURCES = ['builtin', 'mine', 'community'] as const;
export type SampleSource = (typeof SAMPLE_SOURCES)[number];

export function useSampleList(source: SampleSource, filter: SampleFilter): SearchResults<Sample> {
  const { t } = useTranslation('samples');
  const { http } = useAccount();
  const { category } = filter;

  const builtin = useBuiltinSamples();
  const mine = useMySamples();
  const community = usePagedSearch({
    queryKey: ['community-samples', category],
    typed: filter.search,
    fetchPage: (query) =>
      listSamples(http, { ...query, source: 'community', category }).map((page) => ({
        ...page,
        items: page.samples,
      })),
    enabled: source === 'community',
  });

  // These two lists are whole on the phone, so they can be searched offline.
  const { data, error, refetch } = source === 'mine' ? mine : builtin;
  const items = data && filterSamples(data, filter, (shelf) => t(`shelves.${shelf}`));

  return source === 'community' ? community : { items, error, refetch };
}
