import { AlphaType, ColorType, Group, Skia } from '@shopify/react-native-skia';
import { SkiaSGRoot } from '@shopify/react-native-skia/lib/module/sksg/Reconciler';
import { createNote, type NoteFields } from '@stepjam/core/song';
import { BASS, bassAt, KICK, kickAt, songWith } from '@stepjam/core/test/songs';
import type { ReactNode } from 'react';

import { at, CELL, trackIn } from '../../../../test/strokes.ts';
import { trackColor } from '../../../ui/theme.ts';
import { drumGrid } from './drum-grid/drumGeometry.ts';
import { DrumPads } from './drum-grid/DrumPads.tsx';
import { rollPitches, rollView } from './piano-roll/rollGeometry.ts';
import { RollNotes } from './piano-roll/RollNotes.tsx';
import type { Point } from './strokes/grid.ts';

const SIDE = 8 * CELL;

/** Draws with real Skia, and tells which of the points have exactly this colour. */
async function findColor(drawing: ReactNode, color: string, points: Point[]) {
  const surface = Skia.Surface.Make(SIDE, SIDE);
  if (!surface) throw new Error('Skia made no surface.');

  const root = new SkiaSGRoot(Skia);
  await root.render(drawing);
  root.drawOnCanvas(surface.getCanvas());

  const image = surface.makeImageSnapshot();
  const format = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const wanted = [...Skia.Color(color)].map((channel) => Math.round(channel * 255));

  return points.map(({ x, y }) => image.readPixels(x, y, format)?.join() === wanted.join());
}

function findKick(fields: NoteFields, points: Point[]) {
  const track = trackIn(songWith(createNote(kickAt(0), fields)), KICK);
  const grid = drumGrid(0, { width: SIDE, height: 2 * CELL });
  const pads = <DrumPads track={track} grid={grid} measure={{ firstStep: 0, stepCount: 16 }} />;

  return findColor(pads, trackColor(track.sampler), points);
}

test('half velocity fills the lower half of a pad', async () => {
  expect(await findKick({ velocity: 64 }, [at(0, -0.1), at(0, 0.1)])).toEqual([false, true]);
});

test('a roll of two cuts a pad down the middle', async () => {
  const across = [at(-0.2, 0), at(0, 0), at(0.2, 0)];

  expect(await findKick({ roll: 2 }, across)).toEqual([true, false, true]);
});

test('a note outside the scale is dimmed', async () => {
  const track = trackIn(songWith(createNote(bassAt(0, 60)), createNote(bassAt(0, 61))), BASS);
  const page = { firstStep: 0, stepCount: 8 };
  const view = rollView(rollPitches(track), 60, page, { width: SIDE, height: SIDE });
  const notes = (
    <Group transform={[{ translateY: -view.topRow * CELL }]}>
      <RollNotes track={track} view={view} />
    </Group>
  );

  expect(await findColor(notes, trackColor(track.sampler), [at(0, 7), at(0, 6)])).toEqual([
    true,
    false,
  ]);
});
