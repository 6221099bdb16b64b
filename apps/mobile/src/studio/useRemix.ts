import { useNavigation } from '@react-navigation/native';
import type { SongReply } from '@stepjam/core/api/sync';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SONG_LIST_KEY } from '../account/queryKeys.ts';
import { useAccount } from '../account/useAccount.ts';
import { remixSong } from '../api/history.ts';
import { orThrow } from '../api/orThrow.ts';
import { useFailureMessage } from '../i18n/useFailureMessage.ts';
import { showToast } from '../ui/toast.tsx';

/** `mutate(songId)` copies a song into a new private one, and opens that. */
export function useRemix(): UseMutationResult<SongReply, Error, string> {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const messageOf = useFailureMessage();
  const { http, queryClient } = useAccount();

  return useMutation({
    mutationFn: (songId) => orThrow(remixSong(http, songId)),
    onSuccess: ({ id }) => {
      void queryClient.invalidateQueries({ queryKey: SONG_LIST_KEY });
      showToast(t('remixed'), { tone: 'success' });
      navigation.navigate('SongEditor', { songId: id });
    },
    onError: (error) => showToast(messageOf(error), { tone: 'error' }),
  });
}
