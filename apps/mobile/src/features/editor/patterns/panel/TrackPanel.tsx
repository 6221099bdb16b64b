import { STEPS_PER_MEASURE, type TrackPlace } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSong } from '../../../../studio/useSong.ts';
import { colors, radius } from '../../../../ui/theme.ts';
import { useEditor } from '../../useEditor.ts';
import { DrumGrid } from '../drum-grid/DrumGrid.tsx';
import { PianoRoll } from '../piano-roll/PianoRoll.tsx';
import { COLUMN_COUNT } from '../strokes/grid.ts';
import { usePatternTrack } from '../usePatternTrack.ts';
import { DrumTools } from './DrumTools.tsx';
import { InstrumentTools } from './InstrumentTools.tsx';
import { PageBar } from './PageBar.tsx';
import { TrackHeader } from './TrackHeader.tsx';

interface Props extends TrackPlace {
  /** Given where nothing else on the screen leads to the other tracks. */
  onShowOverview?: () => void;
}

/** Where the selected track is edited, within a thumb's reach. */
export function TrackPanel({ pattern, samplerId, onShowOverview }: Props): ReactNode {
  const sampler = useSong(useEditor().openSong, (song) => song.samplers.get(samplerId));
  if (!sampler) return null;

  const isDrum = sampler.kind === 'drum';

  return (
    <View style={[styles.panel, !isDrum && styles.tall]}>
      <TrackHeader pattern={pattern} sampler={sampler} onShowOverview={onShowOverview} />
      <Notes pattern={pattern} samplerId={samplerId} />
      <PageBar pattern={pattern} stepsPerPage={isDrum ? STEPS_PER_MEASURE : COLUMN_COUNT} />
      <View style={styles.tools}>
        {isDrum ? <DrumTools /> : <InstrumentTools sampler={sampler} />}
      </View>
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
