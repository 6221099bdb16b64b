import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../../../ui/AlertText.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ProgressBar } from '../../../ui/ProgressBar.tsx';
import { Text } from '../../../ui/Text.tsx';
import { space } from '../../../ui/theme.ts';

interface Props {
  stage: 'queueing' | 'rendering' | 'uploading';
  fraction: number;
  onCancel: () => void;
}

export function Working({ stage, fraction, onCancel }: Props): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const label = t(`stages.${stage}`);

  return (
    <>
      <View style={styles.progress}>
        <View style={styles.labels}>
          <AlertText variant="label" style={styles.stage}>
            {label}
          </AlertText>
          <Text aria-hidden variant="label" color="quiet">
            {Math.round(fraction * 100)}%
          </Text>
        </View>
        <ProgressBar label={label} fraction={fraction} testID="export-progress" />
      </View>
      <Button label={t('common:cancel')} testID="cancel-export" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.sm, paddingVertical: space.xs },
  labels: { flexDirection: 'row' },
  stage: { flex: 1 },
});
