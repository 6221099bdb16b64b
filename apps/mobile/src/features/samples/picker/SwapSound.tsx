import { useNavigation } from '@react-navigation/native';
import type { Sample } from '@stepjam/core/api/samples';
import { updateSampler } from '@stepjam/core/song';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer, usePlayerState, usePlayStatus } from '../../../studio/usePlayer.ts';
import { useSongSamples } from '../../../studio/useSamples.ts';
import { useSong } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Header } from '../../../ui/Header.tsx';
import { SampleBrowser } from '../browse/SampleBrowser.tsx';
import { usePreview } from '../browse/usePreview.ts';
import { ChoiceBar } from './ChoiceBar.tsx';
import { LoopButton } from './LoopButton.tsx';

interface Props {
  openSong: OpenSong;
  samplerId: string;
}

/** A tapped sound stands in for the sampler's own on this phone. Only using it edits the song. */
export function SwapSound({ openSong, samplerId }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const navigation = useNavigation();
  const player = usePlayer();
  const preview = usePreview();
  const isSongStopped = usePlayStatus(openSong.id) === 'stopped';

  const currentId = useSong(openSong, (song) => song.samplers.get(samplerId)?.sampleId);
  const songSamples = useSongSamples(openSong);
  const current = currentId ? songSamples.get(currentId) : undefined;
  const tried = usePlayerState(({ triedSound }) => triedSound?.sample);

  useEffect(() => () => player.trySound(null), [player]);

  function tryOut(sample: Sample): void {
    player.trySound({ samplerId, sample });
    if (isSongStopped) preview(sample);
  }

  function swap({ id }: Sample): void {
    if (openSong.edit([updateSampler(samplerId, { sampleId: id })]).isOk()) navigation.goBack();
  }

  return (
    <>
      <Header
        leading="close"
        title={current ? t('picker.replace', { name: current.name }) : t('picker.swap')}
        subtitle={t('picker.onlyYou')}
      />
      <SampleBrowser
        initialShelf={current?.category}
        selectedId={(tried ?? current)?.id}
        onPress={tryOut}
      />
      <ChoiceBar chosen={tried} onUse={swap}>
        <LoopButton openSong={openSong} samplerId={samplerId} iconOnly={tried !== undefined} />
      </ChoiceBar>
    </>
  );
}
