import { useNavigation } from '@react-navigation/native';
import type { Sample } from '@stepjam/core/api/samples';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TabHeader } from '../../ui/TabHeader.tsx';
import { SampleBrowser } from './browse/SampleBrowser.tsx';
import { usePreview } from './browse/usePreview.ts';

export function SampleLibraryScreen(): ReactNode {
  const { t } = useTranslation(['samples', 'common']);
  const navigation = useNavigation();
  const preview = usePreview();
  const [selectedId, setSelectedId] = useState<string>();

  function select(sample: Sample): void {
    setSelectedId(sample.id);
    preview(sample);
  }

  return (
    <Screen aboveTabBar testID="sample-library">
      <TabHeader title={t('common:tabs.samples')}>
        <IconButton
          icon={Info}
          label={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </TabHeader>
      <SampleBrowser selectedId={selectedId} onPress={select} />
    </Screen>
  );
}
