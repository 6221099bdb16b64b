import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Action } from './action.ts';
import { AlertText } from './AlertText.tsx';
import { Button } from './Button.tsx';
import { colors, COMPACT_FONT_SCALE, MAX_FONT_SCALE, radius, space } from './theme.ts';

const TONES = {
  info: { Icon: Info, color: colors.quiet },
  offline: { Icon: CloudOff, color: colors.warning },
  warning: { Icon: TriangleAlert, color: colors.warning },
  error: { Icon: CircleAlert, color: colors.danger },
} as const;

interface Props {
  message: string;
  tone?: keyof typeof TONES;
  action?: Action;
  /** Holds back large text, on a screen that cannot scroll. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A notice that stays for as long as it is true. */
export function Banner({
  message,
  tone = 'info',
  action,
  compact = false,
  style,
  testID,
}: Props): ReactNode {
  const { Icon, color } = TONES[tone];

  return (
    <View testID={testID} style={[styles.banner, style]}>
      <Icon color={color} size={18} />
      <AlertText
        maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AlertText>
      {action && <Button variant="link" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  message: { flex: 1, paddingHorizontal: 10, paddingVertical: space.sm },
});
