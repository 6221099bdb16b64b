import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, size, space } from '../../../../ui/theme.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { usePatternMenu } from '../actions/usePatternMenu.ts';
import { AddSamplerButton } from '../AddSamplerButton.tsx';

export function OverviewFooter({ pattern }: { pattern: number }): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const openPatternMenu = usePatternMenu();

  return (
    <View style={styles.footer}>
      <AddSamplerButton />
      <Touchable
        aria-label={t('pattern.menu')}
        testID="pattern-menu"
        onPress={() => openPatternMenu(pattern)}
        style={styles.menu}
      >
        <Text variant="detail" color="quiet" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('music:pattern', { pattern })}
        </Text>
        <Ellipsis color={colors.quiet} size={size.icon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
  menu: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: 15 },
});
