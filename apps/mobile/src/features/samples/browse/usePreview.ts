import { useFocusEffect } from '@react-navigation/native';
import type { Sample } from '@stepjam/core/api/samples';
import { useCallback } from 'react';

import { usePlayer } from '../../../studio/usePlayer.ts';

/**
 * Plays a sample under its own id, or stops it if it is playing. A song is never interrupted: the
 * sample sounds over it. Leaving the screen silences the sample.
 */
export function usePreview(): (sample: Sample) => void {
  const player = usePlayer();

  useFocusEffect(
    useCallback(
      () => () => {
        player.soundOver(null);
        if (player.store.getState().playable?.kind === 'sample') player.stop();
      },
      [player],
    ),
  );

  return (sample) => {
    const { playable } = player.store.getState();

    if (playable?.kind === 'song') player.soundOver(sample);
    else if (playable?.id === sample.id) player.stop();
    else player.play({ id: sample.id, kind: 'sample', sample });
  };
}
