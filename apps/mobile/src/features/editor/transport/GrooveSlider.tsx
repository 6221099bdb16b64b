import type { Groove } from '@stepjam/core/music';
import { RANGES, updateSong } from '@stepjam/core/song';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/IconButton.tsx';
import { Slider } from '../../../ui/Slider.tsx';
import { linearStops } from '../../../ui/sliderStops.ts';
import { Text } from '../../../ui/Text.tsx';
import { colors, space } from '../../../ui/theme.ts';
import { useEditor } from '../useEditor.ts';

const STOPS = { bpm: linearStops(RANGES.bpm), swing: linearStops(RANGES.swing) };

/** The slider gets near a value, and the buttons beside it land on it. */
export function GrooveSlider({ field, value }: { field: keyof Groove; value: number }): ReactNode {
  const { t } = useTranslation('editor');
  const { openSong } = useEditor();
  const valueText = t(`groove.${field}.value`, { value });

  function slide(next: number | null): void {
    openSong.draft(next === null ? null : [updateSong(openSong.id, { [field]: next })]);
  }

  function commit(next: number): void {
    openSong.edit([updateSong(openSong.id, { [field]: next })]);
  }

  return (
    <View style={styles.setting}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="strong">{t(`groove.${field}.name`)}</Text>
          <Text variant="detail" color="quiet">
            {t(`groove.${field}.hint`)}
          </Text>
        </View>
        <Text variant="display">{valueText}</Text>
      </View>

      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={t(`groove.${field}.less`)}
          disabled={value <= RANGES[field].min}
          onPress={() => commit(value - 1)}
          style={styles.nudge}
        />
        <Slider
          label={t(`groove.${field}.name`)}
          value={value}
          valueText={valueText}
          stops={STOPS[field]}
          color={colors.accent}
          testID={`${field}-slider`}
          onSlide={slide}
          onCommit={commit}
        />
        <IconButton
          icon={Plus}
          label={t(`groove.${field}.more`)}
          disabled={value >= RANGES[field].max}
          onPress={() => commit(value + 1)}
          style={styles.nudge}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: space.sm, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
  nudge: { backgroundColor: colors.raised },
});
