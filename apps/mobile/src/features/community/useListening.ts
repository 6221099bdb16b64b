import { useFocusEffect } from '@react-navigation/native';
import type { CommunityEntry } from '@stepjam/core/api/community';
import { playedSlots } from '@stepjam/core/music';
import { fromContent, patternsWithNotes, type Song } from '@stepjam/core/song';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../account/useAccount.ts';
import { orThrow } from '../../api/orThrow.ts';
import { getSong } from '../../api/songs.ts';
import { usePlayer, usePlayStatus } from '../../studio/usePlayer.ts';
import { showToast } from '../../ui/toast.tsx';
import { useFailureToast } from '../../ui/useFailureToast.ts';

const PLAYABLE_ID = 'community';

export interface Listening {
  /** What is loading or playing. */
  entry: CommunityEntry | null;
  isLoading: boolean;
  play: (entry: CommunityEntry) => void;
  stop: () => void;
}

/** Plays an entry's render or, if it has none, the song itself. Leaving the tab stops it. */
export function useListening(): Listening {
  const { t } = useTranslation('community');
  const { http } = useAccount();
  const showFailure = useFailureToast();
  const player = usePlayer();
  const status = usePlayStatus(PLAYABLE_ID);
  const [chosen, setChosen] = useState<CommunityEntry | null>(null);

  // After `reset`, a song that is still on its way is dropped when it arrives.
  const {
    mutate: fetchSong,
    isPending: isFetching,
    reset,
  } = useMutation({
    mutationFn: (songId: string) =>
      orThrow(getSong(http, songId).map((content) => fromContent(songId, content))),
  });

  const stop = useCallback(() => {
    reset();
    if (player.store.getState().playable?.id === PLAYABLE_ID) player.stop();
  }, [player, reset]);
  useFocusEffect(useCallback(() => stop, [stop]));

  function playSong(song: Song): void {
    const [pattern] = patternsWithNotes(song);
    if (pattern === undefined) return showToast(t('silent', { title: song.settings.title }));

    const range = playedSlots(song).length > 0 ? { fromSlot: 0 } : { pattern };
    player.play({ id: PLAYABLE_ID, kind: 'song', getSong: () => song, range });
  }

  function play(entry: CommunityEntry): void {
    stop();
    setChosen(entry);

    if (entry.render) {
      player.play({ id: PLAYABLE_ID, kind: 'render', file: { url: entry.render.audioUrl } });
    } else {
      fetchSong(entry.id, { onSuccess: playSong, onError: showFailure });
    }
  }

  const isLoading = isFetching || status === 'loading';
  return { entry: isLoading || status === 'playing' ? chosen : null, isLoading, play, stop };
}
