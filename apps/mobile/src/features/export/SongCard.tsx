import { arrangementSeconds } from '@stepjam/core/music';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clockTime } from '../../i18n/clockTime.ts';
import { useSongState } from '../../studio/useSong.ts';
import type { OpenSong } from '../../sync/types.ts';
import { RowGroup } from '../../ui/RowGroup.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, space } from '../../ui/theme.ts';
import { SongMap } from './SongMap.tsx';

interface Props {
  openSong: OpenSong;
  /** The picture lights up from the left as the render goes through it. */
  renderedFraction: number;
  /** The file that has just been made, in place of the song's facts. */
  children: ReactNode;
}

export function SongCard({ openSong, renderedFraction, children }: Props): ReactNode {
  const { t } = useTranslation('export');
  const song = useSongState(openSong, ({ savedSong }) => savedSong);
  const { title, bpm } = song.settings;

  return (
    <RowGroup>
      <View style={styles.picture}>
        <SongMap song={song} />
        <View style={[styles.shade, { left: `${renderedFraction * 100}%` }]} />
      </View>
      <Text variant="title" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children ?? (
        <Text variant="detail" color="quiet" style={styles.facts}>
          {t('facts', { length: clockTime(arrangementSeconds(song)), bpm })}
        </Text>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  picture: { margin: space.lg, marginBottom: space.md, aspectRatio: 4 },
  shade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    opacity: 0.8,
    backgroundColor: colors.panel,
  },
  title: { marginHorizontal: space.lg },
  facts: { marginHorizontal: space.lg, marginBottom: space.lg },
});
