import type { TrackPlace } from '@stepjam/core/song';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSong } from '../../../../studio/useSong.ts';
import { Button } from '../../../../ui/Button.tsx';
import { colors, radius } from '../../../../ui/theme.ts';
import { useEditor } from '../../useEditor.ts';
import { DrumGrid } from '../drum-grid/DrumGrid.tsx';
import { PianoRoll } from '../piano-roll/PianoRoll.tsx';
import { usePatternTrack } from '../usePatternTrack.ts';
import { DrumTools } from './DrumTools.tsx';
import { InstrumentTools } from './InstrumentTools.tsx';
import { PageBar } from './PageBar.tsx';
import { TrackHeader } from './TrackHeader.tsx';

interface Props extends TrackPlace {
  /** Given where nothing else on the screen leads to the other tracks. */
  onShowOverview?: () => void;
  /** Given while the piano roll is folded away, to make room for the overview. */
  onUnfold?: () => void;
}

/** Where the selected track is edited, within a thumb's reach. */
export function TrackPanel({ pattern, samplerId, onShowOverview, onUnfold }: Props): ReactNode {
  const { t } = useTranslation('patterns');
  const sampler = useSong(useEditor().openSong, (song) => song.samplers.get(samplerId));
  if (!sampler) return null;

  const isDrum = sampler.kind === 'drum';
  const tools = isDrum ? (
    <DrumTools samplerId={samplerId} />
  ) : (
    <InstrumentTools sampler={sampler} />
  );

  return (
    <View style={[styles.panel, !isDrum && !onUnfold && styles.tall]}>
      <TrackHeader pattern={pattern} sampler={sampler} onShowOverview={onShowOverview} />
      {!onUnfold && <Notes pattern={pattern} samplerId={samplerId} />}
      <PageBar pattern={pattern} sampler={sampler} />
      {onUnfold ? (
        <Button
          compact
          variant="plain"
          icon={ChevronUp}
          label={t('track.openRoll')}
          onPress={onUnfold}
        />
      ) : (
        <View style={styles.tools}>{tools}</View>
      )}
    </View>
  );
}

/** The only part of the panel that reads the notes, and so the only part an edit draws again. */
function Notes(place: TrackPlace): ReactNode {
  const track = usePatternTrack(place);
  if (!track) return null;

  if (track.sampler.kind === 'drum') return <DrumGrid track={track} />;
  return <PianoRoll key={track.samplerId} track={track} />;
}

const styles = StyleSheet.create({
  panel: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  tall: { flex: 1.6, marginTop: 6 },
  tools: { flexDirection: 'row' },
});
