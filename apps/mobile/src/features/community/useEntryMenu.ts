import type { CommunityEntry } from '@stepjam/core/api/community';
import { songLinkPath } from '@stepjam/core/api/links';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { useReportAndBlock } from '../../account/useReportAndBlock.ts';
import { useServices } from '../../services/useServices.ts';
import { useRemix } from '../../studio/useRemix.ts';
import type { MenuItem } from '../../ui/prompts/MenuSheet.tsx';
import { usePrompts } from '../../ui/prompts/PromptHost.tsx';

export function useEntryMenu(): (entry: CommunityEntry) => void {
  const { t } = useTranslation('community');
  const { serverUrl, sharing, reportError } = useServices();
  const { user } = useAccount();
  const { openMenu } = usePrompts();
  const { reportItem, personItems } = useReportAndBlock();
  const remix = useRemix();

  function remixItem(songId: string): MenuItem {
    return {
      icon: Shuffle,
      label: t('remix'),
      detail: t('remixDetail'),
      disabled: remix.isPending,
      onPress: () => remix.mutate(songId),
    };
  }

  function shareItem({ kind, id, title, render }: CommunityEntry): MenuItem {
    const url = kind === 'render' ? render.publicUrl : serverUrl + songLinkPath(id);
    return {
      icon: Share,
      label: t('shareLink'),
      onPress: () => void sharing.shareLink({ url, title }).catch(reportError),
    };
  }

  return (entry) => {
    const { kind, id, title, song, creator } = entry;

    const items = song ? [remixItem(song.id), shareItem(entry)] : [shareItem(entry)];
    if (creator.id !== user.id) {
      items.push(reportItem({ kind, id, name: title }), ...personItems(creator));
    }
    openMenu({ title, items });
  };
}
