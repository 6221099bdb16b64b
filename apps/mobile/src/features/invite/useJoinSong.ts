import { useNavigation } from '@react-navigation/native';
import type { ResultAsync } from 'neverthrow';

import { SONG_LIST_KEY } from '../../account/queryKeys.ts';
import { useAccount } from '../../account/useAccount.ts';
import type { ApiFailure } from '../../api/failure.ts';
import { acceptInvitation } from '../../api/invitations.ts';

/** Uses an invitation's token, or its typed code, and lands in the song. */
export function useJoinSong(): (token: string) => ResultAsync<void, ApiFailure> {
  const navigation = useNavigation();
  const { http, queryClient } = useAccount();

  return (token) =>
    acceptInvitation(http, token).map((songId) => {
      void queryClient.invalidateQueries({ queryKey: SONG_LIST_KEY });
      if (!navigation.isFocused()) return;

      navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'SongEditor', params: { songId } }] });
    });
}
