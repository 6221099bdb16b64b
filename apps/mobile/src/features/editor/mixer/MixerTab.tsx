import { orderedSamplers } from '@stepjam/core/song';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';

import { useSong } from '../../../studio/useSong.ts';
import { useTrackName } from '../../../studio/useTrackName.ts';
import { EmptyState } from '../../../ui/states/EmptyState.tsx';
import { useEditor } from '../useEditor.ts';
import { useSelectedSamplerId } from '../useSelectedSamplerId.ts';
import { ChannelStrip } from './ChannelStrip.tsx';
import { MasterStrip } from './MasterStrip.tsx';

export function MixerTab(): ReactNode {
  const { t } = useTranslation('mixer');
  const { openSong, select } = useEditor();
  const samplers = useSong(openSong, orderedSamplers, shallow);
  const selectedId = useSelectedSamplerId();
  const nameOf = useTrackName(openSong);

  if (samplers.length === 0) {
    return (
      <EmptyState
        icon={SlidersHorizontal}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: () => select({ tab: 'patterns' }) }}
      />
    );
  }

  return (
    <>
      <ScrollView testID="mixer">
        {samplers.map((sampler) => (
          <ChannelStrip
            key={sampler.id}
            sampler={sampler}
            name={nameOf(sampler)}
            isOpen={sampler.id === selectedId}
          />
        ))}
      </ScrollView>
      <MasterStrip />
    </>
  );
}
