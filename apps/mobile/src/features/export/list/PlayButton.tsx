import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services/useServices.ts';
import { PlayIcon } from '../../../studio/PlayIcon.tsx';
import { usePlayer, usePlayStatus, useStopOnLeave } from '../../../studio/usePlayer.ts';
import { colors, radius, size } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { audioOf, type Entry } from './entries.ts';

export function PlayButton({ entry, date }: { entry: Entry; date: string }): ReactNode {
  const { t } = useTranslation('export');
  const player = usePlayer();
  const file = audioOf(entry, useServices().exportFiles);
  const status = usePlayStatus(entry.key);
  useStopOnLeave(entry.key);

  const isStopped = status === 'stopped';
  const ink = isStopped ? colors.text : colors.ground;

  function toggle(): void {
    if (isStopped && file) player.play({ id: entry.key, kind: 'render', file });
    else player.stop();
  }

  return (
    <Touchable
      aria-label={t(isStopped ? 'entry.play' : 'entry.stop', { date })}
      aria-busy={status === 'loading'}
      disabled={!file}
      testID="play-export"
      style={[styles.button, !isStopped && styles.playing]}
      onPress={toggle}
    >
      <PlayIcon filled status={status} color={ink} size={size.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  playing: { backgroundColor: colors.text },
});
