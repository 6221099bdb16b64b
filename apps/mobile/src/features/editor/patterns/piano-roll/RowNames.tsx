import { isInScale } from '@stepjam/core/music';
import type { Sampler } from '@stepjam/core/song';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNoteNames } from '../../../../i18n/useNoteNames.ts';
import { Text } from '../../../../ui/Text.tsx';
import { colors } from '../../../../ui/theme.ts';
import { isRoot } from './rollGeometry.ts';

interface Props {
  sampler: Sampler;
  pitches: readonly number[];
  rowHeight: number;
}

export const RowNames = memo(function RowNames({ sampler, pitches, rowHeight }: Props): ReactNode {
  const { pitchName } = useNoteNames();

  return pitches.map((pitch) => {
    const isRootRow = isRoot(pitch, sampler);
    const isOutside = !isInScale(pitch, sampler.rootNote, sampler.mode);

    return (
      <View key={pitch} style={[styles.row, { height: rowHeight }, isRootRow && styles.root]}>
        <Text
          variant="caption"
          color={isRootRow ? 'text' : 'quiet'}
          allowFontScaling={false}
          numberOfLines={1}
          style={isOutside && styles.outside}
        >
          {pitchName(pitch, sampler)}
        </Text>
      </View>
    );
  });
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', justifyContent: 'center' },
  root: { backgroundColor: colors.raised },
  outside: { textDecorationLine: 'line-through' },
});
