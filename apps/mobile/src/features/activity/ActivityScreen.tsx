import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../navigation/routes.ts';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { space } from '../../ui/theme.ts';
import { EditList } from './edits/EditList.tsx';
import { VersionList } from './versions/VersionList.tsx';

const TABS = ['edits', 'versions'] as const;

export function ActivityScreen({ route, navigation }: ScreenProps<'Activity'>): ReactNode {
  const { songId, tab = 'edits' } = route.params;
  const { t } = useTranslation('activity');
  const openSong = useOpenSong(songId);
  const List = tab === 'edits' ? EditList : VersionList;

  return (
    <Screen testID="activity">
      <Header title={t('title')} />
      <Segmented
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
        style={styles.tabs}
      />
      <List key={songId} openSong={openSong} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: space.lg, marginBottom: space.sm },
});
