import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../../../ui/theme.ts';
import type { StepSpan } from '../../stepSpan.ts';
import { usePlayedStep } from '../../usePlayedStep.ts';

interface Props {
  pattern: number;
  page: StepSpan;
  stepWidth: number;
}

export function RollPlayhead({ pattern, page, stepWidth }: Props): ReactNode {
  const playedStep = usePlayedStep(pattern, page, { glides: !useReducedMotion() });

  const position = useAnimatedStyle(() => {
    const step = playedStep.get();
    return { opacity: step === null ? 0 : 1, transform: [{ translateX: (step ?? 0) * stepWidth }] };
  });

  return <Animated.View testID="playhead" style={[styles.line, position]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.text },
});
