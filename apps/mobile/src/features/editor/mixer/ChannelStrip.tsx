import { isAudible } from '@stepjam/core/music';
import { type Sampler, updateSampler } from '@stepjam/core/song';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSong } from '../../../studio/useSong.ts';
import { Slider } from '../../../ui/slider/Slider.tsx';
import { useSliderNameWidth } from '../../../ui/slider/useSliderNameWidth.ts';
import { Text } from '../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, size, space, trackColor } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { FieldRow } from '../controls/FieldRow.tsx';
import { type Field, useFieldSlider } from '../controls/useFieldSlider.ts';
import { useEditor } from '../useEditor.ts';
import { StripSwitch } from './StripSwitch.tsx';

const OPEN_FIELDS = ['pan', 'delaySend', 'reverbSend'] as const;

interface Props {
  sampler: Sampler;
  name: string;
  /** The open strip also shows its pan and sends. */
  isOpen: boolean;
}

export const ChannelStrip = memo(function ChannelStrip({
  sampler,
  name,
  isOpen,
}: Props): ReactNode {
  const { t } = useTranslation('mixer');
  const { openSong, select } = useEditor();
  const isHeard = useSong(openSong, (song) => isAudible(song, sampler));
  const color = isHeard ? trackColor(sampler) : colors.faint;
  const nameWidth = useSliderNameWidth() - space.xs;

  function fieldOf(field: 'volume' | (typeof OPEN_FIELDS)[number]): Field {
    return {
      openSong,
      name: field,
      value: sampler[field],
      toChange: (value) => updateSampler(sampler.id, { [field]: value }),
      trackName: name,
    };
  }

  const fader = useFieldSlider(fieldOf('volume'));

  return (
    <View
      testID={`strip-${sampler.kind}-${sampler.slot}`}
      style={[styles.strip, isOpen && styles.open]}
    >
      <View style={styles.row}>
        <Touchable
          aria-label={name}
          aria-expanded={isOpen}
          aria-valuetext={isHeard ? undefined : t('silent')}
          accessibilityHint={t('stripHint')}
          onPress={() => select({ samplerId: sampler.id })}
          style={[styles.name, { width: nameWidth }]}
        >
          <Text
            variant="label"
            color={isHeard ? 'text' : 'quiet'}
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {name}
          </Text>
        </Touchable>
        <Slider color={color} {...fader} />
        <StripSwitch field="muted" sampler={sampler} trackName={name} />
        <StripSwitch field="solo" sampler={sampler} trackName={name} />
      </View>

      {isOpen &&
        OPEN_FIELDS.map((field) => <FieldRow key={field} color={color} {...fieldOf(field)} />)}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.xs },
  open: { backgroundColor: colors.panel },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { minHeight: size.touch, justifyContent: 'center' },
});
