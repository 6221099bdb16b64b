import { useNavigation } from '@react-navigation/native';
import type { Sample } from '@stepjam/core/api/samples';
import {
  createSampler,
  MAX_SAMPLERS_PER_KIND,
  samplersOfKind,
  type NewSampler,
  type SamplerKind,
} from '@stepjam/core/song';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { backToEditor } from '../../../navigation/actions.ts';
import { useServices } from '../../../services/useServices.ts';
import { useSong } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Header } from '../../../ui/Header.tsx';
import { SampleBrowser } from '../browse/SampleBrowser.tsx';
import { usePreview } from '../browse/usePreview.ts';
import { UsedCount } from '../UsedCount.tsx';
import { ChoiceBar } from './ChoiceBar.tsx';
import { KitList } from './KitList.tsx';

interface Props {
  openSong: OpenSong;
  kind: SamplerKind;
}

export function AddSampler({ openSong, kind }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const navigation = useNavigation();
  const { createId } = useServices();
  const preview = usePreview();
  const used = useSong(openSong, (song) => samplersOfKind(song, kind).length);
  const [chosen, setChosen] = useState<Sample>();

  function choose(sample: Sample): void {
    setChosen(sample);
    preview(sample);
  }

  function add(samplers: readonly NewSampler[]): void {
    const changes = samplers.map((sampler) => createSampler(createId(), sampler));
    if (openSong.edit(changes).isErr()) return;

    const firstAdded = { songId: openSong.id, samplerId: changes[0]?.entityId };
    navigation.dispatch(backToEditor(firstAdded));
  }

  return (
    <>
      <Header leading="close" title={t(`picker.add.${kind}`)}>
        <UsedCount used={used} max={MAX_SAMPLERS_PER_KIND} />
      </Header>
      <SampleBrowser
        initialShelf={kind === 'instrument' ? 'bass' : 'all'}
        kits={<KitList openSong={openSong} onAdd={({ samplers }) => add(samplers)} />}
        selectedId={chosen?.id}
        onPress={choose}
      />
      <ChoiceBar chosen={chosen} onUse={({ id }) => add([{ kind, sampleId: id }])} />
    </>
  );
}
