import { useNavigation } from '@react-navigation/native';
import { songLinkPath } from '@stepjam/core/api/links';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import { useReportAndBlock } from '../../../account/useReportAndBlock.ts';
import { useServices } from '../../../services/useServices.ts';
import { useRemix } from '../../../studio/useRemix.ts';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { useEditor } from '../useEditor.ts';

export function useSongMenu(): () => void {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { serverUrl, sharing, reportError } = useServices();
  const { openMenu } = usePrompts();
  const { openSong } = useEditor();
  const { reportItem } = useReportAndBlock();
  const remix = useRemix();

  return () => {
    const { song, details } = openSong.store.getState();
    const { title } = song.settings;
    const songId = song.id;
    const url = serverUrl + songLinkPath(songId);

    const items = [
      {
        icon: Share,
        label: t('menu.share'),
        detail: t(`menu.shareDetail.${details?.visibility ?? 'private'}`),
        testID: 'share-song',
        onPress: () => void sharing.shareLink({ url, title }).catch(reportError),
      },
      {
        icon: History,
        label: t('menu.activity'),
        testID: 'open-activity',
        onPress: () => navigation.navigate('Activity', { songId }),
      },
      {
        icon: ArchiveRestore,
        label: t('menu.versions'),
        testID: 'open-versions',
        onPress: () => navigation.navigate('Activity', { songId, tab: 'versions' }),
      },
      {
        icon: Download,
        label: t('menu.export'),
        testID: 'open-export',
        onPress: () => navigation.navigate('Export', { songId }),
      },
      {
        icon: Shuffle,
        label: t('menu.remix'),
        detail: t('menu.remixDetail'),
        disabled: remix.isPending,
        testID: 'remix-song',
        onPress: () => remix.mutate(songId),
      },
      {
        icon: Settings,
        label: t('menu.settings'),
        testID: 'open-song-settings',
        onPress: () => navigation.navigate('SongSettings', { songId }),
      },
    ];
    const report = reportItem({ kind: 'song', id: songId, name: title });

    openMenu({ title, items: details?.role === 'creator' ? items : [...items, report] });
  };
}
