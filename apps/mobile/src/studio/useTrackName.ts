import type { Sampler } from '@stepjam/core/song';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenSong } from '../sync/types.ts';
import { useSongSamples } from './useSamples.ts';

type NamedSampler = Pick<Sampler, 'kind' | 'sampleId'>;

/** A track goes by the name of its sound, or by its kind until that name is known. */
export function useTrackName(
  openSong: OpenSong,
  formerSampleIds?: readonly string[],
): (sampler: NamedSampler) => string {
  const { t } = useTranslation('music');
  const samples = useSongSamples(openSong, formerSampleIds);

  return useCallback(
    ({ kind, sampleId }) =>
      sampleId === null ? t('noSound') : (samples.get(sampleId)?.name ?? t(`kinds.${kind}`)),
    [samples, t],
  );
}
