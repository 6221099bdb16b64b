import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, trackColor } from '../theme.ts';

const ROWS = [
  { color: trackColor({ kind: 'drum', slot: 1 }), steps: 'x..x.x..' },
  { color: trackColor({ kind: 'drum', slot: 3 }), steps: '..x...x.' },
  { color: trackColor({ kind: 'instrument', slot: 1 }), steps: 'xx..x..x' },
];

/** The app's emblem: eight steps of a beat. */
export function BeatPicture({ maxWidth }: { maxWidth?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.rows, { maxWidth }]}>
      {ROWS.map(({ color, steps }) => (
        <View key={color} style={styles.row}>
          {[...steps].map((mark, step) => (
            <View key={step} style={[styles.cell, mark === 'x' && { backgroundColor: color }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { width: '100%', gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  cell: { flex: 1, aspectRatio: 1, borderRadius: radius.sm, backgroundColor: colors.raised },
});
