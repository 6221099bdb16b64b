import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useSongState } from '../../../../studio/useSong.ts';
import { useEditor } from '../../useEditor.ts';
import { patternTrack, type PatternTrack } from '../patternTrack.ts';
import { COLUMN_COUNT, type Size } from '../strokes/grid.ts';
import { useHomePitch } from '../useHomePitch.ts';
import { usePage } from '../usePage.ts';
import {
  bottomPitchAt,
  pitchRevealing,
  rollPitches,
  rollView,
  type RollView,
} from './rollGeometry.ts';

interface ScrollableView {
  view: RollView;
  scrollTo: (topRow: number) => void;
}

/** The rows in view. They move by themselves only to find the notes of a pattern as it opens. */
export function useRollView(track: PatternTrack, size: Size): ScrollableView {
  const page = usePage(track.pattern, COLUMN_COUNT);
  const homePitch = useHomePitch(track.sampler);
  const [scrolledPitch, setScrolledPitch] = useState<number>();
  const [openedPattern, setOpenedPattern] = useState<number>();

  // Without the stroke in progress, so that no row vanishes under an erasing finger.
  const pitches = useSongState(
    useEditor().openSong,
    ({ savedSong }) => rollPitches(patternTrack(savedSong, track) ?? track),
    shallow,
  );

  const view = useMemo(
    () => rollView(pitches, scrolledPitch ?? homePitch, page, size),
    [pitches, scrolledPitch, homePitch, page, size],
  );

  if (openedPattern !== track.pattern) {
    setOpenedPattern(track.pattern);
    setScrolledPitch(pitchRevealing(track, view) ?? scrolledPitch);
  } else if (scrolledPitch === undefined && track.notes.size > 0) {
    // From here on, a new sound or root must not carry the view away from the notes.
    setScrolledPitch(homePitch);
  }

  const scrollTo = useCallback(
    (topRow: number) => setScrolledPitch(bottomPitchAt(view, topRow)),
    [view],
  );

  return { view, scrollTo };
}
