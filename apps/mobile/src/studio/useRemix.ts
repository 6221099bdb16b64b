import { useNavigation } from '@react-navigation/native';
import type { SongReply } from '@stepjam/core/api/sync';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SONG_LIST_KEY } from '../account/queryKeys.ts';
import { useAccount } from '../account/useAccount.ts';
import { remixSong } from '../api/history.ts';
import { orThrow } from '../api/orThrow.ts';
import { showToast } from '../ui/toast.tsx';
import { useFailureToast } from '../ui/useFailureToast.ts';

/** `mutate(songId)` copies a song, or a saved version of it, into a new private one, and opens that. */
export function useRemix(versionId?: string): UseMutationResult<SongReply, Error, string> {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  const { http, queryClient } = useAccount();

  return useMutation<SongReply, Error, string>({
    mutationFn: (songId) => orThrow(remixSong(http, songId, { versionId })),
    onSuccess: ({ id }) => {
      void queryClient.invalidateQueries({ queryKey: SONG_LIST_KEY });
      showToast(t('remixed'), { tone: 'success' });
      if (navigation.isFocused()) navigation.navigate('SongEditor', { songId: id }, { pop: true });
    },
    onError: showFailure,
  });
}
