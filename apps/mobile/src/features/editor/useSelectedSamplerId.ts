import { orderedSamplers } from '@stepjam/core/song';

import { useSong } from '../../studio/useSong.ts';
import { useEditor, useSelection } from './useEditor.ts';

/** The chosen track, or else the first one. Null only in a song that has none. */
export function useSelectedSamplerId(): string | null {
  const { openSong } = useEditor();
  const chosenId = useSelection(({ samplerId }) => samplerId);

  return useSong(openSong, (song) => {
    if (chosenId !== null && song.samplers.has(chosenId)) return chosenId;
    return orderedSamplers(song)[0]?.id ?? null;
  });
}
