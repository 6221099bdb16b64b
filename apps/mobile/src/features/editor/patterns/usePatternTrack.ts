import type { TrackPlace } from '@stepjam/core/song';
import { shallow } from 'zustand/shallow';

import { useSong } from '../../../studio/useSong.ts';
import { useEditor } from '../useEditor.ts';
import { patternTrack, type PatternTrack } from './patternTrack.ts';

/** Renders again only when this track changes. Undefined once its sampler is deleted. */
export function usePatternTrack(place: TrackPlace): PatternTrack | undefined {
  return useSong(useEditor().openSong, (song) => patternTrack(song, place), shallow);
}
