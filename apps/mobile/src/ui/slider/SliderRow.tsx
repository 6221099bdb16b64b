import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text.tsx';
import { colors, COMPACT_FONT_SCALE } from '../theme.ts';
import { Slider, type SliderProps } from './Slider.tsx';
import { useSliderNameWidth } from './useSliderNameWidth.ts';

interface Props extends SliderProps {
  /** A shorter name to show, where the screen already says whose control this is. */
  title?: string;
  /** Greys out a value that comes from somewhere else. */
  inherited?: boolean;
}

/** A slider between its name and its value. */
export function SliderRow({ title, inherited = false, color, ...slider }: Props): ReactNode {
  const nameWidth = useSliderNameWidth();

  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        variant="detail"
        color="quiet"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: nameWidth }}
      >
        {title ?? slider.label}
      </Text>
      <Slider color={inherited ? colors.faint : color} {...slider} />
      <Text
        aria-hidden
        variant="detail"
        color={inherited ? 'quiet' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {slider.valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { width: 62, textAlign: 'right' },
});
