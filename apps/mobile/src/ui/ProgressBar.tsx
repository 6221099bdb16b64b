import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from './theme.ts';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  testID?: string;
}

export function ProgressBar({ label, fraction, testID }: Props): ReactNode {
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
});
