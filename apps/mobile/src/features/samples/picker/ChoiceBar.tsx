import type { Sample } from '@stepjam/core/api/samples';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button.tsx';
import { space } from '../../../ui/theme.ts';

interface Props {
  chosen: Sample | undefined;
  onUse: (sample: Sample) => void;
  /** A control to set before the button. */
  children?: ReactNode;
}

export function ChoiceBar({ chosen, onUse, children }: Props): ReactNode {
  const { t } = useTranslation('samples');
  if (!chosen && !children) return null;

  return (
    <View style={styles.bar}>
      {children}
      {chosen && (
        <Button
          variant="primary"
          label={t('picker.use', { name: chosen.name })}
          testID="use-sample"
          style={styles.button}
          onPress={() => onUse(chosen)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  button: { flex: 1 },
});
