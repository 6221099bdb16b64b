import { orderedSamplers } from '@stepjam/core/song';
import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useSong } from '../../../../studio/useSong.ts';
import { useTrackName } from '../../../../studio/useTrackName.ts';
import { Chip } from '../../../../ui/Chip.tsx';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { colors, space, trackColor } from '../../../../ui/theme.ts';
import { useEditor } from '../../useEditor.ts';
import { RevealingScrollView } from '../RevealingScrollView.tsx';

interface Props {
  samplerId: string;
  onSelect: (samplerId: string) => void;
  onShowOverview: () => void;
}

/** The tracks by name alone, in one line. */
export function TrackStrip({ samplerId, onSelect, onShowOverview }: Props): ReactNode {
  const { t } = useTranslation('patterns');
  const { openSong } = useEditor();
  const samplers = useSong(openSong, orderedSamplers, shallow);
  const nameOf = useTrackName(openSong);

  return (
    <View style={styles.strip}>
      <RevealingScrollView
        horizontal
        revealedIndex={samplers.findIndex(({ id }) => id === samplerId)}
        itemCount={samplers.length}
        contentContainerStyle={styles.chips}
      >
        {samplers.map((sampler) => (
          <Chip
            key={sampler.id}
            shape="tile"
            label={nameOf(sampler)}
            dotColor={trackColor(sampler)}
            selected={sampler.id === samplerId}
            testID={`track-${sampler.kind}-${sampler.slot}`}
            onPress={() => onSelect(sampler.id)}
            style={styles.chip}
          />
        ))}
      </RevealingScrollView>
      <IconButton
        icon={Rows3}
        label={t('track.showAll')}
        testID="show-tracks"
        onPress={onShowOverview}
        style={styles.all}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm, paddingTop: 6 },
  chips: { gap: space.xs },
  chip: { minWidth: 100, maxWidth: 150 },
  all: { backgroundColor: colors.raised },
});
