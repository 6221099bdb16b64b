import type { Kit } from '@stepjam/core/api/library';
import { createSampler } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../../../services/useServices.ts';
import { useBuiltinSamples } from '../../../../studio/useSamples.ts';
import { Waveform } from '../../../../ui/pictures/Waveform.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { colors, radius, space, trackColor } from '../../../../ui/theme.ts';
import { Touchable } from '../../../../ui/Touchable.tsx';
import { useEditor } from '../../useEditor.ts';
import { useMeasuredSize } from '../../useMeasuredSize.ts';

/** Shows a kit by its kick and its instruments. One tap adds all of its samplers. */
export function KitCard({ kit, index }: { kit: Kit; index: number }): ReactNode {
  const { t } = useTranslation('patterns');
  const { createId } = useServices();
  const { openSong } = useEditor();
  const { data: library = [] } = useBuiltinSamples();
  const [{ width }, measure] = useMeasuredSize();

  const sounds = kit.samplers.flatMap(({ kind, sampleId }) =>
    library.filter(({ id }) => id === sampleId).map((sample) => ({ ...sample, kind })),
  );
  const instruments = sounds.filter(({ kind }) => kind === 'instrument').map(({ name }) => name);

  function addKit(): void {
    openSong.edit(kit.samplers.map((sampler) => createSampler(createId(), sampler)));
  }

  return (
    <Touchable
      aria-label={t('kits.add', { name: kit.name })}
      testID={`kit-${kit.id}`}
      onPress={addKit}
      style={styles.card}
    >
      <View onLayout={measure}>
        <Waveform
          peaks={sounds[0]?.peaks ?? []}
          width={width}
          height={36}
          color={trackColor({ kind: 'drum', slot: index + 1 })}
        />
      </View>
      <Text variant="heading" style={styles.name}>
        {kit.name}
      </Text>
      <Text variant="caption" color="quiet" numberOfLines={2}>
        {instruments.join('\n')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.raised,
  },
  name: { marginTop: space.sm },
});
