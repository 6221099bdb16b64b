import { PATTERN_NUMBERS } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../ui/theme.ts';
import { PatternTile, type PatternTileActions } from './PatternTile.tsx';

interface Props extends PatternTileActions {
  selected?: number;
}

/** The eight patterns in a row. */
export function PatternPicker({ selected, ...actions }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {PATTERN_NUMBERS.map((pattern) => (
        <PatternTile
          key={pattern}
          pattern={pattern}
          isSelected={pattern === selected}
          {...actions}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
});
