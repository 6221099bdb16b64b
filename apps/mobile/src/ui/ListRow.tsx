import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text.tsx';
import { type ColorName, colors, COMPACT_FONT_SCALE, size, space } from './theme.ts';
import { Touchable, type TouchableProps } from './Touchable.tsx';

interface Props extends Omit<TouchableProps, 'children'> {
  /** Text, which may hold nested `<Text>`. */
  title: ReactNode;
  /** A string is set as quiet text; an element is shown as it is. */
  subtitle?: ReactNode;
  color?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** The present choice, in a row that changes it. */
  value?: string;
  /** Shown at the end, as part of the row. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Controls of their own. They lie beside the row, where a screen reader can reach them. */
  actions?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  color = 'text',
  icon: Icon,
  leading,
  value,
  trailing,
  chevron = false,
  actions,
  style,
  ...props
}: Props): ReactNode {
  const content = (
    <>
      {Icon && <Icon color={colors[color]} size={size.icon} />}
      {leading}
      <View style={styles.texts}>
        <Text color={color}>{title}</Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="quiet">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {value !== undefined && (
        <Text color="quiet" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <ChevronRight color={colors.quiet} size={18} />}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable style={styles.main} {...props}>
          {content}
        </Touchable>
      ) : (
        <View accessible testID={props.testID} style={styles.main}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
});
