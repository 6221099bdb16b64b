import { type MeasureRow, STEPS_PER_MEASURE } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, trackColor } from '../theme.ts';

const MAX_ROWS = 6;
const STEP_WIDTH = 5;
const ROW_HEIGHT = 8;
const STEPS = Array.from({ length: STEPS_PER_MEASURE }, (_, step) => step);
const BLANK_ROW = { color: colors.line, steps: 2 ** STEPS_PER_MEASURE - 1 };

interface Props {
  tracks: readonly MeasureRow[];
  width: number | '100%';
  height: number;
}

/** A beat at a glance, in its tracks' colours. With no notes it shows a blank grid. */
export function BeatThumbnail({ tracks, width, height }: Props): ReactNode {
  const played = tracks
    .filter(({ steps }) => steps !== 0)
    .slice(0, MAX_ROWS)
    .map((track) => ({ color: trackColor(track), steps: track.steps }));
  const rows = played.length > 0 ? played : [BLANK_ROW, BLANK_ROW, BLANK_ROW];
  const viewBox = `0 0 ${STEPS_PER_MEASURE * STEP_WIDTH} ${rows.length * ROW_HEIGHT}`;

  return (
    <Svg aria-hidden width={width} height={height} viewBox={viewBox}>
      {rows.map(({ color, steps }, row) => (
        <Path
          key={row}
          d={outlineOf(steps, row)}
          fill={color}
          stroke={color}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

/** One path a row keeps a list of thumbnails light. Its stroke rounds the corners. */
function outlineOf(steps: number, row: number): string {
  return STEPS.filter((step) => steps & (1 << step))
    .map((step) => `M${step * STEP_WIDTH + 1.4} ${row * ROW_HEIGHT + 1.8}h2.2v4.4h-2.2z`)
    .join('');
}
