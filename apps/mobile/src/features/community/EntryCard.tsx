import { useNavigation } from '@react-navigation/native';
import type { CommunityEntry } from '@stepjam/core/api/community';
import Disc from 'lucide-react-native/icons/disc-3';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clockTime } from '../../i18n/clockTime.ts';
import { useFormatField } from '../../i18n/useFormatField.ts';
import { usePersonName } from '../../i18n/usePersonName.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { BeatTile } from '../../ui/pictures/BeatTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, radius, space } from '../../ui/theme.ts';
import type { Listening } from './useListening.ts';

interface Props {
  entry: CommunityEntry;
  listedAgo: string;
  listening: Listening;
  onOpenMenu: () => void;
}

export function EntryCard({ entry, listedAgo, listening, onOpenMenu }: Props): ReactNode {
  const { t } = useTranslation('community');
  const nameOf = usePersonName();
  const navigation = useNavigation();
  const formatField = useFormatField();
  const { kind, title, creator, song, render } = entry;

  const isHeard = listening.entry?.id === entry.id;
  const playLabel = t(isHeard ? 'stop' : 'play');
  const measure =
    kind === 'render' ? clockTime(render.durationMs / 1000) : formatField('bpm', song.bpm);

  return (
    <Card testID="community-entry" style={styles.card}>
      <View style={styles.summary}>
        {song ? (
          <BeatTile tracks={song.thumbnail} />
        ) : (
          <View style={styles.cover}>
            <Disc color={colors.quiet} size={32} />
          </View>
        )}
        <View accessible style={styles.fill}>
          <Text variant="heading" color={isHeard ? 'accent' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {nameOf(creator)}
          </Text>
          <Text variant="caption" color="quiet">
            {[t(`kinds.${kind}`), measure, listedAgo].join(' · ')}
          </Text>
        </View>
      </View>

      <View style={styles.actions}>
        <Button
          compact
          icon={isHeard ? Square : Play}
          label={playLabel}
          aria-label={`${playLabel} ${title}`}
          testID="play-entry"
          style={styles.action}
          onPress={() => (isHeard ? listening.stop() : listening.play(entry))}
        />
        {song && (
          <Button
            compact
            label={t('open')}
            aria-label={`${t('open')} ${title}`}
            testID="open-song"
            style={styles.action}
            onPress={() => navigation.navigate('SongEditor', { songId: song.id })}
          />
        )}
        <IconButton icon={Ellipsis} label={t('options', { name: title })} onPress={onOpenMenu} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: {
    width: 84,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
