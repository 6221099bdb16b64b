import { Circle, Group, Rect } from '@shopify/react-native-skia';
import { RANGES, type Note } from '@stepjam/core/song';
import type { ReactNode } from 'react';

import { colors } from '../../../ui/theme.ts';
import { hasOwnSound } from './patternTrack.ts';
import type { Box } from './strokes/grid.ts';

const SLICE_GAP = 2;
const DOT_RADIUS = 3.5;
const DOT_MARGIN = 9;

interface Props {
  note: Note;
  box: Box;
  /** Of the note's first step, which a roll divides. */
  stepWidth: number;
  cornerRadius: number;
  dotCorner: 'left' | 'right';
  color: string;
}

/** Velocity is the height of the fill, a roll slices it, and a dot marks a sound of its own. */
export function NoteShape({
  note,
  box,
  stepWidth,
  cornerRadius,
  dotCorner,
  color,
}: Props): ReactNode {
  const bottom = box.y + box.height;
  const fillHeight = (box.height * note.velocity) / RANGES.velocity.max;
  const cuts = Array.from({ length: note.roll - 1 }, (_, cut) => (cut + 1) / note.roll);

  return (
    <Group clip={{ rect: box, rx: cornerRadius, ry: cornerRadius }}>
      <Rect {...box} color={colors.raised} />
      <Rect {...box} color={color} opacity={0.1} />
      <Rect {...box} y={bottom - fillHeight} height={fillHeight} color={color} />

      {cuts.map((cut) => (
        <Rect
          key={cut}
          {...box}
          x={box.x + cut * stepWidth - SLICE_GAP / 2}
          width={SLICE_GAP}
          color={colors.panel}
        />
      ))}

      {hasOwnSound(note) && (
        <Circle
          cx={box.x + (dotCorner === 'left' ? DOT_MARGIN : box.width - DOT_MARGIN)}
          cy={bottom - DOT_MARGIN}
          r={DOT_RADIUS}
          color={fillHeight > DOT_MARGIN ? colors.ground : colors.text}
        />
      )}
    </Group>
  );
}
