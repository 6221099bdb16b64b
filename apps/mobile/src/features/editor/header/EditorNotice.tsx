import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangedSinceLeft } from '../../../studio/useChangedSinceLeft.ts';
import { useSongState } from '../../../studio/useSong.ts';
import { Banner } from '../../../ui/Banner.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { space } from '../../../ui/theme.ts';
import { useEditor } from '../useEditor.ts';

/** There is room for one banner, so this shows the one that matters most. */
export function EditorNotice(): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { openSong } = useEditor();
  const isOffline = useSongState(openSong, (state) => state.isOffline);
  const isReadOnly = useSongState(openSong, ({ details }) => details?.role === 'removed');
  const hasNews = useChangedSinceLeft(openSong) !== null;

  if (isReadOnly)
    return <Banner compact tone="warning" message={t('readOnly')} style={styles.banner} />;

  if (isOffline) {
    return (
      <Banner
        compact
        tone="offline"
        message={t('offline')}
        testID="offline-banner"
        style={styles.banner}
      />
    );
  }

  if (!hasNews) return null;

  const review = (): void => navigation.navigate('Activity', { songId: openSong.id });
  return (
    <View style={[styles.banner, styles.row]}>
      <Banner
        compact
        message={t('sinceLeft.message')}
        action={{ label: t('sinceLeft.review'), onPress: review, testID: 'since-you-left' }}
        style={styles.news}
      />
      <IconButton
        icon={X}
        color="quiet"
        label={t('sinceLeft.dismiss')}
        onPress={openSong.dismissAbsence}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.sm, marginBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: space.xs },
  news: { flex: 1 },
});
