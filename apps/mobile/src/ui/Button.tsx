import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Text } from './Text.tsx';
import { colors, COMPACT_FONT_SCALE, MAX_FONT_SCALE, radius, size, space } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

const VARIANTS = {
  primary: { fill: colors.accent, ink: 'ground' },
  secondary: { fill: colors.line, ink: 'text' },
  danger: { fill: colors.raised, ink: 'danger' },
  link: { fill: 'transparent', ink: 'accent' },
  plain: { fill: 'transparent', ink: 'text' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary` button at most. */
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  compact?: boolean;
  /** Shows a spinner, and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'secondary',
  icon: Icon,
  compact = false,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { fill, ink } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill }, style]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[ink]} />}
      {!busy && Icon && <Icon color={colors[ink]} size={compact ? size.smallIcon : 18} />}
      <Text
        variant={compact ? 'label' : 'strong'}
        color={ink}
        maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, borderRadius: radius.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
