import { NO_PATTERN } from '@stepjam/core/music';
import { type MeasureRow, patternLength, type Slot } from '@stepjam/core/song';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useSong } from '../../../studio/useSong.ts';
import { BeatThumbnail } from '../../../ui/pictures/BeatThumbnail.tsx';
import { Text } from '../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useEditor, useSelection } from '../useEditor.ts';
import { SlotProgress } from './SlotProgress.tsx';
import { SLOT_ACTIONS, useSlotActions } from './useSlotActions.ts';

export const TILE_HEIGHT = 94;

interface Props {
  slot: Slot;
  index: number;
  /** The first measure of the slot's pattern. */
  opening?: readonly MeasureRow[];
  onEdit: (slotId: string) => void;
}

/** A tap selects the slot, so that Play starts there. Another tap edits it. */
export const SlotTile = memo(function SlotTile({
  slot,
  index,
  opening = [],
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation(['arranger', 'music']);
  const { openSong, select } = useEditor();
  const isSelected = useSelection(({ slotId }) => slotId === slot.id);
  const measures = useSong(openSong, (song) => patternLength(song, slot.pattern));
  const actions = useSlotActions(slot, index);

  const isEmpty = slot.pattern === NO_PATTERN;
  const mutedCount = slot.mutedSamplerIds.length;
  const length = t('music:measures', { count: measures });
  const facts = [
    isEmpty ? t('emptySlot') : t('music:pattern', { pattern: slot.pattern }),
    length,
    mutedCount > 0 && t('mutedTracks', { count: mutedCount }),
  ];

  function act({ nativeEvent }: AccessibilityActionEvent): void {
    const action = SLOT_ACTIONS.find((name) => name === nativeEvent.actionName);
    if (action) actions[action]();
  }

  return (
    <Touchable
      aria-label={t('slot', { number: index + 1 })}
      aria-valuetext={facts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      accessibilityHint={t('slotHint')}
      accessibilityActions={SLOT_ACTIONS.map((name) => ({ name, label: t(`actions.${name}`) }))}
      onAccessibilityAction={act}
      testID={`slot-${index + 1}`}
      onPress={() => (isSelected ? onEdit(slot.id) : select({ slotId: slot.id, playMode: 'song' }))}
      style={[styles.tile, isEmpty && styles.empty, isSelected && styles.selected]}
    >
      {isEmpty ? (
        <Text variant="caption" color="quiet" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('emptySlot')}
        </Text>
      ) : (
        <>
          <View style={styles.top}>
            <Text variant="title" maxFontSizeMultiplier={1}>
              {slot.pattern}
            </Text>
            {mutedCount > 0 && <VolumeX color={colors.quiet} size={size.smallIcon} />}
          </View>
          <BeatThumbnail tracks={opening} width="100%" height={36} />
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {length}
          </Text>
        </>
      )}
      <SlotProgress index={index} measures={measures} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    height: TILE_HEIGHT,
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    paddingTop: 3,
    paddingBottom: 7,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.faint,
    backgroundColor: 'transparent',
  },
  selected: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.text },
  top: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
