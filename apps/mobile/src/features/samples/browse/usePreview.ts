import { useFocusEffect } from '@react-navigation/native';
import type { Sample } from '@stepjam/core/api/samples';
import { useCallback } from 'react';

import type { PlayerState } from '../../../audio/types.ts';
import { usePlayer } from '../../../studio/usePlayer.ts';

function isPreviewing({ playable }: PlayerState): boolean {
  return playable?.kind === 'sample';
}

/** Plays a sample under its own id, or stops it if it is playing. Leaving the screen stops it too. */
export function usePreview(): (sample: Sample) => void {
  const player = usePlayer();

  useFocusEffect(
    useCallback(
      () => () => {
        if (isPreviewing(player.store.getState())) player.stop();
      },
      [player],
    ),
  );

  return (sample) => {
    if (player.store.getState().playable?.id === sample.id) player.stop();
    else player.play({ id: sample.id, kind: 'sample', sample });
  };
}
