import type { Sampler } from '@stepjam/core/song';

import { useFailedSampleIds } from '../../../studio/useSamples.ts';

/** Whether a track has no sound, or one that could not be loaded. */
export function useLacksSound({ sampleId }: Sampler): boolean {
  const failedIds = useFailedSampleIds();
  return sampleId === null || failedIds.has(sampleId);
}
