import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { failureOf } from '../../api/orThrow.ts';
import { useFailureMessage } from '../../i18n/useFailureMessage.ts';
import { Banner } from '../Banner.tsx';
import { space } from '../theme.ts';

/** Lies over a list that could not be refreshed, where the rest of the screen still works. */
export function ErrorBanner({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const messageOf = useFailureMessage();

  return (
    <Banner
      tone={failureOf(error)?.kind === 'no_answer' ? 'offline' : 'error'}
      message={messageOf(error)}
      action={{ label: t('retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
