import Headphones from 'lucide-react-native/icons/headphones';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer } from '../../../../studio/usePlayer.ts';
import { IconButton } from '../../../../ui/IconButton.tsx';
import { useEditor } from '../../useEditor.ts';

/**
 * Solos the selected track on this phone only. It follows the selection and ends when the button
 * leaves the screen, so that nobody is left wondering where the other tracks went.
 */
export function ListenAloneButton({ samplerId }: { samplerId: string }): ReactNode {
  const { t } = useTranslation('patterns');
  const player = usePlayer();
  const playableId = useEditor().openSong.id;
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (!isOn) return;

    player.listenAlone({ playableId, samplerId });
    return () => player.listenAlone(null);
  }, [player, playableId, samplerId, isOn]);

  return (
    <IconButton
      icon={Headphones}
      color="quiet"
      label={t('track.listenAlone')}
      selected={isOn}
      testID="listen-alone"
      onPress={() => setIsOn(!isOn)}
    />
  );
}
