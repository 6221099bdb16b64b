import { Canvas, Group } from '@shopify/react-native-skia';
import type { Change } from '@stepjam/core/song';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useNoteNames } from '../../../../i18n/useNoteNames.ts';
import { radius } from '../../../../ui/theme.ts';
import { useMeasuredSize } from '../../useMeasuredSize.ts';
import { NoteFlashes } from '../NoteFlashes.tsx';
import { notesStartingIn, type Cell, type PatternTrack } from '../patternTrack.ts';
import { TouchGrid } from '../strokes/TouchGrid.tsx';
import type { Tool } from '../strokes/useGridTouch.ts';
import { useTrackTools } from '../toolbox.ts';
import { PitchGutter } from './PitchGutter.tsx';
import { noteBox } from './rollGeometry.ts';
import { RollLanes } from './RollLanes.tsx';
import { NotesOutOfView, RollNotes } from './RollNotes.tsx';
import { RollPlayhead } from './RollPlayhead.tsx';
import { pulledLength, rollStroke } from './rollStrokes.ts';
import { useRollPages } from './useRollPages.ts';
import { useRollScroll } from './useRollScroll.ts';
import { useRollView } from './useRollView.ts';

export function PianoRoll({ track }: { track: PatternTrack }): ReactNode {
  const { t } = useTranslation('patterns');
  const { pitchName } = useNoteNames();
  const [{ instrumentTool, chordShape, lengthSteps }, choose] = useTrackTools(track.samplerId);

  const [size, onLayout] = useMeasuredSize();
  const { view, scrollTo } = useRollView(track, size);
  const scroll = useRollScroll(view, scrollTo);
  const pages = useRollPages(instrumentTool, track.patternSteps, size.width);
  const { grid, page } = view;
  const { sampler } = track;

  const nameOf = useCallback(
    ({ step, pitch }: Cell) => t('cell.note', { note: pitchName(pitch, sampler), step: step + 1 }),
    [t, pitchName, sampler],
  );
  const tool = useCallback<Tool>(
    (touched, path) =>
      rollStroke({ tool: instrumentTool, track: touched, grid, lengthSteps, chordShape }, path),
    [instrumentTool, grid, lengthSteps, chordShape],
  );

  /** The next note is as long as the last one that was stretched. */
  function rememberLength(changes: readonly Change[]): void {
    const pulledSteps = pulledLength(instrumentTool, changes);
    if (pulledSteps !== undefined) choose({ lengthSteps: pulledSteps });
  }

  return (
    <View style={styles.roll}>
      <PitchGutter sampler={sampler} view={view} scroll={scroll} onScrollTo={scrollTo} />

      <TouchGrid
        track={track}
        grid={grid}
        tool={tool}
        pages={pages}
        nameOf={nameOf}
        onDragged={rememberLength}
        onLayout={onLayout}
        testID="piano-roll"
      >
        <Canvas style={styles.canvas}>
          <Group transform={scroll.transform}>
            <RollLanes sampler={sampler} view={view} />
            <RollNotes track={track} view={view} />
          </Group>
          <NotesOutOfView track={track} view={view} />
        </Canvas>

        <Animated.View style={[StyleSheet.absoluteFill, { transform: scroll.transform }]}>
          <NoteFlashes
            place={track}
            notes={notesStartingIn(track, page)}
            boxOf={(note) => noteBox(view, track, note)}
            cornerRadius={radius.sm}
          />
        </Animated.View>
        <RollPlayhead pattern={track.pattern} page={page} stepWidth={grid.cellSize.width} />
      </TouchGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  roll: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1 },
});
