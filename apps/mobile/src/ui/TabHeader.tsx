import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text.tsx';
import { COMPACT_FONT_SCALE, space } from './theme.ts';

/** The large title of a tab, with its actions as children. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
});
