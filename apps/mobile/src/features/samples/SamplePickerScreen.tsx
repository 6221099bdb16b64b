import type { ReactNode } from 'react';

import type { ScreenProps } from '../../navigation/routes.ts';
import { useOpenSong } from '../../studio/useOpenSong.ts';
import { Screen } from '../../ui/Screen.tsx';
import { AddSampler } from './picker/AddSampler.tsx';
import { SwapSound } from './picker/SwapSound.tsx';

export function SamplePickerScreen({ route }: ScreenProps<'SamplePicker'>): ReactNode {
  const { songId, kind, samplerId } = route.params;
  const openSong = useOpenSong(songId);

  return (
    <Screen testID="sample-picker">
      {samplerId === undefined ? (
        <AddSampler openSong={openSong} kind={kind} />
      ) : (
        <SwapSound openSong={openSong} samplerId={samplerId} />
      )}
    </Screen>
  );
}
