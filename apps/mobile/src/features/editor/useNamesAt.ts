import type { Place } from '@stepjam/core/api/socket';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useSongState } from '../../studio/useSong.ts';
import { useEditor } from './useEditor.ts';

/** The names of the others who are working in some part of the song. */
export function useNamesAt(isThere: (place: Place) => boolean): string[] {
  const { t } = useTranslation();
  const { openSong } = useEditor();

  return useSongState(
    openSong,
    ({ others }) =>
      others.filter(isThere).map(({ displayName }) => displayName || t('unnamedUser')),
    shallow,
  );
}
