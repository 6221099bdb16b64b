import type { Sampler } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNoteNames } from '../../../../i18n/useNoteNames.ts';
import { Dot } from '../../../../ui/Dot.tsx';
import { Text } from '../../../../ui/Text.tsx';
import { COMPACT_FONT_SCALE, space, trackColor } from '../../../../ui/theme.ts';
import { useTrackTools } from '../toolbox.ts';
import { useLacksSound } from '../useLacksSound.ts';

/** A track's name, and what most needs saying: a fault, how its tool works, or its scale. */
export function TrackTitle({ sampler, name }: { sampler: Sampler; name: string }): ReactNode {
  const { t } = useTranslation('patterns');
  const { scaleName } = useNoteNames();
  const lacksSound = useLacksSound(sampler);
  const [{ drumTool, instrumentTool }] = useTrackTools(sampler.id);

  function remark(): string | null {
    if (lacksSound) return t('track.lacksSound');
    if (drumTool === 'velocity') return t('toolHints.tapHeight');
    if (drumTool === 'roll') return t('toolHints.tapAgain');
    if (instrumentTool === 'velocity') return t('toolHints.dragNote');
    return sampler.kind === 'instrument' ? scaleName(sampler) : null;
  }

  return (
    <View accessible role="heading" style={styles.title}>
      <Dot color={trackColor(sampler)} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {name}
        </Text>
        <Text
          variant="caption"
          color={lacksSound ? 'warning' : 'quiet'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {remark()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
