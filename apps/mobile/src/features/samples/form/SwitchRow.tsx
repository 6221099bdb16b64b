import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { ListRow } from '../../../ui/ListRow.tsx';
import { colors } from '../../../ui/theme.ts';

const TRACK_COLORS = { false: colors.faint, true: colors.accent };

interface Props {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function SwitchRow({ label, detail, value, onChange }: Props): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      title={label}
      subtitle={detail}
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch value={value} trackColor={TRACK_COLORS} thumbColor={colors.text} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
