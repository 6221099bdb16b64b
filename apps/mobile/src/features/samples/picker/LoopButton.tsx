import { PATTERN_NUMBERS, trackOf, type Song } from '@stepjam/core/song';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayer, usePlayStatus } from '../../../studio/usePlayer.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { Button } from '../../../ui/Button.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { colors, radius } from '../../../ui/theme.ts';

interface Props {
  openSong: OpenSong;
  samplerId: string;
  iconOnly: boolean;
}

/** Stops the song, or loops the first pattern in which the sampler plays. */
export function LoopButton({ openSong, samplerId, iconOnly }: Props): ReactNode {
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

  const action = isStopped
    ? { icon: Repeat, label: t('picker.playLoop'), onPress: play }
    : { icon: Square, label: t('picker.stopLoop'), onPress: player.stop };

  return iconOnly ? (
    <IconButton style={styles.square} {...action} />
  ) : (
    <Button style={styles.wide} {...action} />
  );
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  square: { width: 50, height: 50, borderRadius: radius.lg, backgroundColor: colors.line },
});
