import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileMusic from 'lucide-react-native/icons/file-music';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalExport } from '../../../account/localExports.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import type { Entry } from './entries.ts';
import { useDeletion } from './useDeletion.ts';
import { usePublication } from './usePublication.ts';
import { useSharing } from './useSharing.ts';

export interface EntryProps {
  openSong: OpenSong;
  entry: Entry;
  isUploading?: boolean;
  /** Absent while another export is under way. */
  onUpload?: (local: LocalExport) => void;
  onDeleted?: () => void;
}

export function EntryMenuButton({
  openSong,
  entry,
  date,
  isUploading,
  onUpload,
  onDeleted,
}: EntryProps & { date: string }): ReactNode {
  const { t } = useTranslation('export');
  const { openMenu } = usePrompts();
  const { shareFile, shareLink, copyLink } = useSharing(openSong, entry);
  const { publish, unpublish, isBusy } = usePublication(openSong, entry);
  const deletion = useDeletion(openSong, entry, onDeleted);

  const unsent = entry.status === 'onPhone' ? entry.local : undefined;
  const upload = unsent && onUpload && { label: t('upload'), onPress: () => onUpload(unsent) };

  const items = [
    upload && { ...upload, icon: CloudUpload },
    publish && { ...publish, icon: Globe, detail: t('publishDetail') },
    shareLink && { ...shareLink, icon: Share },
    copyLink && { ...copyLink, icon: Copy },
    shareFile && { ...shareFile, icon: FileMusic },
    unpublish && { ...unpublish, icon: Lock },
    deletion && { ...deletion, icon: Trash, destructive: true },
  ].flatMap((item) => item ?? []);

  return (
    <IconButton
      icon={Ellipsis}
      color="quiet"
      label={t('entry.menu', { date })}
      disabled={isUploading || isBusy}
      onPress={() => openMenu({ title: date, items })}
    />
  );
}
