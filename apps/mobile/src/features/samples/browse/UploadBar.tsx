import { useNavigation } from '@react-navigation/native';
import { MAX_SAMPLES_PER_USER } from '@stepjam/core/samples';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/Button.tsx';
import { space } from '../../../ui/theme.ts';
import { UsedCount } from '../UsedCount.tsx';
import { useMySamples } from '../useMySamples.ts';

export function UploadBar(): ReactNode {
  const { t } = useTranslation('samples');
  const navigation = useNavigation();
  const { data: samples } = useMySamples();

  return (
    <View style={styles.bar}>
      {samples && <UsedCount used={samples.length} max={MAX_SAMPLES_PER_USER} />}
      <Button
        compact
        variant="link"
        icon={Upload}
        label={t('upload.open')}
        testID="open-upload"
        style={styles.button}
        onPress={() => navigation.navigate('UploadSample')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  button: { marginLeft: 'auto' },
});
