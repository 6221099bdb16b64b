import { MAX_STEPS } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radius } from '../../ui/theme.ts';
import { usePlayedStep } from './usePlayedStep.ts';

interface Props {
  pattern: number;
  firstStep?: number;
  stepCount?: number;
}

/** A bar at the foot of a tile, lit while its pattern, or a part of it, is heard. */
export function PlayingMark({ pattern, firstStep = 0, stepCount = MAX_STEPS }: Props): ReactNode {
  const step = usePlayedStep(pattern, { firstStep, stepCount });
  const lit = useAnimatedStyle(() => ({ opacity: step.get() === null ? 0 : 1 }));

  return <Animated.View style={[styles.mark, lit]} />;
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: 5,
    alignSelf: 'center',
    width: 14,
    height: 3,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
