import { hasOverrides, type Note } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { noteCovering, type Cell, type PatternTrack } from '../patternTrack.ts';
import { cellAt, cellCentres, type Grid, type Point } from './grid.ts';

interface Props {
  track: PatternTrack;
  grid: Grid;
  nameOf: (cell: Cell) => string;
  onTap: (point: Point) => void;
  onHold: (point: Point) => void;
}

/** Skia draws only pixels, so a screen reader gets an element over each cell. */
export function CellTargets({ track, grid, nameOf, onTap, onHold }: Props): ReactNode {
  const { t } = useTranslation(['patterns', 'music']);
  const isDrum = track.sampler.kind === 'drum';
  const activate = { name: 'activate', label: t('cell.useTool') };
  const openDetail = { name: 'longpress', label: t('cell.openDetail') };

  function describe(note: Note): string {
    const facts = [
      t('cell.velocity', { velocity: note.velocity }),
      !isDrum && t('music:steps', { count: note.lengthSteps }),
      note.roll > 1 && t('cell.roll', { hits: note.roll }),
      hasOverrides(note) && t('cell.overridden'),
    ];
    return facts.filter(Boolean).join(', ');
  }

  function targetAt(centre: Point, column: number): ReactNode {
    const cell = cellAt(grid, centre);
    const note = noteCovering(track, cell);

    return (
      <View
        key={column}
        accessible
        role="checkbox"
        aria-label={nameOf(cell)}
        aria-checked={note !== undefined}
        aria-valuetext={note && describe(note)}
        accessibilityActions={note ? [activate, openDetail] : [activate]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === openDetail.name ? onHold(centre) : onTap(centre)
        }
        // VoiceOver's double tap arrives here, and TalkBack's as the `activate` action.
        onAccessibilityTap={() => onTap(centre)}
        testID={isDrum ? `step-${cell.step + 1}` : `cell-${cell.step + 1}-${cell.pitch}`}
        style={styles.cell}
      />
    );
  }

  return cellCentres(grid).map((centres, row) => (
    <View key={row} style={styles.row}>
      {centres.map(targetAt)}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
});
