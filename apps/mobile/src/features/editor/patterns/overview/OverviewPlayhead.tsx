import { STEPS_PER_MEASURE } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../../../ui/theme.ts';
import type { StepSpan } from '../../stepSpan.ts';
import { usePlayedStep } from '../../usePlayedStep.ts';
import { STEP_COLUMNS } from './layout.ts';

const STEP_PERCENT = 100 / STEPS_PER_MEASURE;

export function OverviewPlayhead({
  pattern,
  measure,
}: {
  pattern: number;
  measure: StepSpan;
}): ReactNode {
  const playedStep = usePlayedStep(pattern, measure);

  const position = useAnimatedStyle(() => {
    const step = playedStep.get();
    return { opacity: step === null ? 0 : 0.2, left: `${(step ?? 0) * STEP_PERCENT}%` };
  });

  return (
    <View style={styles.columns}>
      <Animated.View style={[styles.light, position]} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { ...STEP_COLUMNS, pointerEvents: 'none' },
  light: { flex: 1, width: `${STEP_PERCENT}%`, borderRadius: 4, backgroundColor: colors.text },
});
