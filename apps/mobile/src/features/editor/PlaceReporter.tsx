import { useEffect } from 'react';

import { useEditor, useSelection } from './useEditor.ts';
import { useSelectedSamplerId } from './useSelectedSamplerId.ts';

/** Tells the others where I am: a track of a pattern, a track alone in the mixer, or neither. */
export function PlaceReporter(): null {
  const { openSong } = useEditor();
  const tab = useSelection((selection) => selection.tab);
  const pattern = useSelection((selection) => selection.pattern);
  const samplerId = useSelectedSamplerId();

  useEffect(() => {
    openSong.setPlace({
      pattern: tab === 'patterns' ? pattern : null,
      samplerId: tab === 'arranger' ? null : samplerId,
    });
  }, [openSong, tab, pattern, samplerId]);

  return null;
}
