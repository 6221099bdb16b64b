import { useNavigation } from '@react-navigation/native';
import {
  MAX_SAMPLERS_PER_KIND,
  SAMPLER_KINDS,
  samplersOfKind,
  type SamplerKind,
} from '@stepjam/core/song';
import Drum from 'lucide-react-native/icons/drum';
import Piano from 'lucide-react-native/icons/piano';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { useEditor } from '../useEditor.ts';

const ICONS = { drum: Drum, instrument: Piano };

/** Asks which kind of sampler, then opens the picker of sounds unless that kind is full. */
export function useAddSampler(): () => void {
  const { t } = useTranslation(['patterns', 'music']);
  const navigation = useNavigation();
  const { openMenu } = usePrompts();
  const { openSong } = useEditor();
  const max = MAX_SAMPLERS_PER_KIND;

  function countOf(kind: SamplerKind): number {
    return samplersOfKind(openSong.store.getState().song, kind).length;
  }

  function add(kind: SamplerKind): void {
    if (countOf(kind) < max) navigation.navigate('SamplePicker', { songId: openSong.id, kind });
    else showToast(t(`addSampler.full.${kind}`, { max }), { tone: 'error' });
  }

  return () => {
    const items = SAMPLER_KINDS.map((kind) => ({
      icon: ICONS[kind],
      label: t(`music:kinds.${kind}`),
      detail: t(`addSampler.detail.${kind}`, { used: countOf(kind), max }),
      testID: `add-${kind}`,
      onPress: () => add(kind),
    }));
    openMenu({ title: t('addSampler.title'), items });
  };
}
