import type { CommunityEntry } from '@stepjam/core/api/community';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { clockTime } from '../../i18n/clockTime.ts';
import { usePlayerState } from '../../studio/usePlayer.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, space } from '../../ui/theme.ts';

interface Props {
  entry: CommunityEntry;
  isLoading: boolean;
  onStop: () => void;
}

/** Keeps Stop within reach when the entry has been scrolled or searched away. */
export function NowPlaying({ entry: { title, render }, isLoading, onStop }: Props): ReactNode {
  const { t } = useTranslation('community');
  const elapsedSeconds = usePlayerState((state) => state.elapsedSeconds);

  return (
    <View aria-busy={isLoading} testID="now-playing" style={styles.bar}>
      {isLoading ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Volume2 color={colors.accent} size={20} />
      )}
      <Text variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {render && (
        <Text variant="detail" color="quiet">
          {clockTime(elapsedSeconds)} / {clockTime(render.durationMs / 1000)}
        </Text>
      )}
      <IconButton icon={CircleStop} label={t('stop')} onPress={onStop} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 2,
    backgroundColor: colors.raised,
  },
  title: { flex: 1 },
});
