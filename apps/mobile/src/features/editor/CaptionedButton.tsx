import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { type ColorName, COMPACT_FONT_SCALE } from '../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../ui/Touchable.tsx';

interface Props extends TouchableProps {
  caption: string;
  color?: ColorName;
}

/** An icon or a value above its name. Those in one row share its width. */
export function CaptionedButton({
  caption,
  color = 'quiet',
  children,
  ...props
}: Props): ReactNode {
  return (
    <Touchable aria-label={caption} style={styles.button} {...props}>
      {children}
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
