import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../account/useAccount.ts';
import type { Player, PlayerState, PlayStatus } from '../audio/types.ts';

export function usePlayer(): Player {
  return useAccount().player;
}

/** Renders again only when the selected value changes. */
export function usePlayerState<T>(select: (state: PlayerState) => T): T {
  return useStore(usePlayer().store, select);
}

/** `stopped` also while the player is busy with something else. */
export function usePlayStatus(id: string): PlayStatus {
  return usePlayerState(({ playable, status }) => (playable?.id === id ? status : 'stopped'));
}

/** Stops the player when the component goes away, if it is still playing this. */
export function useStopOnLeave(id: string): void {
  const player = usePlayer();

  useEffect(
    () => () => {
      if (player.store.getState().playable?.id === id) player.stop();
    },
    [player, id],
  );
}
