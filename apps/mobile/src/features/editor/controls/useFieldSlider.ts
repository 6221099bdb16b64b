import type { Change } from '@stepjam/core/song';
import { useTranslation } from 'react-i18next';

import { useFormatField } from '../../../i18n/useFormatField.ts';
import type { OpenSong } from '../../../sync/types.ts';
import type { SliderProps } from '../../../ui/slider/Slider.tsx';
import { type ControlName, CONTROLS } from './controls.ts';

export interface Field {
  openSong: OpenSong;
  name: ControlName;
  value: number;
  toChange: (value: number) => Change;
  /** Given where several tracks share the screen, so that a screen reader can tell them apart. */
  trackName?: string;
  onEdited?: () => void;
}

/** Binds a slider to a field of the song. A drag is heard at once, and sent on release. */
export function useFieldSlider({
  openSong,
  name,
  value,
  toChange,
  trackName,
  onEdited,
}: Field): SliderProps {
  const { t } = useTranslation('sound');
  const formatField = useFormatField();
  const field = t(`fields.${name}`);

  return {
    ...CONTROLS[name],
    label: trackName === undefined ? field : t('ofTrack', { field, track: trackName }),
    value,
    valueText: formatField(name === 'fineTune' ? 'tune' : name, value),
    testID: `${name}-slider`,
    onSlide: (next) => openSong.draft(next === null ? null : [toChange(next)]),
    onCommit: (next) => {
      openSong.edit([toChange(next)]);
      onEdited?.();
    },
  };
}
