import { useNavigation } from '@react-navigation/native';
import type { Sampler } from '@stepjam/core/song';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Rows3 from 'lucide-react-native/icons/rows-3';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTrackName } from '../../../../studio/useTrackName.ts';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { space } from '../../../../ui/theme.ts';
import { useEditor } from '../../useEditor.ts';
import { TrackActionsSheet } from '../actions/TrackActionsSheet.tsx';
import { ListenAloneButton } from './ListenAloneButton.tsx';
import { TrackTitle } from './TrackTitle.tsx';

interface Props {
  pattern: number;
  sampler: Sampler;
  onShowOverview?: () => void;
}

export function TrackHeader({ pattern, sampler, onShowOverview }: Props): ReactNode {
  const { t } = useTranslation('patterns');
  const navigation = useNavigation();
  const { openSong } = useEditor();
  const name = useTrackName(openSong)(sampler);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const samplerId = sampler.id;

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
      <TrackTitle sampler={sampler} name={name} />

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
});
