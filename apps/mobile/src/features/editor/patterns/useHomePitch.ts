import { DRUM_PITCH, type Sampler } from '@stepjam/core/song';

import { useSongSamples } from '../../../studio/useSamples.ts';
import { useEditor } from '../useEditor.ts';
import { homePitch } from './piano-roll/rollGeometry.ts';

/** The row that a track starts from while it has no notes. */
export function useHomePitch(sampler: Sampler): number {
  const samples = useSongSamples(useEditor().openSong);
  const sample = sampler.sampleId === null ? undefined : samples.get(sampler.sampleId);

  return sampler.kind === 'drum' ? DRUM_PITCH : homePitch(sampler, sample?.basePitch);
}
