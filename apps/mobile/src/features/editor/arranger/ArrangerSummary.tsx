import { arrangementSeconds, slotStartSeconds, stepSeconds } from '@stepjam/core/music';
import { MAX_SLOTS } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clockTime } from '../../../i18n/clockTime.ts';
import { usePlayerState } from '../../../studio/usePlayer.ts';
import { useSong } from '../../../studio/useSong.ts';
import { Text } from '../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE, space } from '../../../ui/theme.ts';
import { useEditor } from '../useEditor.ts';

interface Props {
  slotCount: number;
  /** -1 if no slot is selected. */
  selectedIndex: number;
}

/** How full the arranger is, and where in the song the music is or would start. */
export function ArrangerSummary({ slotCount, selectedIndex }: Props): ReactNode {
  const { t } = useTranslation('arranger');
  const song = useSong(useEditor().openSong, (whole) => whole);

  const heardSeconds = usePlayerState(({ playable, heardStep }) => {
    if (playable?.id !== song.id || !heardStep || heardStep.slotIndex === null) return null;

    const intoSlot = heardStep.step * stepSeconds(song.settings.bpm);
    return Math.floor(slotStartSeconds(song, heardStep.slotIndex) + intoSlot);
  });
  const seconds = heardSeconds ?? slotStartSeconds(song, Math.max(selectedIndex, 0));

  return (
    <View style={styles.row}>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('used', { used: slotCount, max: MAX_SLOTS })}
      </Text>
      <Text variant="caption" color="quiet" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {clockTime(seconds)} / {clockTime(arrangementSeconds(song))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});
