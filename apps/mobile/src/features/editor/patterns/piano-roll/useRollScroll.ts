import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { RollView } from './rollGeometry.ts';

/** A flick carries the roll as far as the finger would have gone in this time. */
const COAST_SECONDS = 0.12;
const SETTLING = { duration: 220, easing: Easing.out(Easing.cubic) };

export interface RollScroll {
  /** Moves the whole roll so that the right rows show. */
  transform: DerivedValue<{ translateY: number }[]>;
  drag: PanGesture;
}

/** Follows the finger on the UI thread, and tells React only the whole row that it comes to rest on. */
export function useRollScroll(view: RollView, onRest: (topRow: number) => void): RollScroll {
  const { rowCount } = view.grid;
  const rowHeight = view.grid.cellSize.height;
  const allRows = view.pitches.length;

  // The bottom edge, in rows from the top of the roll. It stays put when the view is resized.
  const restingEdge = view.topRow + rowCount;
  const edge = useSharedValue(restingEdge);

  useEffect(() => edge.set(withTiming(restingEdge, SETTLING)), [edge, restingEdge]);

  const transform = useDerivedValue(() => [{ translateY: (rowCount - edge.get()) * rowHeight }]);

  return useMemo(() => {
    const drag = Gesture.Pan()
      .withTestId('pitch-gutter-drag')
      .onChange(({ changeY }) => {
        'worklet';
        edge.set(clamp(edge.get() - changeY / rowHeight, rowCount, allRows));
      })
      .onEnd(({ velocityY }) => {
        'worklet';
        const coasted = edge.get() - (velocityY * COAST_SECONDS) / rowHeight;
        const rest = clamp(Math.round(coasted), rowCount, allRows);

        edge.set(withTiming(rest, SETTLING));
        scheduleOnRN(onRest, rest - rowCount);
      });

    return { transform, drag };
  }, [transform, edge, rowCount, rowHeight, allRows, onRest]);
}
