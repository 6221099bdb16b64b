import { createContext } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { Playhead } from '../../studio/usePlayhead.ts';
import { useProvided } from '../../ui/useProvided.ts';
import type { StepSpan } from './stepSpan.ts';

/** One playhead drives everything in the editor that moves with the music. */
export const PlayheadContext = createContext<DerivedValue<Playhead | null> | null>(null);

/**
 * How many steps into this part of a pattern the music is, or null while it is elsewhere.
 * It counts whole steps, unless it `glides`.
 */
export function usePlayedStep(
  pattern: number,
  { firstStep, stepCount }: StepSpan,
  { glides = false } = {},
): DerivedValue<number | null> {
  const playhead = useProvided(PlayheadContext, 'SongEditor');

  return useDerivedValue(() => {
    const heard = playhead.get();
    if (heard?.pattern !== pattern) return null;

    const step = heard.step - firstStep;
    if (step < 0 || step >= stepCount) return null;
    return glides ? step : Math.floor(step);
  });
}
