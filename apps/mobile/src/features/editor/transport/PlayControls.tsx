import { playedSlots } from '@stepjam/core/music';
import ListMusic from 'lucide-react-native/icons/list-music';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlayIcon } from '../../../studio/PlayIcon.tsx';
import { usePlayer, usePlayStatus } from '../../../studio/usePlayer.ts';
import { colors, radius, size, space } from '../../../ui/theme.ts';
import { showToast } from '../../../ui/toast.tsx';
import { Touchable } from '../../../ui/Touchable.tsx';
import { CaptionedButton } from '../CaptionedButton.tsx';
import { useEditor, useSelection } from '../useEditor.ts';

/** The choice between pattern and song, and the button that plays it. */
export function PlayControls(): ReactNode {
  const { t } = useTranslation('editor');
  const { openSong, select, play } = useEditor();
  const player = usePlayer();
  const status = usePlayStatus(openSong.id);
  const playMode = useSelection((selection) => selection.playMode);

  function ifArranged(action: () => void): void {
    if (playedSlots(openSong.store.getState().song).length > 0) action();
    else showToast(t('transport.nothingArranged'));
  }

  function switchMode(): void {
    if (playMode === 'song') select({ playMode: 'pattern' });
    else ifArranged(() => select({ playMode: 'song' }));
  }

  function playOrStop(): void {
    if (status !== 'stopped') player.stop();
    else if (playMode === 'song') ifArranged(play);
    else play();
  }

  const ModeIcon = playMode === 'song' ? ListMusic : Repeat;

  return (
    <>
      <CaptionedButton
        aria-label={t('transport.mode')}
        aria-valuetext={t(`transport.modes.${playMode}`)}
        caption={t(`transport.modes.${playMode}`)}
        testID="play-mode"
        onPress={switchMode}
      >
        <ModeIcon color={colors.text} size={size.icon} />
      </CaptionedButton>

      <Touchable
        aria-label={t(`transport.button.${status}`)}
        aria-busy={status === 'loading'}
        testID="play"
        onPress={playOrStop}
        style={styles.play}
      >
        <PlayIcon filled status={status} color={colors.ground} size={size.icon} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  play: {
    width: 72,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.xs / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
