import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes.ts';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { useSongState } from '../../studio/useSong.ts';
import { Screen } from '../../ui/Screen.tsx';
import { SongEditor } from './SongEditor.tsx';
import { SongUnavailable } from './SongUnavailable.tsx';

export function SongEditorScreen({ route }: ScreenProps<'SongEditor'>): ReactNode {
  const openSong = useOpenSong(route.params.songId);
  const status = useSongState(openSong, (state) => state.status);

  return (
    <Screen wide>
      {status === 'ready' ? (
        <SongEditor key={openSong.id} openSong={openSong} destination={route.params} />
      ) : (
        <SongUnavailable status={status} onRetry={openSong.refresh} />
      )}
    </Screen>
  );
}
