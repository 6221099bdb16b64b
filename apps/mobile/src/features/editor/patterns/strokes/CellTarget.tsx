import type { Note, SamplerKind } from '@stepjam/core/song';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasOwnSound, type Cell } from '../patternTrack.ts';
import { cellAt, type Grid, type Point } from './grid.ts';
import type { GridTouch } from './useGridTouch.ts';

interface Props extends Point {
  grid: Grid;
  kind: SamplerKind;
  note: Note | undefined;
  nameOf: (cell: Cell) => string;
  touch: GridTouch;
}

/** Skia draws only pixels, so a screen reader gets this over each cell. It acts at the cell's centre. */
export const CellTarget = memo(function CellTarget(props: Props): ReactNode {
  const { grid, kind, note, nameOf, touch, ...centre } = props;
  const { t } = useTranslation(['patterns', 'music']);
  const cell = cellAt(grid, centre);

  const facts = note && [
    t('cell.velocity', { velocity: note.velocity }),
    kind === 'instrument' && t('music:steps', { count: note.lengthSteps }),
    note.roll > 1 && t('cell.roll', { hits: note.roll }),
    hasOwnSound(note) && t('cell.overridden'),
  ];
  const activate = { name: 'activate', label: t('cell.useTool') };
  const openDetail = { name: 'longpress', label: t('cell.openDetail') };

  return (
    <View
      accessible
      role="checkbox"
      aria-label={nameOf(cell)}
      aria-checked={note !== undefined}
      aria-valuetext={facts?.filter(Boolean).join(', ')}
      accessibilityActions={note ? [activate, openDetail] : [activate]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === openDetail.name ? touch.hold(centre) : touch.tap(centre)
      }
      // VoiceOver's double tap arrives here, and TalkBack's as the `activate` action.
      onAccessibilityTap={() => touch.tap(centre)}
      testID={kind === 'drum' ? `step-${cell.step + 1}` : `cell-${cell.step + 1}-${cell.pitch}`}
      style={styles.cell}
    />
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
