import { deleteSampler, updateSampler } from '@stepjam/core/song';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Trash from 'lucide-react-native/icons/trash';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNoteNames } from '../../../i18n/useNoteNames.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useCloseWhen } from '../../../navigation/useCloseWhen.ts';
import { useOpenSong } from '../../../studio/useOpenSong.ts';
import { usePlayStatus } from '../../../studio/usePlayer.ts';
import { useSong } from '../../../studio/useSong.ts';
import { useTrackName } from '../../../studio/useTrackName.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { SamplerControls } from './SamplerControls.tsx';
import { ScalePicker } from './ScalePicker.tsx';
import { SoundSheet } from './SoundSheet.tsx';
import { useAuditionSampler } from './useAuditionSampler.ts';

export function SamplerDetailScreen({
  route,
  navigation,
}: ScreenProps<'SamplerDetail'>): ReactNode {
  const { songId, samplerId } = route.params;
  const { t } = useTranslation(['sound', 'music', 'common']);
  const { scaleName } = useNoteNames();
  const { confirm } = usePrompts();
  const openSong = useOpenSong(songId);
  const nameOf = useTrackName(openSong);
  const sampler = useSong(openSong, (song) => song.samplers.get(samplerId));
  const audition = useAuditionSampler(openSong, samplerId);
  const isStopped = usePlayStatus(songId) === 'stopped';

  useCloseWhen(!sampler);
  if (!sampler) return null;

  const name = nameOf(sampler);
  const isInstrument = sampler.kind === 'instrument';

  function askToDelete(): void {
    confirm({
      title: t('deleteSampler.title', { track: name }),
      message: t('deleteSampler.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
      onConfirm: () => openSong.edit([deleteSampler(samplerId)]),
    });
  }

  return (
    <SoundSheet
      title={name}
      subtitle={isInstrument ? scaleName(sampler) : t('music:kinds.drum')}
      actions={isStopped && <IconButton icon={Volume2} label={t('audition')} onPress={audition} />}
      testID="sampler-detail"
    >
      <Button
        compact
        icon={ArrowLeftRight}
        label={t('changeSound')}
        testID="change-sound"
        onPress={() =>
          navigation.navigate('SamplePicker', { songId, samplerId, kind: sampler.kind })
        }
      />
      {isInstrument && (
        <ScalePicker
          scale={sampler}
          onChange={(scale) => openSong.edit([updateSampler(samplerId, scale)])}
        />
      )}
      <SamplerControls openSong={openSong} sampler={sampler} onEdited={audition} />
      <Button
        variant="danger"
        icon={Trash}
        label={t('deleteSampler.action')}
        testID="delete-sampler"
        onPress={askToDelete}
      />
    </SoundSheet>
  );
}
