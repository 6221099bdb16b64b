import { orderedSamplers, STEPS_PER_MEASURE, type TrackPlace } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useSong } from '../../../../studio/useSong.ts';
import { useTrackName } from '../../../../studio/useTrackName.ts';
import { useEditor } from '../../useEditor.ts';
import { RevealingScrollView } from '../RevealingScrollView.tsx';
import { useHeightClass } from '../useHeightClass.ts';
import { usePage } from '../usePage.ts';
import { OverviewFooter } from './OverviewFooter.tsx';
import { OverviewPlayhead } from './OverviewPlayhead.tsx';
import { TrackRow } from './TrackRow.tsx';

interface Props extends TrackPlace {
  onSelect: (samplerId: string) => void;
}

/** One measure of every track. Its steps are too narrow to edit, so a tap only selects. */
export function TrackOverview({ pattern, samplerId, onSelect }: Props): ReactNode {
  const { openSong } = useEditor();
  const samplers = useSong(openSong, orderedSamplers, shallow);
  const nameOf = useTrackName(openSong);
  const measure = usePage(pattern, STEPS_PER_MEASURE);
  const heightClass = useHeightClass();

  const footer = <OverviewFooter pattern={pattern} />;
  const hasRoomForFooter = heightClass !== 'short';

  return (
    <View style={styles.overview}>
      <RevealingScrollView
        revealedIndex={samplers.findIndex(({ id }) => id === samplerId)}
        itemCount={samplers.length + (hasRoomForFooter ? 0 : 1)}
        style={styles.list}
      >
        <View>
          {samplers.map((sampler) => (
            <TrackRow
              key={sampler.id}
              pattern={pattern}
              sampler={sampler}
              name={nameOf(sampler)}
              measure={measure}
              isSelected={sampler.id === samplerId}
              onSelect={onSelect}
            />
          ))}
          <OverviewPlayhead pattern={pattern} measure={measure} />
        </View>
        {!hasRoomForFooter && footer}
      </RevealingScrollView>
      {hasRoomForFooter && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { flex: 1, paddingTop: 6 },
  list: { flexGrow: 0 },
});
