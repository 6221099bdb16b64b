import { isAudible } from '@stepjam/core/music';
import { trackKey, type Sampler } from '@stepjam/core/song';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangedSinceLeft } from '../../../../studio/useChangedSinceLeft.ts';
import { useSong } from '../../../../studio/useSong.ts';
import { Avatar } from '../../../../ui/Avatar.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, opacity, space, trackColor } from '../../../../ui/theme.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { ChangedMark } from '../../ChangedMark.tsx';
import type { StepSpan } from '../../stepSpan.ts';
import { useEditor } from '../../useEditor.ts';
import { useNamesAt } from '../../useNamesAt.ts';
import { useLacksSound } from '../useLacksSound.ts';
import { STEP_COLUMNS } from './layout.ts';
import { RowSteps } from './RowSteps.tsx';

const MARK_SIZE = 14;

interface Props {
  pattern: number;
  sampler: Sampler;
  name: string;
  measure: StepSpan;
  isSelected: boolean;
  onSelect: (samplerId: string) => void;
}

export const TrackRow = memo(function TrackRow(props: Props): ReactNode {
  const { pattern, sampler, name, measure, isSelected, onSelect } = props;
  const { t } = useTranslation(['patterns', 'editor']);
  const { openSong } = useEditor();
  const place = { pattern, samplerId: sampler.id };

  const lacksSound = useLacksSound(sampler);
  const isMuted = useSong(openSong, (song) => !isAudible(song, sampler));
  const changed = useChangedSinceLeft(openSong);
  const isChanged = changed?.tracks.has(trackKey(place)) || changed?.samplerIds.has(sampler.id);
  const names = useNamesAt((other) => other.pattern === pattern && other.samplerId === sampler.id);

  const facts = [
    lacksSound && t('track.lacksSound'),
    isMuted && t('track.muted'),
    isChanged && t('editor:marks.changed'),
    ...names.map((person) => t('editor:marks.isHere', { name: person })),
  ];

  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      aria-valuetext={facts.filter(Boolean).join(', ')}
      testID={`track-${sampler.kind}-${sampler.slot}`}
      onPress={() => onSelect(sampler.id)}
      style={isSelected && styles.selected}
    >
      <View style={[styles.label, isSelected && { borderLeftColor: trackColor(sampler) }]}>
        <Text
          variant="detail"
          color={isSelected ? 'text' : 'quiet'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        {lacksSound && <TriangleAlert color={colors.warning} size={MARK_SIZE} />}
        {isMuted && <VolumeX color={colors.quiet} size={MARK_SIZE} />}
        {isChanged && <ChangedMark />}
        {names[0] !== undefined && <Avatar name={names[0]} size={18} />}
      </View>

      <View style={[styles.steps, isMuted && styles.muted]}>
        <RowSteps {...place} measure={measure} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.panel },
  label: {
    width: STEP_COLUMNS.left,
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: space.sm,
    paddingRight: 2,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  name: { flex: 1, fontSize: 13 },
  steps: { ...STEP_COLUMNS, flexDirection: 'row', alignItems: 'center' },
  muted: { opacity: opacity.disabled },
});
