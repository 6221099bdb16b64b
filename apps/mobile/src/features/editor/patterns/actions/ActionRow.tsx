import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../../../../ui/action.ts';
import { Text } from '../../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size, space } from '../../../../ui/theme.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { useCompactFontScale } from '../../../../ui/useCompactFontScale.ts';

const TITLE_WIDTH = 72;

interface Props {
  title: string;
  choices: readonly (Action & { icon?: LucideIcon; disabled?: boolean })[];
}

/** One action and the ways to do it. A screen reader hears the two together: "Copy: Track". */
export function ActionRow({ title, choices }: Props): ReactNode {
  const titleWidth = TITLE_WIDTH * useCompactFontScale();

  return (
    <View style={styles.row}>
      <Text
        aria-hidden
        variant="detail"
        color="quiet"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: titleWidth }}
      >
        {title}
      </Text>

      {choices.map(({ label, icon: Icon, ...choice }) => (
        <Touchable key={label} aria-label={`${title}: ${label}`} style={styles.choice} {...choice}>
          {Icon && <Icon color={colors.text} size={size.smallIcon} />}
          <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  choice: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  label: { flexShrink: 1, fontSize: 13, textAlign: 'center' },
});
