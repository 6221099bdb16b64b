import { STEPS_PER_MEASURE } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../../ui/theme.ts';
import { useProvided } from '../../../ui/useProvided.ts';
import { PlayheadContext } from '../usePlayedStep.ts';

/** A bar that crosses the foot of a slot while the slot is heard. */
export function SlotProgress({ index, measures }: { index: number; measures: number }): ReactNode {
  const playhead = useProvided(PlayheadContext, 'SongEditor');
  const steps = measures * STEPS_PER_MEASURE;

  const played = useAnimatedStyle(() => {
    const heard = playhead.get();
    return { transform: [{ scaleX: heard?.slotIndex === index ? heard.step / steps : 0 }] };
  });

  return <Animated.View style={[styles.bar, played]} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 4,
    transformOrigin: 'left',
    backgroundColor: colors.accent,
  },
});
