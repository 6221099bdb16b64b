import { useNavigation } from '@react-navigation/native';
import type { Change } from '@stepjam/core/song';
import { type ReactNode, useEffect, useMemo } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../../../services/useServices.ts';
import { usePlayer } from '../../../../studio/usePlayer.ts';
import { useEditor } from '../../useEditor.ts';
import { noteCovering, placeOf, type Cell, type PatternTrack } from '../patternTrack.ts';
import { CellTargets } from './CellTargets.tsx';
import { createBrush, type Stroke } from './createBrush.ts';
import { cellAt, type Grid, type Point } from './grid.ts';

/** A finger that moves less than this is still tapping or holding. */
const DRAG_POINTS = 10;
const HOLD_MS = 400;

interface Props {
  track: PatternTrack;
  grid: Grid;
  stroke: Stroke;
  /** What a screen reader calls a cell. */
  nameOf: (cell: Cell) => string;
  onDragged?: (changes: readonly Change[]) => void;
  onLayout: (event: LayoutChangeEvent) => void;
  /** The drawing. */
  children: ReactNode;
  testID: string;
}

/** Takes the taps, drags and holds of the drum grid and the piano roll. */
export function TouchGrid(props: Props): ReactNode {
  const { track, grid, stroke, nameOf, onDragged, onLayout, children, testID } = props;
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { openSong } = useEditor();
  const player = usePlayer();

  const brush = useMemo(
    () => createBrush({ openSong, player, haptics }),
    [openSong, player, haptics],
  );
  useEffect(() => brush.cancel, [brush]);

  function tap(point: Point): void {
    brush.dab(stroke([point]));
  }

  /** On an empty cell, a hold is only a slow tap. */
  function hold(point: Point): void {
    const note = noteCovering(track, cellAt(grid, point));
    if (!note) return tap(point);

    haptics.firm();
    navigation.navigate('NoteDetail', { songId: openSong.id, ...placeOf(track, note) });
  }

  function release(): void {
    const changes = brush.release();
    onDragged?.(changes);
  }

  // Each of these edits the song, which lives on the JavaScript thread, so none is a worklet.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId(`${testID}-drag`)
      .minDistance(DRAG_POINTS)
      .maxPointers(1)
      .onBegin(({ x, y }) => brush.press(stroke, { x, y }))
      .onStart(({ x, y }) => brush.move({ x, y }))
      .onUpdate(({ x, y }) => brush.move({ x, y }))
      .onEnd((_event, wasLifted) => (wasLifted ? release() : brush.cancel())),
    Gesture.LongPress()
      .runOnJS(true)
      .withTestId(`${testID}-hold`)
      .minDuration(HOLD_MS)
      .onStart(hold),
    Gesture.Tap().runOnJS(true).withTestId(`${testID}-tap`).onStart(tap),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID={testID} onLayout={onLayout} style={styles.grid}>
        <View aria-hidden style={styles.drawing}>
          {children}
        </View>
        <CellTargets track={track} grid={grid} nameOf={nameOf} onTap={tap} onHold={hold} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
