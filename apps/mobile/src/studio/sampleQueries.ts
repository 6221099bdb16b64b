import type { Sample } from '@stepjam/core/api/samples';
import type { QueryClient } from '@tanstack/react-query';

import type { Http } from '../api/http.ts';
import { orThrow } from '../api/orThrow.ts';
import { getSample, listBuiltinSamples } from '../api/samples.ts';

const MINUTE_MS = 60_000;

interface SampleQuery<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
  staleTime: number;
}

export function builtinSamplesQuery(http: Http): SampleQuery<Sample[]> {
  return {
    queryKey: ['builtin-samples'],
    queryFn: () => orThrow(listBuiltinSamples(http)),
    staleTime: 60 * MINUTE_MS,
  };
}

export function sampleQuery(http: Http, sampleId: string): SampleQuery<Sample | null> {
  return {
    queryKey: ['sample', sampleId],
    queryFn: () => orThrow(getSample(http, sampleId)),
    staleTime: MINUTE_MS,
  };
}

/** A sample's details, without asking the server if this phone already knows them. */
export async function findSample(
  queryClient: QueryClient,
  http: Http,
  sampleId: string,
): Promise<Sample> {
  const query = sampleQuery(http, sampleId);
  const builtins = queryClient.getQueryData<Sample[]>(builtinSamplesQuery(http).queryKey);

  const sample =
    builtins?.find(({ id }) => id === sampleId) ??
    queryClient.getQueryData<Sample | null>(query.queryKey) ??
    (await queryClient.fetchQuery({ ...query, staleTime: 0 }));

  if (!sample) throw new Error('The sample is gone');
  return sample;
}
