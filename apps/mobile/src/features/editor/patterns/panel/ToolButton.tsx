import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, size, space } from '../../../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../../../ui/Touchable.tsx';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  selected?: boolean;
  /** A press opens a menu. */
  hasChoices?: boolean;
  narrow?: boolean;
}

export function ToolButton({
  icon: Icon,
  label,
  selected,
  hasChoices,
  narrow,
  ...props
}: Props): ReactNode {
  const ink = selected ? 'accent' : 'quiet';

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      style={[styles.tool, narrow && styles.narrow]}
      {...props}
    >
      <Icon color={colors[ink]} size={size.smallIcon} />
      <Text
        variant={selected ? 'label' : 'detail'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {hasChoices && <ChevronDown color={colors[ink]} size={12} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  narrow: { flex: 0.7 },
  label: { flexShrink: 1, fontSize: 13 },
});
