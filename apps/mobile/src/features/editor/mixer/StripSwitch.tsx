import { type Sampler, updateSampler } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useEditor } from '../useEditor.ts';

interface Props {
  field: 'muted' | 'solo';
  sampler: Sampler;
  trackName: string;
}

export function StripSwitch({ field, sampler, trackName }: Props): ReactNode {
  const { t } = useTranslation('mixer');
  const { openSong } = useEditor();
  const isOn = sampler[field];

  return (
    <Touchable
      role="switch"
      aria-label={t(`${field}.label`, { track: trackName })}
      aria-checked={isOn}
      testID={`${field}-switch`}
      onPress={() => openSong.edit([updateSampler(sampler.id, { [field]: !isOn })])}
      style={[styles.button, isOn && styles.on]}
    >
      <Text
        variant="label"
        color={isOn ? 'ground' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(`${field}.letter`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  on: { backgroundColor: colors.text },
});
