import type { Sample } from '@stepjam/core/api/samples';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../account/useAccount.ts';
import { orThrow } from '../../api/orThrow.ts';
import { listSamples } from '../../api/samples.ts';

const MY_SAMPLES_KEY = ['my-samples'];

/** My uploads, newest first. */
export function useMySamples(): UseQueryResult<Sample[]> {
  const { http } = useAccount();

  return useQuery({
    queryKey: MY_SAMPLES_KEY,
    queryFn: () => orThrow(listSamples(http, { source: 'mine' }).map(({ samples }) => samples)),
  });
}

/** Shows a new or changed upload at once. */
export function rememberSample(queryClient: QueryClient, saved: Sample): void {
  changeMySamples(queryClient, (samples) =>
    samples.some(({ id }) => id === saved.id)
      ? samples.map((sample) => (sample.id === saved.id ? saved : sample))
      : [saved, ...samples],
  );
}

export function forgetSample(queryClient: QueryClient, sampleId: string): void {
  changeMySamples(queryClient, (samples) => samples.filter(({ id }) => id !== sampleId));
}

function changeMySamples(queryClient: QueryClient, change: (samples: Sample[]) => Sample[]): void {
  queryClient.setQueryData<Sample[]>(MY_SAMPLES_KEY, (samples = []) => change(samples));
  // Community and the names of tracks show my uploads too.
  void queryClient.invalidateQueries();
}
