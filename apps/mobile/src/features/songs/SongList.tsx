import { useNavigation } from '@react-navigation/native';
import type { SongSummary } from '@stepjam/core/api/songs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { useTimeAgo } from '../../i18n/useTimeAgo.ts';
import { BeatPicture } from '../../ui/pictures/BeatPicture.tsx';
import { SectionTitle } from '../../ui/SectionTitle.tsx';
import { EmptyState } from '../../ui/states/EmptyState.tsx';
import { useRefreshControl } from '../../ui/useRefreshControl.tsx';
import { SongRow } from './SongRow.tsx';

const ROOM_FOR_PLUS_BUTTON = 90;

interface Props {
  songs: readonly SongSummary[];
  onRefresh: () => Promise<unknown>;
}

export function SongList({ songs, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('songs');
  const navigation = useNavigation();
  const timeAgo = useTimeAgo();
  const refreshControl = useRefreshControl(onRefresh);

  const sections = [
    { key: 'mine', title: t('mine'), data: songs.filter(({ role }) => role === 'creator') },
    { key: 'shared', title: t('shared'), data: songs.filter(({ role }) => role === 'editor') },
  ].filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
      renderItem={({ item }) => (
        <SongRow
          song={item}
          editedAgo={timeAgo(item.updatedAt)}
          onPress={() => navigation.navigate('SongEditor', { songId: item.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          picture={<BeatPicture maxWidth={204} />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            testID: 'first-song',
            onPress: () => navigation.navigate('NewSong'),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: ROOM_FOR_PLUS_BUTTON },
});
