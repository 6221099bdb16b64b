import { updateSong } from '@stepjam/core/song';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSong } from '../../../studio/useSong.ts';
import { Button } from '../../../ui/Button.tsx';
import { Sheet } from '../../../ui/Sheet.tsx';
import { Slider } from '../../../ui/slider/Slider.tsx';
import { useSliderNameWidth } from '../../../ui/slider/useSliderNameWidth.ts';
import { Text } from '../../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size, space } from '../../../ui/theme.ts';
import { FieldRow } from '../controls/FieldRow.tsx';
import { type Field, useFieldSlider } from '../controls/useFieldSlider.ts';
import { useEditor } from '../useEditor.ts';

const EFFECT_FIELDS = ['delaySteps', 'delayFeedback', 'reverbSize'] as const;

export function MasterStrip(): ReactNode {
  const { t } = useTranslation('mixer');
  const { openSong } = useEditor();
  const settings = useSong(openSong, (song) => song.settings);
  const [showsEffects, setShowsEffects] = useState(false);
  const nameWidth = useSliderNameWidth() - space.xs;

  function fieldOf(name: 'masterVolume' | (typeof EFFECT_FIELDS)[number]): Field {
    return {
      openSong,
      name,
      value: settings[name],
      toChange: (value) => updateSong(openSong.id, { [name]: value }),
    };
  }

  const fader = useFieldSlider(fieldOf('masterVolume'));

  return (
    <View style={styles.strip}>
      <Text
        aria-hidden
        variant="label"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: nameWidth }}
      >
        {t('master')}
      </Text>
      <Slider {...fader} />
      <Button
        compact
        label={t('effects.title')}
        testID="open-effects"
        onPress={() => setShowsEffects(true)}
        style={styles.effects}
      />

      {showsEffects && (
        <Sheet
          title={t('effects.title')}
          subtitle={t('effects.hint')}
          onClose={() => setShowsEffects(false)}
        >
          {EFFECT_FIELDS.map((name) => (
            <FieldRow key={name} {...fieldOf(name)} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
  },
  effects: { minWidth: 2 * size.touch + space.xs },
});
