import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Dot } from './Dot.tsx';
import { Text } from './Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size, space } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  /** A pill filters a list; a tile picks a page or a track. */
  shape?: 'pill' | 'tile';
  dotColor?: string;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  selected,
  shape = 'pill',
  dotColor,
  trailingIcon: Icon,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      style={[styles.chip, styles[shape], selected && styles.selected, style]}
      {...props}
    >
      {dotColor !== undefined && <Dot color={dotColor} />}
      <Text
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {Icon && <Icon color={colors.text} size={size.smallIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: size.touch,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1.5,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  pill: { paddingHorizontal: space.md, borderRadius: radius.round },
  tile: { paddingHorizontal: space.sm, borderRadius: radius.md },
  selected: { borderColor: colors.text },
  label: { flexShrink: 1 },
});
