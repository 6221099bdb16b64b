import { Group, RoundedRect } from '@shopify/react-native-skia';
import { isInScale } from '@stepjam/core/music';
import { cellKey } from '@stepjam/core/song';
import type { ReactNode } from 'react';

import { colors, opacity, radius, trackColor } from '../../../../ui/theme.ts';
import { NoteShape } from '../NoteShape.tsx';
import { notesSoundingIn, type PatternTrack } from '../patternTrack.ts';
import { noteBox, type RollView } from './rollGeometry.ts';

const HANDLE = { width: 3, height: 14, margin: 9 };
const SLIVER_HEIGHT = 3;

interface Props {
  track: PatternTrack;
  view: RollView;
}

/** The page's notes in Skia, each with a handle at its end. Those outside the scale are dimmed. */
export function RollNotes({ track, view }: Props): ReactNode {
  const { rootNote, mode } = track.sampler;

  return notesSoundingIn(track, view.page).map((note) => {
    const box = noteBox(view, track, note);
    const strength = isInScale(note.pitch, rootNote, mode) ? 1 : opacity.disabled;

    return (
      <Group key={cellKey(note)} opacity={strength}>
        <NoteShape
          note={note}
          box={box}
          stepWidth={Math.min(view.grid.cellSize.width, box.width)}
          cornerRadius={radius.sm}
          dotCorner="left"
          color={trackColor(track.sampler)}
        />
        <RoundedRect
          x={box.x + box.width - HANDLE.margin}
          y={box.y + box.height - HANDLE.margin - HANDLE.height}
          width={HANDLE.width}
          height={HANDLE.height}
          r={HANDLE.width / 2}
          color={colors.ground}
          opacity={0.5}
        />
      </Group>
    );
  });
}

/** A sliver at the top or bottom edge for each note that has been scrolled past it. */
export function NotesOutOfView({ track, view }: Props): ReactNode {
  const { rowCount, cellSize } = view.grid;

  return notesSoundingIn(track, view.page).map((note) => {
    const row = view.pitches.indexOf(note.pitch) - view.topRow;
    if (row >= 0 && row < rowCount) return null;

    return (
      <RoundedRect
        key={cellKey(note)}
        {...noteBox(view, track, note)}
        y={row < 0 ? 0 : rowCount * cellSize.height - SLIVER_HEIGHT}
        height={SLIVER_HEIGHT}
        r={SLIVER_HEIGHT / 2}
        color={trackColor(track.sampler)}
      />
    );
  });
}
