import type { Song } from '@stepjam/core/song';
import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors, trackColor } from '../../ui/theme.ts';
import { MAX_COLUMNS, songGrid } from './songGrid.ts';

const WIDTH = 320;
const HEIGHT = 80;
const MIN_LANES = 4;
/** Between two cells, the stroke that rounds their corners takes up half of it. */
const GAP = 4;

/** What an export will hold: a lane for each track that is heard, lit wherever it plays. */
export const SongMap = memo(function SongMap({ song }: { song: Song }): ReactNode {
  const lanes = songGrid(song);
  const laneCount = Math.max(MIN_LANES, lanes.length);
  const wholeLane = new Array<boolean>(lanes[0]?.cells.length ?? MAX_COLUMNS).fill(true);

  const grid = Array.from({ length: laneCount }, (_, lane) =>
    outlineOf(wholeLane, lane, laneCount),
  );
  const tracks = lanes.map(({ sampler, cells }, lane) => ({
    color: trackColor(sampler),
    outline: outlineOf(cells, lane, laneCount),
  }));
  const shapes = [{ color: colors.raised, outline: grid.join('') }, ...tracks];

  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      {shapes.map(({ color, outline }, index) => (
        <Path
          key={index}
          d={outline}
          fill={color}
          stroke={color}
          strokeWidth={GAP / 2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});

function outlineOf(cells: readonly boolean[], lane: number, laneCount: number): string {
  const top = (lane * HEIGHT) / laneCount + GAP / 2;
  const height = HEIGHT / laneCount - GAP;
  const width = WIDTH / cells.length - GAP;

  return cells
    .map((isLit, column) => {
      const left = (column * WIDTH) / cells.length + GAP / 2;
      return isLit ? `M${left} ${top}h${width}v${height}h${-width}z` : '';
    })
    .join('');
}
