import type { SavedVersion } from '@stepjam/core/api/history';
import { playedSlots, type PlayRange } from '@stepjam/core/music';
import { patternsWithNotes, type Song } from '@stepjam/core/song';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlayer, usePlayStatus, useStopOnLeave } from '../../../studio/usePlayer.ts';
import { Button } from '../../../ui/Button.tsx';
import { Card } from '../../../ui/Card.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { BeatTile } from '../../../ui/pictures/BeatTile.tsx';
import { Text } from '../../../ui/Text.tsx';
import { space } from '../../../ui/theme.ts';

interface Choice {
  label: string;
  range: PlayRange;
}

/** Plays a saved version on this phone. The song itself is not involved. */
export function VersionPlayer({ version, song }: { version: SavedVersion; song: Song }): ReactNode {
  const { t } = useTranslation(['activity', 'music']);
  const player = usePlayer();
  const status = usePlayStatus(version.id);
  useStopOnLeave(version.id);

  const choices: Choice[] = patternsWithNotes(song).map((pattern) => ({
    label: t('music:pattern', { pattern }),
    range: { pattern },
  }));
  if (playedSlots(song).length > 0)
    choices.unshift({ label: t('version.wholeSong'), range: { fromSlot: 0 } });
  const [chosen, setChosen] = useState(choices[0]);

  function choose(choice: Choice): void {
    setChosen(choice);
    if (status !== 'stopped') player.moveTo(choice.range);
  }

  function playOrStop(): void {
    if (status !== 'stopped') player.stop();
    else if (chosen)
      player.play({ id: version.id, kind: 'song', getSong: () => song, range: chosen.range });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <BeatTile tracks={version.thumbnail} />
        <Text variant="detail" color="quiet" style={styles.hint}>
          {t(chosen ? 'version.onlyHere' : 'version.silent')}
        </Text>
      </View>

      {choices.length > 1 && (
        <View style={styles.choices}>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              selected={choice.label === chosen?.label}
              onPress={() => choose(choice)}
            />
          ))}
        </View>
      )}

      <Button
        icon={status === 'stopped' ? Play : Square}
        label={t(status === 'stopped' ? 'version.play' : 'version.stop')}
        busy={status === 'loading'}
        disabled={!chosen}
        onPress={playOrStop}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginHorizontal: space.lg, marginTop: space.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  hint: { flex: 1 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
