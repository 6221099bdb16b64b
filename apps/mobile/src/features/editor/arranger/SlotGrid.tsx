import { useIsFocused } from '@react-navigation/native';
import { MAX_SLOTS, openingMeasure, PATTERN_NUMBERS, type Slot } from '@stepjam/core/song';
import isEqual from 'fast-deep-equal';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import { useServices } from '../../../services/useServices.ts';
import { useSong } from '../../../studio/useSong.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { colors, radius, size, space } from '../../../ui/theme.ts';
import { useEditor } from '../useEditor.ts';
import { moveSlot } from './slotChanges.ts';
import { SlotTile, TILE_HEIGHT } from './SlotTile.tsx';

const GAP = 6;
const HOLD_MS = 250;
const ADD_TILE = 'add';

type Tile = Slot | typeof ADD_TILE;

interface Props {
  slots: Slot[];
  onAdd: () => void;
  onEdit: (slotId: string) => void;
}

/** The slots in playing order. A held one can be dragged to another place. */
export function SlotGrid({ slots, onAdd, onEdit }: Props): ReactNode {
  const { t } = useTranslation('arranger');
  const { haptics } = useServices();
  const { openSong } = useEditor();
  const openings = useSong(
    openSong,
    (song) => PATTERN_NUMBERS.map((pattern) => openingMeasure(song, pattern)),
    isEqual,
  );
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const shownCount = useRef(slots.length);

  const tiles: Tile[] = slots.length < MAX_SLOTS ? [...slots, ADD_TILE] : slots;

  function revealNewSlot(): void {
    if (slots.length > shownCount.current) scroller.current?.scrollToEnd();
    shownCount.current = slots.length;
  }

  function renderTile({ item, index }: SortableGridRenderItemInfo<Tile>): ReactNode {
    return (
      <Sortable.Handle mode={item === ADD_TILE ? 'fixed-order' : 'draggable'}>
        {item === ADD_TILE ? (
          <IconButton
            icon={Plus}
            color="accent"
            label={t('addSlot')}
            testID="add-slot"
            onPress={onAdd}
            style={styles.add}
          />
        ) : (
          <SlotTile
            slot={item}
            index={index}
            opening={openings[item.pattern - 1]}
            onEdit={onEdit}
          />
        )}
      </Sortable.Handle>
    );
  }

  return (
    <Animated.ScrollView
      ref={scroller}
      testID="arranger"
      contentContainerStyle={styles.content}
      onContentSizeChange={revealNewSlot}
    >
      <Sortable.Grid
        // On iOS, gesture handlers can lose their touches when a screen returns, so they are remade.
        key={String(isFocused)}
        customHandle
        data={tiles}
        keyExtractor={(tile) => (tile === ADD_TILE ? tile : tile.id)}
        renderItem={renderTile}
        columns={width < size.column ? 4 : 8}
        rowGap={GAP}
        columnGap={GAP}
        scrollableRef={scroller}
        dragActivationDelay={HOLD_MS}
        inactiveItemOpacity={1}
        onDragStart={() => haptics.firm()}
        onDragEnd={({ key, toIndex }) => openSong.edit(moveSlot(slots, key, toIndex))}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.sm, paddingTop: space.xs, paddingBottom: space.md },
  add: {
    width: '100%',
    height: TILE_HEIGHT,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.faint,
  },
});
