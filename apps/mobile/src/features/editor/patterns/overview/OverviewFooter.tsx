import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../ui/Button.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, size, space } from '../../../../ui/theme.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { usePatternMenu } from '../actions/usePatternMenu.ts';
import { useAddSampler } from '../useAddSampler.ts';

export function OverviewFooter({ pattern }: { pattern: number }): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const addSampler = useAddSampler();
  const openPatternMenu = usePatternMenu();

  return (
    <View style={styles.footer}>
      <Button
        compact
        variant="link"
        icon={Plus}
        label={t('addSampler.title')}
        testID="add-sampler"
        onPress={addSampler}
        style={styles.add}
      />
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
  add: { flexShrink: 1 },
  menu: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: 15 },
});
