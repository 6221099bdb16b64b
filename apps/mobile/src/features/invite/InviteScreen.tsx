import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/routes.ts';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { useSong } from '../../studio/useSong.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { space } from '../../ui/theme.ts';
import { InviteForm } from './InviteForm.tsx';
import { PendingInvitations } from './PendingInvitations.tsx';
import { ShareLinkButton } from './ShareLinkButton.tsx';
import { useInvitations } from './useInvitations.ts';

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactNode {
  const { songId } = route.params;
  const { t } = useTranslation('invite');
  const title = useSong(useOpenSong(songId), (song) => song.settings.title);
  const invitations = useInvitations(songId);
  const refresh = (): void => void invitations.refetch();

  return (
    <Screen>
      <Header title={t('title')} subtitle={title} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.ways}>
          <InviteForm songId={songId} onInvited={refresh} />
          <ShareLinkButton songId={songId} songTitle={title} onCreated={refresh} />
        </View>
        <PendingInvitations invitations={invitations} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.md, padding: space.lg },
});
