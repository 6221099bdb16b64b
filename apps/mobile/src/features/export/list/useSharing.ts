import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../account/useAccount.ts';
import { createMedia, type RemoteFile } from '../../../audio/samples/media.ts';
import type { PlayableRender } from '../../../audio/types.ts';
import { useServices } from '../../../services/useServices.ts';
import { useSong } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import type { Action } from '../../../ui/action.ts';
import { showToast } from '../../../ui/toast.tsx';
import { audioOf, type Entry } from './entries.ts';
import { fileNameOf } from './fileName.ts';

/** An action is null where the export has no file, or no link. */
interface SharingActions {
  shareFile: Action | null;
  shareLink: Action | null;
  copyLink: Action | null;
}

export function useSharing(openSong: OpenSong, entry: Entry): SharingActions {
  const { t } = useTranslation('export');
  const { sharing, exportFiles, audioFiles, serverUrl, reportError } = useServices();
  const { token } = useAccount();
  const title = useSong(openSong, ({ settings }) => settings.title);
  const audio = audioOf(entry, exportFiles);
  const url = entry.remote?.publicUrl;

  function download(file: RemoteFile): Promise<string> {
    showToast(t('downloading'));

    const media = createMedia({ files: audioFiles, serverUrl, token });
    return media.obtain(file, new AbortController().signal);
  }

  const share = useMutation({
    async mutationFn(file: PlayableRender['file']) {
      const uri = 'uri' in file ? file.uri : await download(file);
      await sharing.shareFile({ uri, name: fileNameOf(title), mimeType: 'audio/ogg' });
    },
    onError: () => showToast(t('failures.share'), { tone: 'error' }),
  });

  async function copy(link: string): Promise<void> {
    await sharing.copyText(link);
    showToast(t('copied'), { tone: 'success' });
  }

  const shareFile = audio && {
    label: t('shareFile'),
    testID: 'share-export-file',
    onPress: () => share.mutate(audio),
  };
  if (!url) return { shareFile, shareLink: null, copyLink: null };

  return {
    shareFile,
    shareLink: {
      label: t('shareLink'),
      testID: 'share-export-link',
      onPress: () => void sharing.shareLink({ url, title }).catch(reportError),
    },
    copyLink: {
      label: t('copyLink'),
      testID: 'copy-export-link',
      onPress: () => void copy(url).catch(reportError),
    },
  };
}
