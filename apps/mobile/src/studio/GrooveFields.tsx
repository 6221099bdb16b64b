import { type Change, RANGES, updateSong } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatField } from '../i18n/useFormatField.ts';
import type { OpenSong } from '../sync/types.ts';
import { SliderField } from '../ui/slider/SliderField.tsx';
import { Text } from '../ui/Text.tsx';
import { useSong } from './useSong.ts';

export const GROOVE_FIELDS = ['bpm', 'swing'] as const;

/** A song's tempo and swing, heard as they slide. */
export function GrooveFields({ openSong }: { openSong: OpenSong }): ReactNode {
  const { t } = useTranslation('songs');
  const formatField = useFormatField();
  const settings = useSong(openSong, (song) => song.settings);

  return GROOVE_FIELDS.map((name) => {
    const changeTo = (value: number): Change[] => [updateSong(openSong.id, { [name]: value })];

    return (
      <View key={name} testID={`song-${name}`} style={styles.field}>
        <SliderField
          label={t(`fields.${name}`)}
          value={settings[name]}
          range={RANGES[name]}
          format={(value) => formatField(name, value)}
          testID={`${name}-slider`}
          onSlide={(value) => openSong.draft(value === null ? null : changeTo(value))}
          onChange={(value) => void openSong.edit(changeTo(value))}
        />
        <Text variant="detail" color="quiet">
          {t(`hints.${name}`)}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
