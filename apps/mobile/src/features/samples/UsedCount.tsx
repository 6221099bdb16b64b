import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../ui/Text.tsx';
import { COMPACT_FONT_SCALE, space } from '../../ui/theme.ts';

export function UsedCount({ used, max }: { used: number; max: number }): ReactNode {
  const { t } = useTranslation('samples');

  return (
    <Text
      variant="detail"
      color={used < max ? 'quiet' : 'warning'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      testID="used-count"
      style={styles.count}
    >
      {t('used', { used, max })}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: space.sm },
});
