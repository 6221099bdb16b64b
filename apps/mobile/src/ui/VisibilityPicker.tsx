import { VISIBILITIES, type Visibility } from '@stepjam/core/api/songs';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Segmented } from './Segmented.tsx';
import { Text } from './Text.tsx';

export const VISIBILITY_ICONS = { private: Lock, public: Globe };

interface Props {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
  disabled?: boolean;
}

export function VisibilityPicker({ value, onChange, disabled }: Props): ReactNode {
  const { t } = useTranslation();

  const options = VISIBILITIES.map((visibility) => ({
    value: visibility,
    label: t(visibility),
    icon: VISIBILITY_ICONS[visibility],
    testID: `visibility-${visibility}`,
  }));

  return (
    <View style={styles.field}>
      <Text variant="label" color="quiet">
        {t('visibility.label')}
      </Text>
      <Segmented
        role="radio"
        label={t('visibility.label')}
        options={options}
        value={value}
        disabled={disabled}
        onChange={onChange}
      />
      <Text variant="detail" color="quiet">
        {t(`visibility.${value}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
