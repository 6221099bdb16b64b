import { Group, Rect } from '@shopify/react-native-skia';
import { isInScale, STEPS_PER_BEAT } from '@stepjam/core/music';
import type { Sampler } from '@stepjam/core/song';
import { memo, type ReactNode } from 'react';

import { colors } from '../../../../ui/theme.ts';
import { stepsOf } from '../../stepSpan.ts';
import { isRoot, type RollView } from './rollGeometry.ts';

const LINE_WIDTH = 1;

/** The empty roll in Skia: the root's rows are lighter, and those outside the scale darker. */
export const RollLanes = memo(function RollLanes({
  sampler,
  view: { pitches, page, grid },
}: {
  sampler: Sampler;
  view: RollView;
}): ReactNode {
  const { width, height } = grid.cellSize;
  const whole = { x: 0, y: 0, width: page.stepCount * width, height: pitches.length * height };

  function colorOf(pitch: number): string {
    if (isRoot(pitch, sampler)) return colors.raised;
    return isInScale(pitch, sampler.rootNote, sampler.mode) ? colors.panel : colors.ground;
  }

  return (
    <Group>
      <Rect {...whole} color={colors.raised} />
      {pitches.map((pitch, row) => (
        <Rect
          key={pitch}
          {...whole}
          y={row * height + LINE_WIDTH}
          height={height - LINE_WIDTH}
          color={colorOf(pitch)}
        />
      ))}
      {stepsOf(page).map((step, column) => (
        <Rect
          key={column}
          {...whole}
          x={column * width}
          width={LINE_WIDTH}
          color={colors.faint}
          opacity={step % STEPS_PER_BEAT === 0 ? 0.7 : 0.2}
        />
      ))}
    </Group>
  );
});
