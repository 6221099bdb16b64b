import type { SongSummary } from '@stepjam/core/api/songs';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnsentCount } from '../../studio/useUnsentCount.ts';
import { Dot } from '../../ui/Dot.tsx';
import { BeatTile } from '../../ui/pictures/BeatTile.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { VISIBILITY_ICONS } from '../../ui/VisibilityPicker.tsx';

const ICON_SIZE = 14;

interface Props {
  song: SongSummary;
  editedAgo: string;
  onPress: () => void;
}

export function SongRow({ song, editedAgo, onPress }: Props): ReactNode {
  const { t } = useTranslation(['songs', 'common']);
  const isPending = useUnsentCount(song.id) > 0;
  const VisibilityIcon = VISIBILITY_ICONS[song.visibility];
  const status = isPending ? t('pending') : editedAgo;

  const spoken = [
    song.title,
    t(`common:${song.visibility}`),
    t('participants', { count: song.participantCount }),
    status,
    ...(song.hasUnseenEdits ? [t('unseenEdits')] : []),
  ];

  return (
    <Touchable
      aria-label={spoken.join(', ')}
      testID="song-row"
      style={styles.row}
      onPress={onPress}
    >
      <BeatTile tracks={song.thumbnail} />

      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {song.title}
        </Text>
        <View style={styles.facts}>
          <VisibilityIcon color={colors.quiet} size={ICON_SIZE} />
          <Text variant="detail" color="quiet">
            ·
          </Text>
          <Users color={colors.quiet} size={ICON_SIZE} />
          <Text variant="detail" color="quiet">
            {song.participantCount} ·
          </Text>
          <Text
            variant="detail"
            color={isPending ? 'warning' : 'quiet'}
            numberOfLines={1}
            style={styles.status}
          >
            {status}
          </Text>
        </View>
      </View>

      {song.hasUnseenEdits && <Dot color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  status: { flexShrink: 1 },
});
