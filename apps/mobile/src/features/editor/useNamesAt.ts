import type { Place } from '@stepjam/core/api/socket';
import { shallow } from 'zustand/shallow';

import { usePersonName } from '../../i18n/usePersonName.ts';
import { useSongState } from '../../studio/useSong.ts';
import { useEditor } from './useEditor.ts';

/** The names of the others who are working in some part of the song. */
export function useNamesAt(isThere: (place: Place) => boolean): string[] {
  const nameOf = usePersonName();
  const { openSong } = useEditor();

  return useSongState(openSong, ({ others }) => others.filter(isThere).map(nameOf), shallow);
}
