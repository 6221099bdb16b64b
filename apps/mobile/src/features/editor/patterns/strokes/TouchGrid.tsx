import type { Change } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { noteCovering, type Cell, type PatternTrack } from '../patternTrack.ts';
import { CellTarget } from './CellTarget.tsx';
import { cellAt, cellCentres, type Grid } from './grid.ts';
import type { Pages } from './turningPages.ts';
import { useGridTouch, type Tool } from './useGridTouch.ts';

/** A finger that moves less than this is still tapping or holding. */
const DRAG_POINTS = 10;
const HOLD_MS = 400;

interface Props {
  track: PatternTrack;
  grid: Grid;
  tool: Tool;
  /** Given where a drag can go on to another page. */
  pages?: Pages;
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
  const { track, grid, tool, pages, nameOf, onDragged, onLayout, children, testID } = props;
  const touch = useGridTouch(track, grid, tool, pages);

  function release(): void {
    const changes = touch.release();
    onDragged?.(changes);
  }

  // Each of these edits the song, which lives on the JavaScript thread, so none is a worklet.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`${testID}-drag`)
    .minDistance(DRAG_POINTS)
    .maxPointers(1)
    .onBegin(touch.press)
    .onStart(touch.move)
    .onUpdate(touch.move)
    .onEnd((_event, wasLifted) => (wasLifted ? release() : touch.cancel()));
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`${testID}-hold`)
    .minDuration(HOLD_MS)
    .onStart(touch.hold);
  const tap = Gesture.Tap().runOnJS(true).withTestId(`${testID}-tap`).onStart(touch.tap);

  return (
    <GestureDetector gesture={Gesture.Race(drag, hold, tap)}>
      <View testID={testID} onLayout={onLayout} style={styles.grid}>
        <View aria-hidden style={styles.drawing}>
          {children}
        </View>

        {cellCentres(grid).map((centres, row) => (
          <View key={row} style={styles.row}>
            {centres.map((centre, column) => (
              <CellTarget
                key={column}
                {...centre}
                grid={grid}
                kind={track.sampler.kind}
                note={noteCovering(track, cellAt(grid, centre))}
                nameOf={nameOf}
                touch={touch}
              />
            ))}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, overflow: 'hidden' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  row: { flex: 1, flexDirection: 'row' },
});
