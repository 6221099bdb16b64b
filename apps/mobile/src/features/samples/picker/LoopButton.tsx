import { PATTERN_NUMBERS, trackOf, type Song } from '@stepjam/core/song';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayer, usePlayStatus } from '../../../studio/usePlayer.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { IconButton } from '../../../ui/IconButton.tsx';
import { colors, radius } from '../../../ui/theme.ts';

interface Props {
  openSong: OpenSong;
  samplerId: string;
}

/** Stops the song, or loops the first pattern in which the sampler plays. */
export function LoopButton({ openSong, samplerId }: Props): ReactNode {
  const { t } = useTranslation('samples');
  const player = usePlayer();
  const isStopped = usePlayStatus(openSong.id) === 'stopped';
  const getSong = (): Song => openSong.store.getState().song;

  function play(): void {
    const hasNotes = (pattern: number): boolean =>
      trackOf(getSong(), { pattern, samplerId }).size > 0;
    const range = { pattern: PATTERN_NUMBERS.find(hasNotes) ?? 1 };

    player.play({ id: openSong.id, kind: 'song', getSong, range });
  }

  return (
    <IconButton
      icon={isStopped ? Repeat : Square}
      label={t(isStopped ? 'picker.playLoop' : 'picker.stopLoop')}
      style={styles.button}
      onPress={isStopped ? play : player.stop}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: 50, height: 50, borderRadius: radius.lg, backgroundColor: colors.line },
});
