import type { Sampler } from '@stepjam/core/song';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useNoteNames } from '../../../../i18n/useNoteNames.ts';
import { colors } from '../../../../ui/theme.ts';
import { useAdjustActions } from '../../../../ui/useAdjustActions.ts';
import { pitchesInView, type RollView } from './rollGeometry.ts';
import { RowNames } from './RowNames.tsx';
import type { RollScroll } from './useRollScroll.ts';

/** On a phone 390 points wide, this leaves 44 for each step. */
const WIDTH = 38;

interface Props {
  sampler: Sampler;
  view: RollView;
  scroll: RollScroll;
  onScrollTo: (topRow: number) => void;
}

/** Names the rows. It is also what scrolls them, since a drag on the roll itself paints. */
export const PitchGutter = memo(function PitchGutter(props: Props): ReactNode {
  const { sampler, view, scroll, onScrollTo } = props;
  const { t } = useTranslation('patterns');
  const { pitchName } = useNoteNames();
  const adjustActions = useAdjustActions(t('gutter.name'));
  const names = pitchesInView(view).map((pitch) => pitchName(pitch, sampler));

  function turnPage({ nativeEvent }: AccessibilityActionEvent): void {
    const rows = view.grid.rowCount - 1;
    onScrollTo(view.topRow + (nativeEvent.actionName === 'increment' ? -rows : rows));
  }

  return (
    <GestureDetector gesture={scroll.drag}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('gutter.name')}
        aria-valuetext={t('gutter.range', { lowest: names.at(-1), highest: names[0] })}
        accessibilityActions={adjustActions}
        onAccessibilityAction={turnPage}
        testID="pitch-gutter"
        style={styles.gutter}
      >
        <Animated.View style={[styles.rows, { transform: scroll.transform }]}>
          <RowNames
            sampler={sampler}
            pitches={view.pitches}
            rowHeight={view.grid.cellSize.height}
          />
        </Animated.View>
        <View style={styles.arrows}>
          <ChevronUp color={colors.quiet} size={14} />
          <ChevronDown color={colors.quiet} size={14} />
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  gutter: { width: WIDTH, overflow: 'hidden' },
  arrows: { flex: 1, alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'none' },
  rows: { position: 'absolute', top: 0, width: WIDTH, pointerEvents: 'none' },
});
