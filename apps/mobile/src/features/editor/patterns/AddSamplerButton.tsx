import { useNavigation } from '@react-navigation/native';
import {
  MAX_SAMPLERS_PER_KIND,
  SAMPLER_KINDS,
  samplersOfKind,
  type SamplerKind,
} from '@stepjam/core/song';
import Drum from 'lucide-react-native/icons/drum';
import Piano from 'lucide-react-native/icons/piano';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/Button.tsx';
import { usePrompts } from '../../../ui/prompts/PromptHost.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { useEditor } from '../useEditor.ts';

const ICONS = { drum: Drum, instrument: Piano };

/** Asks which kind of sampler, then opens the picker of sounds unless that kind is full. */
export function AddSamplerButton(): ReactNode {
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

  function askForKind(): void {
    const items = SAMPLER_KINDS.map((kind) => ({
      icon: ICONS[kind],
      label: t(`music:kinds.${kind}`),
      detail: t(`addSampler.detail.${kind}`, { used: countOf(kind), max }),
      testID: `add-${kind}`,
      onPress: () => add(kind),
    }));
    openMenu({ title: t('addSampler.title'), items });
  }

  return (
    <Button
      compact
      variant="link"
      icon={Plus}
      label={t('addSampler.title')}
      testID="add-sampler"
      onPress={askForKind}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
