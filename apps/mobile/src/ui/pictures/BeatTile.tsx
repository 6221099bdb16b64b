import type { MeasureRow } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme.ts';
import { BeatThumbnail } from './BeatThumbnail.tsx';

/** A song's cover in a list. */
export function BeatTile({ tracks }: { tracks: readonly MeasureRow[] }): ReactNode {
  return (
    <View style={styles.tile}>
      <BeatThumbnail tracks={tracks} width={74} height={54} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 5, borderRadius: radius.md, backgroundColor: colors.raised },
});
