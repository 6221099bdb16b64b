import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../Text.tsx';
import { colors, space } from '../theme.ts';

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy style={styles.state}>
      <ActivityIndicator color={colors.quiet} />
      <Text variant="detail" color="quiet">
        {message ?? t('loading')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
