import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius } from '../../ui/theme.ts';

/** Marks what others changed since I left. Whatever holds it says so to a screen reader. */
export function ChangedMark({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <View style={[styles.mark, style]} />;
}

const styles = StyleSheet.create({
  mark: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.ground,
    backgroundColor: colors.accent,
  },
});
