import { orderedSamplers, setSlotMute, type Slot } from '@stepjam/core/song';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useSong } from '../../../studio/useSong.ts';
import { useTrackName } from '../../../studio/useTrackName.ts';
import { Chip } from '../../../ui/Chip.tsx';
import { colors, space, trackColor } from '../../../ui/theme.ts';
import { ControlGroup } from '../controls/ControlGroup.tsx';
import { useEditor } from '../useEditor.ts';

/** A switch for each track, so that "the same without the kick" costs no pattern. */
export function SlotMutes({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTranslation('arranger');
  const { openSong } = useEditor();
  const samplers = useSong(openSong, orderedSamplers, shallow);
  const nameOf = useTrackName(openSong);

  if (samplers.length === 0) return null;

  return (
    <ControlGroup title={t('tracks')}>
      <View style={styles.chips}>
        {samplers.map((sampler) => {
          const isMuted = slot.mutedSamplerIds.includes(sampler.id);

          return (
            <Chip
              key={sampler.id}
              role="switch"
              aria-checked={!isMuted}
              shape="tile"
              label={nameOf(sampler)}
              dotColor={isMuted ? undefined : trackColor(sampler)}
              trailingIcon={isMuted ? VolumeX : undefined}
              onPress={() => openSong.edit([setSlotMute(slot.id, sampler.id, !isMuted)])}
              style={[styles.chip, isMuted && styles.muted]}
            />
          );
        })}
      </View>
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.xs,
  },
  chip: { width: '49.4%', justifyContent: 'flex-start' },
  muted: { borderStyle: 'dashed', borderColor: colors.faint, backgroundColor: 'transparent' },
});
