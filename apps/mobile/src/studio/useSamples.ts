import type { Sample } from '@stepjam/core/api/samples';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { useAccount } from '../account/useAccount.ts';
import { sampleIdsOf } from '../audio/samples/songSounds.ts';
import type { OpenSong } from '../sync/types.ts';
import { builtinSamplesQuery, sampleQuery } from './sampleQueries.ts';
import { useSong, useSongState } from './useSong.ts';

export function useBuiltinSamples(): UseQueryResult<Sample[]> {
  return useQuery(builtinSamplesQuery(useAccount().http));
}

/** The details known so far of the samples that a song uses, and of any that it once did, by id. */
export function useSongSamples(
  openSong: OpenSong,
  formerIds: readonly string[] = [],
): ReadonlyMap<string, Sample> {
  const { http } = useAccount();
  const sampleIds = useSong(
    openSong,
    (song) => [...new Set([...sampleIdsOf(song), ...formerIds])],
    shallow,
  );
  const { data: library, isPending } = useBuiltinSamples();

  const builtins = useMemo(
    () => library?.filter(({ id }) => sampleIds.includes(id)) ?? [],
    [library, sampleIds],
  );

  const uploadIds = sampleIds.filter((sampleId) => !builtins.some(({ id }) => id === sampleId));
  const uploads = useQueries({
    queries: uploadIds.map((id) => ({ ...sampleQuery(http, id), enabled: !isPending })),
    combine: knownSamples,
  });

  return useMemo(
    () => new Map([...builtins, ...uploads].map((sample) => [sample.id, sample])),
    [builtins, uploads],
  );
}

/** The samples that are gone or could not be downloaded. Their tracks are silent. */
export function useFailedSampleIds(): ReadonlySet<string> {
  return useStore(useAccount().samples.failedIds);
}

/** Keeps a song's sounds ready, and on the phone for when it is offline. Reconnecting retries. */
export function usePreloadSamples(openSong: OpenSong): void {
  const { samples } = useAccount();
  const sampleIds = useSong(openSong, sampleIdsOf, shallow);
  const isOffline = useSongState(openSong, (state) => state.isOffline);

  useEffect(() => {
    for (const sampleId of sampleIds) void samples.load(sampleId);
  }, [samples, sampleIds, isOffline]);
}

function knownSamples(results: UseQueryResult<Sample | null>[]): Sample[] {
  return results.flatMap(({ data }) => data ?? []);
}
