import { clamp } from '@stepjam/core/song';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { colors, radius, size } from '../theme.ts';
import { useAdjustActions } from '../useAdjustActions.ts';
import { nearestStopIndex, type Stops } from './sliderStops.ts';

const THUMB_SIZE = 22;
const TRACK_HEIGHT = 6;
/** A drag this far sideways moves the thumb, unless it has gone further up or down to scroll. */
const SLIDE_POINTS = 4;
const SCROLL_POINTS = 12;

export interface SliderProps {
  /** What a screen reader says. */
  label: string;
  value: number;
  /** The value with its unit. */
  valueText: string;
  stops: Stops;
  /** How many stops one swipe of a screen reader moves. */
  stopsPerNudge?: number;
  color?: string;
  /** Fills from the middle, for a value such as pan. */
  centred?: boolean;
  /** Called all through a drag, and with null if the system cancels it. */
  onSlide: (value: number | null) => void;
  /** Called once a gesture, when it ends. */
  onCommit: (value: number) => void;
  testID?: string;
}

export function Slider({
  label,
  value,
  valueText,
  stops,
  stopsPerNudge = 1,
  color = colors.text,
  centred = false,
  onSlide,
  onCommit,
  testID = label,
}: SliderProps): ReactNode {
  const adjustActions = useAdjustActions(label);
  const [width, setWidth] = useState(0);
  const [isDragged, setIsDragged] = useState(false);
  const lastIndex = stops.length - 1;
  const index = nearestStopIndex(stops, value);

  // A gesture that is removed under the finger never reports its end.
  const cancelDrag = useEffectEvent(() => {
    if (isDragged) onSlide(null);
  });
  useEffect(() => () => cancelDrag(), []);

  function stopAt(wantedIndex: number): number {
    return stops[clamp(wantedIndex, { min: 0, max: lastIndex })] ?? value;
  }

  function stopUnder(x: number): number {
    return stopAt(Math.round(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * lastIndex));
  }

  function moveDrag({ x }: { x: number }): void {
    setIsDragged(true);
    onSlide(stopUnder(x));
  }

  function endDrag({ x }: { x: number }, wasReleased: boolean): void {
    setIsDragged(false);
    if (wasReleased) onCommit(stopUnder(x));
    else onSlide(null);
  }

  function nudge({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    onCommit(stopAt(index + direction * stopsPerNudge));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId(`${testID}-drag`)
    .activeOffsetX([-SLIDE_POINTS, SLIDE_POINTS])
    .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS])
    .onUpdate(moveDrag)
    .onEnd(endDrag);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_POINTS)
    .onStart(({ x }) => onCommit(stopUnder(x)));

  const thumbPercent = (100 * index) / lastIndex;
  const originPercent = centred ? 50 : 0;
  const fill = {
    left: `${Math.min(thumbPercent, originPercent)}%`,
    width: `${Math.abs(thumbPercent - originPercent)}%`,
    backgroundColor: color,
  } as const;

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={adjustActions}
        onAccessibilityAction={nudge}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        testID={testID}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, fill]} />
          <View style={[styles.thumb, { left: `${thumbPercent}%` }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    flexGrow: 1,
    height: size.touch,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    pointerEvents: 'none',
  },
  fill: { position: 'absolute', height: TRACK_HEIGHT, borderRadius: radius.round },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
