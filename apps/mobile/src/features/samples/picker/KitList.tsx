import type { Kit } from '@stepjam/core/api/library';
import { MAX_SAMPLERS_PER_KIND, SAMPLER_KINDS, type SamplerKind } from '@stepjam/core/song';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useKits } from '../../../studio/useKits.ts';
import { useBuiltinSamples } from '../../../studio/useSamples.ts';
import { useSong } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { ListRow } from '../../../ui/ListRow.tsx';
import { LoadingOrError } from '../../../ui/states/LoadingOrError.tsx';
import { colors, size } from '../../../ui/theme.ts';

interface Props {
  openSong: OpenSong;
  onAdd: (kit: Kit) => void;
}

export function KitList({ openSong, onAdd }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const { data: kits, error, refetch } = useKits();
  const { data: library = [] } = useBuiltinSamples();
  const samplers = useSong(openSong, (song) => song.samplers);

  if (!kits) return <LoadingOrError error={error} onRetry={() => void refetch()} />;

  function soundsOf(kit: Kit): string {
    return kit.samplers
      .flatMap(({ sampleId }) => library.find(({ id }) => id === sampleId)?.name ?? [])
      .join(' · ');
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {kits.map((kit) => {
        const fits = isWithinLimits([...samplers.values(), ...kit.samplers]);
        const detail = fits ? soundsOf(kit) : t('picker.noRoom');

        return (
          <ListRow
            key={kit.id}
            aria-label={t('picker.addKit', { name: kit.name })}
            accessibilityHint={detail}
            title={kit.name}
            subtitle={detail}
            trailing={<Plus color={colors.accent} size={size.icon} />}
            disabled={!fits}
            onPress={() => onAdd(kit)}
          />
        );
      })}
    </ScrollView>
  );
}

function isWithinLimits(samplers: { kind: SamplerKind }[]): boolean {
  return SAMPLER_KINDS.every(
    (kind) => samplers.filter((sampler) => sampler.kind === kind).length <= MAX_SAMPLERS_PER_KIND,
  );
}
