import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, radius } from '../../../../ui/theme.ts';
import type { StepSpan } from '../../stepSpan.ts';
import { usePlayedStep } from '../../usePlayedStep.ts';
import { COLUMN_COUNT, type Size } from '../strokes/grid.ts';
import { PAD_MARGIN } from './drumGeometry.ts';

interface Props {
  pattern: number;
  measure: StepSpan;
  cellSize: Size;
}

/** A ring round the pad that is being heard. */
export function DrumPlayhead({ pattern, measure, cellSize }: Props): ReactNode {
  const { width, height } = cellSize;
  const playedStep = usePlayedStep(pattern, measure);

  const position = useAnimatedStyle(() => {
    const step = playedStep.get();
    const column = (step ?? 0) % COLUMN_COUNT;
    const row = Math.floor((step ?? 0) / COLUMN_COUNT);

    return {
      opacity: step === null ? 0 : 1,
      transform: [{ translateX: column * width }, { translateY: row * height }],
    };
  });

  return <Animated.View testID="playhead" style={[styles.ring, cellSize, position]} />;
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: radius.md + PAD_MARGIN,
    borderWidth: PAD_MARGIN,
    borderColor: colors.text,
  },
});
