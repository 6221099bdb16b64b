import { clamp, type Range } from '@stepjam/core/song';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../IconButton.tsx';
import { Text } from '../Text.tsx';
import { colors, space } from '../theme.ts';
import { Slider } from './Slider.tsx';
import { linearStops } from './sliderStops.ts';

interface Props {
  label: string;
  value: number;
  range: Range;
  format: (value: number) => string;
  /** Called all through a drag, and with null if the system cancels it. */
  onSlide?: (value: number | null) => void;
  onChange: (value: number) => void;
  testID?: string;
}

/** A whole number in a form: the slider gets near it, and the buttons make it exact. */
export function SliderField({
  label,
  value,
  range,
  format,
  onSlide,
  onChange,
  testID,
}: Props): ReactNode {
  const { t } = useTranslation();
  const stops = useMemo(() => linearStops(range), [range]);
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;

  function slide(next: number | null): void {
    setDragged(next);
    onSlide?.(next);
  }

  function commit(next: number): void {
    setDragged(null);
    onChange(clamp(next, range));
  }

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.row}>
        <Text variant="label" color="quiet">
          {label}
        </Text>
        <Text variant="label">{format(shown)}</Text>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t('decrease', { name: label })}
          disabled={value <= range.min}
          style={styles.nudge}
          onPress={() => commit(value - 1)}
        />
        <Slider
          label={label}
          value={shown}
          valueText={format(shown)}
          stops={stops}
          testID={testID}
          onSlide={slide}
          onCommit={commit}
        />
        <IconButton
          icon={Plus}
          label={t('increase', { name: label })}
          disabled={value >= range.max}
          style={styles.nudge}
          onPress={() => commit(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.sm },
  nudge: { backgroundColor: colors.raised },
});
