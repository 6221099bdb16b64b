import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size, space } from './theme.ts';
import { Touchable } from './Touchable.tsx';

interface Props<Value> {
  /** Names the whole group to a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Tabs switch what is shown; radios choose a value. */
  role?: 'tab' | 'radio';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  disabled,
  style,
}: Props<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, style]}
    >
      {options.map(({ icon: Icon, ...option }) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'ground' : 'text';

        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.label}
            aria-selected={role === 'tab' ? isChosen : undefined}
            aria-checked={role === 'radio' ? isChosen : undefined}
            disabled={disabled}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {Icon && <Icon color={colors[ink]} size={size.smallIcon} />}
            <Text
              variant="label"
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.xs },
  segment: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  chosen: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
});
