import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from './theme.ts';

/** Keeps a screen's main action under the thumb. Its line shows where the scrolling part ends. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
