import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radius, size } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  /** Given only for a button that stays on, such as "Listen alone". */
  selected?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  selected,
  style,
  ...props
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      style={[styles.button, selected && styles.selected, style]}
      {...props}
    >
      <Icon color={selected ? colors.ground : colors[color]} size={size.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.text },
});
