import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRole } from '../../../studio/useRole.ts';
import { useSong } from '../../../studio/useSong.ts';
import { Header } from '../../../ui/Header.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { useEditor } from '../useEditor.ts';
import { OnlinePeople } from './OnlinePeople.tsx';
import { SyncStatus } from './SyncStatus.tsx';
import { useSongMenu } from './useSongMenu.ts';

export function EditorHeader(): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { openSong } = useEditor();
  const title = useSong(openSong, (song) => song.settings.title);
  const { isCreator } = useRole(openSong);
  const openSongMenu = useSongMenu();

  return (
    <Header title={title} subtitle={<SyncStatus />}>
      <OnlinePeople />
      {isCreator && (
        <IconButton
          icon={UserPlus}
          label={t('invite')}
          testID="open-invite"
          onPress={() => navigation.navigate('Invite', { songId: openSong.id })}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('menu.open')}
        testID="song-menu"
        onPress={openSongMenu}
      />
    </Header>
  );
}
