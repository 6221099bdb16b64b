import { Canvas } from '@shopify/react-native-skia';
import { STEPS_PER_MEASURE } from '@stepjam/core/song';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../../../ui/theme.ts';
import { useMeasuredSize } from '../../useMeasuredSize.ts';
import { NoteFlashes } from '../NoteFlashes.tsx';
import { notesStartingIn, type Cell, type PatternTrack } from '../patternTrack.ts';
import { TouchGrid } from '../strokes/TouchGrid.tsx';
import type { Tool } from '../strokes/useGridTouch.ts';
import { useTrackTools } from '../toolbox.ts';
import { useHeightClass } from '../useHeightClass.ts';
import { usePage } from '../usePage.ts';
import { BeatNumbers } from './BeatNumbers.tsx';
import { drumGrid, PAD_MARGIN, padBox } from './drumGeometry.ts';
import { DrumPads } from './DrumPads.tsx';
import { DrumPlayhead } from './DrumPlayhead.tsx';
import { drumStroke } from './drumStrokes.ts';

const HEIGHTS = { short: 100, regular: 132, tall: 260 };

export function DrumGrid({ track }: { track: PatternTrack }): ReactNode {
  const { t } = useTranslation('patterns');
  const [{ drumTool }] = useTrackTools(track.samplerId);
  const [size, onLayout] = useMeasuredSize();
  const height = HEIGHTS[useHeightClass()];
  const measure = usePage(track.pattern, STEPS_PER_MEASURE);

  const grid = useMemo(() => drumGrid(measure.firstStep, size), [measure, size]);
  const nameOf = useCallback(({ step }: Cell) => t('cell.step', { step: step + 1 }), [t]);
  const tool = useCallback<Tool>(
    (touched, path) => drumStroke({ tool: drumTool, track: touched, grid }, path),
    [drumTool, grid],
  );

  return (
    <View style={[styles.frame, { height }]}>
      <TouchGrid
        track={track}
        grid={grid}
        tool={tool}
        nameOf={nameOf}
        onLayout={onLayout}
        testID="drum-grid"
      >
        <Canvas style={styles.canvas}>
          <DrumPads track={track} grid={grid} measure={measure} />
        </Canvas>
        <BeatNumbers track={track} grid={grid} measure={measure} />
        <DrumPlayhead pattern={track.pattern} measure={measure} cellSize={grid.cellSize} />
        <NoteFlashes
          place={track}
          notes={notesStartingIn(track, measure)}
          boxOf={({ step }) => padBox(grid, step)}
          cornerRadius={radius.md}
        />
      </TouchGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: space.sm - PAD_MARGIN },
  canvas: { flex: 1 },
});
