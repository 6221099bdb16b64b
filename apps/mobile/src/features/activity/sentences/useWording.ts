import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatField } from '../../../i18n/useFormatField.ts';
import { useNoteNames } from '../../../i18n/useNoteNames.ts';
import { useSongState } from '../../../studio/useSong.ts';
import { useTrackName } from '../../../studio/useTrackName.ts';
import type { OpenSong } from '../../../sync/types.ts';
import type { Wording } from './wording.ts';

export function useWording(openSong: OpenSong, formerSampleIds: readonly string[]): Wording {
  const { t } = useTranslation(['activity', 'music']);
  const formatField = useFormatField();
  const { scaleName } = useNoteNames();
  const trackName = useTrackName(openSong, formerSampleIds);
  const samplers = useSongState(openSong, ({ savedSong }) => savedSong.samplers);
  const slots = useSongState(openSong, ({ savedSong }) => savedSong.slots);

  return useMemo(
    () => ({ t, formatField, scaleName, trackName, samplers, slots }),
    [t, formatField, scaleName, trackName, samplers, slots],
  );
}
