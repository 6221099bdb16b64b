import { useNavigation } from '@react-navigation/native';
import type { Sampler } from '@stepjam/core/song';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNoteNames } from '../../../../i18n/useNoteNames.ts';
import { useTrackName } from '../../../../studio/useTrackName.ts';
import { Dot } from '../../../../ui/Dot.tsx';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE, space, trackColor } from '../../../../ui/theme.ts';
import { useEditor } from '../../useEditor.ts';
import { TrackActionsSheet } from '../actions/TrackActionsSheet.tsx';
import { useLacksSound } from '../useLacksSound.ts';
import { ListenAloneButton } from './ListenAloneButton.tsx';

interface Props {
  pattern: number;
  sampler: Sampler;
  onShowOverview?: () => void;
}

export function TrackHeader({ pattern, sampler, onShowOverview }: Props): ReactNode {
  const { t } = useTranslation('patterns');
  const navigation = useNavigation();
  const { scaleName } = useNoteNames();
  const { openSong } = useEditor();
  const name = useTrackName(openSong)(sampler);
  const lacksSound = useLacksSound(sampler);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const samplerId = sampler.id;
  const scale = sampler.kind === 'instrument' ? scaleName(sampler) : undefined;
  const detail = lacksSound ? t('track.lacksSound') : scale;

  return (
    <View style={styles.header}>
      {onShowOverview && (
        <IconButton
          icon={Rows3}
          label={t('track.showAll')}
          testID="show-tracks"
          onPress={onShowOverview}
        />
      )}
      <View style={[styles.title, !onShowOverview && styles.indented]}>
        <Dot color={trackColor(sampler)} />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {name}
          </Text>
          {detail !== undefined && (
            <Text
              variant="caption"
              color={lacksSound ? 'warning' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {detail}
            </Text>
          )}
        </View>
      </View>

      <ListenAloneButton samplerId={samplerId} />
      <IconButton
        icon={AudioWaveform}
        color="quiet"
        label={t('track.editSound')}
        testID="edit-sound"
        onPress={() => navigation.navigate('SamplerDetail', { songId: openSong.id, samplerId })}
      />
      <IconButton
        icon={Ellipsis}
        color="quiet"
        label={t('track.menu')}
        testID="track-menu"
        onPress={() => setIsMenuOpen(true)}
      />

      {isMenuOpen && (
        <TrackActionsSheet
          pattern={pattern}
          samplerId={samplerId}
          name={name}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  indented: { paddingLeft: space.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
