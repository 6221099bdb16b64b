import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { initialOf } from './initialOf.ts';
import { Text } from './Text.tsx';
import { colors, radius } from './theme.ts';

/** A person: an outline with their initial. Whatever holds it says their name. */
export function Avatar({ name, size = 32 }: { name: string; size?: number }): ReactNode {
  const fontSize = Math.round(size * 0.45);

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {initialOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.text,
    backgroundColor: colors.line,
  },
});
