import { useNavigation } from '@react-navigation/native';
import type { Change, TrackPlace } from '@stepjam/core/song';
import { useEffect, useMemo } from 'react';

import { useServices } from '../../../../services/useServices.ts';
import { usePlayer } from '../../../../studio/usePlayer.ts';
import { useEditor } from '../../useEditor.ts';
import { noteCovering, patternTrack, placeOf, type PatternTrack } from '../patternTrack.ts';
import { createBrush, type Brush, type Stroke } from './createBrush.ts';
import { cellAt, type Grid, type Path, type Point } from './grid.ts';
import { turningPages, type Pages } from './turningPages.ts';

/** What the chosen tool makes of a finger's path. */
export type Tool = (track: PatternTrack, path: Path) => Change[];

export interface GridTouch extends Pick<Brush, 'move' | 'release' | 'cancel'> {
  tap: (point: Point) => void;
  /** Opens Note Detail. On an empty cell, a hold is only a slow tap. */
  hold: (point: Point) => void;
  press: (point: Point) => void;
}

/** What a finger or a screen reader can do to a grid. An edit leaves the result the same object. */
export function useGridTouch(
  { pattern, samplerId }: TrackPlace,
  grid: Grid,
  tool: Tool,
  pages?: Pages,
): GridTouch {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { openSong } = useEditor();
  const player = usePlayer();

  const brush = useMemo(() => {
    const plain = createBrush({ openSong, player, haptics });
    return pages ? turningPages(plain, pages) : plain;
  }, [openSong, player, haptics, pages]);
  useEffect(() => brush.cancel, [brush]);

  return useMemo(() => {
    const { move, release, cancel } = brush;

    function trackNow(): PatternTrack | undefined {
      return patternTrack(openSong.store.getState().savedSong, { pattern, samplerId });
    }

    function beginStroke(): Stroke {
      const track = trackNow();
      return (path) => (track ? tool(track, path) : []);
    }

    function tap(point: Point): void {
      brush.dab(beginStroke(), point);
    }

    function hold(point: Point): void {
      const track = trackNow();
      const note = track && noteCovering(track, cellAt(grid, point));
      if (!note) return tap(point);

      haptics.firm();
      navigation.navigate('NoteDetail', { songId: openSong.id, ...placeOf(track, note) });
    }

    return {
      tap,
      hold,
      press: (point) => brush.press(beginStroke(), point),
      move,
      release,
      cancel,
    };
  }, [brush, openSong, pattern, samplerId, grid, tool, haptics, navigation]);
}
