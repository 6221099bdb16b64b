import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../ui/Banner.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LoadingOrError } from '../../ui/states/LoadingOrError.tsx';
import { TabHeader } from '../../ui/TabHeader.tsx';
import { colors, radius, space } from '../../ui/theme.ts';
import { SongList } from './SongList.tsx';
import { useSongList } from './useSongList.ts';

export function SongsScreen(): ReactNode {
  const { t } = useTranslation(['songs', 'common']);
  const navigation = useNavigation();
  const { data: songs, error, refetch } = useSongList();
  const retry = (): void => void refetch();

  return (
    <Screen aboveTabBar testID="songs">
      <TabHeader title={t('common:tabs.songs')}>
        <IconButton
          icon={Ticket}
          label={t('joinWithCode')}
          onPress={() => navigation.navigate('JoinWithCode')}
        />
        <IconButton
          icon={CircleUser}
          label={t('account')}
          testID="open-account"
          onPress={() => navigation.navigate('Account')}
        />
      </TabHeader>

      {!songs && <LoadingOrError error={error} onRetry={retry} />}

      {songs && error && (
        <Banner
          tone="offline"
          message={t('offline')}
          action={{ label: t('common:retry'), onPress: retry }}
          style={styles.banner}
          testID="songs-offline"
        />
      )}
      {songs && <SongList songs={songs} onRefresh={refetch} />}

      {songs && (
        <IconButton
          icon={Plus}
          color={songs.length > 0 ? 'ground' : 'text'}
          label={t('newSong.title')}
          style={[styles.plus, songs.length > 0 && styles.mainAction]}
          testID="new-song"
          onPress={() => navigation.navigate('NewSong')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg },
  plus: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: 58,
    height: 58,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  mainAction: { backgroundColor: colors.accent },
});
