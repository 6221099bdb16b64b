import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import type { HeardStep, PlayerState } from '../audio/types.ts';
import { usePlayer } from './usePlayer.ts';

/** Stopping just short of the next step keeps the playhead inside the pattern on its last one. */
const END_OF_STEP = 0.999;

/** `step` includes the fraction of it that has gone by. */
export type Playhead = Pick<HeardStep, 'pattern' | 'slotIndex' | 'step'>;

/** Where the player is in `id`, or null. It is told of each step, and glides on the UI thread. */
export function usePlayhead(id: string): DerivedValue<Playhead | null> {
  const { store } = usePlayer();
  const heard = useSharedValue<HeardStep | null>(null);
  const progress = useSharedValue(0);

  useEffect(() => {
    let shown: HeardStep | null | undefined;

    function follow({ playable, heardStep }: PlayerState): void {
      const step = playable?.id === id ? heardStep : null;
      if (step === shown) return;

      shown = step;
      heard.set(step);
      if (!step) return;

      const duration = step.durationMs * (1 - step.progress);
      progress.set(Math.min(step.progress, END_OF_STEP));
      // With reduced motion it would jump to the step's end, ahead of the sound.
      progress.set(
        withTiming(END_OF_STEP, {
          duration,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    follow(store.getState());
    return store.subscribe(follow);
  }, [store, id, heard, progress]);

  return useDerivedValue(() => {
    const step = heard.get();
    if (!step) return null;

    return { pattern: step.pattern, slotIndex: step.slotIndex, step: step.step + progress.get() };
  });
}
