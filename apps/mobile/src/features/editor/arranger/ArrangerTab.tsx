import { NO_PATTERN } from '@stepjam/core/music';
import { orderedSlots } from '@stepjam/core/song';
import Blocks from 'lucide-react-native/icons/blocks';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useServices } from '../../../services/useServices.ts';
import { useSong } from '../../../studio/useSong.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/states/EmptyState.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size, space } from '../../../ui/theme.ts';
import { PatternPicker } from '../PatternPicker.tsx';
import { useEditor, useSelection } from '../useEditor.ts';
import { ArrangerSummary } from './ArrangerSummary.tsx';
import { appendSlot } from './slotChanges.ts';
import { SlotGrid } from './SlotGrid.tsx';
import { SlotSheet } from './SlotSheet.tsx';

export function ArrangerTab(): ReactNode {
  const { t } = useTranslation('arranger');
  const { createId } = useServices();
  const { openSong } = useEditor();
  const slots = useSong(openSong, orderedSlots, shallow);
  const selectedId = useSelection(({ slotId }) => slotId);
  const [editedId, setEditedId] = useState<string | null>(null);

  const selectedIndex = slots.findIndex(({ id }) => id === selectedId);
  const edited = slots.find(({ id }) => id === editedId);

  function addPattern(pattern: number): void {
    openSong.edit(appendSlot(slots, createId(), pattern));
  }

  function addEmptySlot(): void {
    const slotId = createId();
    const added = openSong.edit(appendSlot(slots, slotId, NO_PATTERN));
    if (added.isOk()) setEditedId(slotId);
  }

  return (
    <>
      <ArrangerSummary slotCount={slots.length} selectedIndex={selectedIndex} />
      {slots.length > 0 ? (
        <SlotGrid slots={slots} onAdd={addEmptySlot} onEdit={setEditedId} />
      ) : (
        <EmptyState icon={Blocks} title={t('empty.title')} message={t('empty.message')} />
      )}

      <View style={styles.footer}>
        <View style={styles.hintRow}>
          <Text
            variant="caption"
            color="quiet"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.hint}
          >
            {t('hint')}
          </Text>
          {selectedIndex >= 0 && (
            <Button
              compact
              variant="link"
              label={t('editSlot', { number: selectedIndex + 1 })}
              testID="edit-slot"
              onPress={() => setEditedId(selectedId)}
            />
          )}
        </View>
        <PatternPicker hint={t('addHint')} onPress={addPattern} />
      </View>

      {edited && <SlotSheet slot={edited} slots={slots} onClose={() => setEditedId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingBottom: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  hintRow: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1, paddingLeft: space.md },
});
