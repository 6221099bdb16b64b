import { type Change, RANGES, updateSong } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatField } from '../../i18n/useFormatField.ts';
import { useSong } from '../../studio/useSong.ts';
import type { OpenSong } from '../../sync/types.ts';
import { SliderField } from '../../ui/SliderField.tsx';

export function GrooveFields({ openSong }: { openSong: OpenSong }): ReactNode {
  const { t } = useTranslation('songs');
  const formatField = useFormatField();
  const settings = useSong(openSong, (song) => song.settings);

  return (['bpm', 'swing'] as const).map((name) => {
    const changeTo = (value: number): Change[] => [updateSong(openSong.id, { [name]: value })];

    return (
      <SliderField
        key={name}
        label={t(`fields.${name}`)}
        value={settings[name]}
        range={RANGES[name]}
        format={(value) => formatField(name, value)}
        testID={`song-${name}`}
        onSlide={(value) => openSong.draft(value === null ? null : changeTo(value))}
        onChange={(value) => void openSong.edit(changeTo(value))}
      />
    );
  });
}
