import type { SampleCategory } from '@stepjam/core/api/samples';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../ui/Chip.tsx';
import { space } from '../../../ui/theme.ts';

/** Keeps the chips just before the chosen one in view. */
const LEAD_WIDTH = 130;

export type Shelf = SampleCategory | 'all' | 'kits';

interface Props {
  shelves: readonly Shelf[];
  value: Shelf;
  onChange: (shelf: Shelf) => void;
}

export function ShelfChips({ shelves, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const scroller = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Partial<Record<Shelf, number>>>({});
  const chosenLeft = lefts[value] ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosenLeft - LEAD_WIDTH) });
  }, [chosenLeft]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {shelves.map((shelf) => (
        <Chip
          key={shelf}
          label={t(`shelves.${shelf}`)}
          selected={shelf === value}
          testID={`shelf-${shelf}`}
          onLayout={({ nativeEvent: { layout } }) =>
            setLefts((known) => ({ ...known, [shelf]: layout.x }))
          }
          onPress={() => onChange(shelf)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.md, paddingVertical: 6 },
});
