import { STEPS_PER_BEAT } from '@stepjam/core/music';
import { DEFAULT_NOTE, DRUM_PITCH } from '@stepjam/core/song';

import { usePlayer } from '../../../studio/usePlayer.ts';
import { useSongSamples } from '../../../studio/useSamples.ts';
import type { OpenSong } from '../../../sync/types.ts';

/** Sounds a sampler as it now stands, for one beat, at the pitch that its sample was recorded at. */
export function useAuditionSampler(openSong: OpenSong, samplerId: string): () => void {
  const player = usePlayer();
  const samples = useSongSamples(openSong);

  return () => {
    const { song } = openSong.store.getState();
    const sample = samples.get(song.samplers.get(samplerId)?.sampleId ?? '');
    const place = { pattern: 1, samplerId, step: 0, pitch: sample?.basePitch ?? DRUM_PITCH };

    player.audition(song, [{ ...place, ...DEFAULT_NOTE, lengthSteps: STEPS_PER_BEAT }]);
  };
}
