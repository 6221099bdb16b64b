import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/useServices.ts';
import { showToast } from '../ui/toast.tsx';
import { usePlayer, usePlayerState } from './usePlayer.ts';

/** Ties the player to the phone for as long as someone is signed in. */
export function PlayerEffects(): null {
  const { t } = useTranslation('player');
  const { appSignals, audioFocus, keepAwake } = useServices();
  const player = usePlayer();
  const isPlaying = usePlayerState(({ status }) => status === 'playing');

  useEffect(() => {
    const stopWatchingFocus = audioFocus.onLost(player.interrupt);
    const stopWatchingApp = appSignals.subscribe((signal) => {
      if (signal === 'background') player.interrupt();
    });

    return () => {
      stopWatchingFocus();
      stopWatchingApp();
      player.interrupt();
    };
  }, [appSignals, audioFocus, player]);

  useEffect(() => (isPlaying ? keepAwake() : undefined), [isPlaying, keepAwake]);

  useEffect(
    () =>
      player.store.subscribe((state, previous) => {
        if (state.failedId && !previous.failedId) showToast(t('failed'), { tone: 'error' });
      }),
    [player, t],
  );

  return null;
}
