import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../../navigation/routes.ts';
import { GrooveFields } from '../../studio/GrooveFields.tsx';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { useRole } from '../../studio/useRole.ts';
import { useSongState } from '../../studio/useSong.ts';
import { Header } from '../../ui/Header.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { LoadingState } from '../../ui/states/LoadingState.tsx';
import { space } from '../../ui/theme.ts';
import { DeleteOrLeaveButton } from './DeleteOrLeaveButton.tsx';
import { Participants } from './Participants.tsx';
import { RemixCreditRow } from './RemixCreditRow.tsx';
import { TitleForm } from './TitleForm.tsx';
import { VisibilitySetting } from './VisibilitySetting.tsx';

export function SongSettingsScreen({ route }: ScreenProps<'SongSettings'>): ReactNode {
  const { t } = useTranslation('songSettings');
  const openSong = useOpenSong(route.params.songId);
  const details = useSongState(openSong, (state) => state.details);
  const { isCreator } = useRole(openSong);

  return (
    <Screen>
      <Header title={t('title')} />
      {details ? (
        <ScrollView keyboardShouldPersistTaps="handled" testID="song-settings">
          <View style={styles.fields}>
            <TitleForm openSong={openSong} />
            {details.remixOf && <RemixCreditRow original={details.remixOf} />}
            <VisibilitySetting
              openSong={openSong}
              visibility={details.visibility}
              isCreator={isCreator}
            />
            <GrooveFields openSong={openSong} />
          </View>
          <Participants songId={openSong.id} isCreator={isCreator} />
          <DeleteOrLeaveButton songId={openSong.id} isCreator={isCreator} />
        </ScrollView>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 20, padding: space.lg },
});
