import { hasNotes } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChangedSinceLeft } from '../../studio/useChangedSinceLeft.ts';
import { useSong } from '../../studio/useSong.ts';
import { Avatar } from '../../ui/Avatar.tsx';
import { Text } from '../../ui/Text.tsx';
import { colors, COMPACT_FONT_SCALE, radius, size, space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ChangedMark } from './ChangedMark.tsx';
import { PlayingMark } from './PlayingMark.tsx';
import { useEditor } from './useEditor.ts';
import { useNamesAt } from './useNamesAt.ts';

export interface PatternTileActions {
  /** Tells a screen reader what a press does, where it does more than open the pattern. */
  hint?: string;
  onPress: (pattern: number) => void;
}

interface Props extends PatternTileActions {
  pattern: number;
  isSelected: boolean;
}

export function PatternTile({ pattern, isSelected, hint, onPress }: Props): ReactNode {
  const { t } = useTranslation(['editor', 'music']);
  const { openSong } = useEditor();
  const isEmpty = useSong(openSong, (song) => !hasNotes(song, pattern));
  const isChanged = useChangedSinceLeft(openSong)?.patterns.has(pattern);
  const names = useNamesAt((place) => place.pattern === pattern);

  const facts = [
    isEmpty && t('marks.empty'),
    isChanged && t('marks.changed'),
    ...names.map((name) => t('marks.isHere', { name })),
  ];
  const restingInk = isEmpty ? 'quiet' : 'text';

  return (
    <Touchable
      aria-label={t('music:pattern', { pattern })}
      aria-selected={isSelected}
      aria-valuetext={facts.filter(Boolean).join(', ')}
      accessibilityHint={hint}
      hitSlop={space.xs / 2}
      testID={`pattern-${pattern}`}
      onPress={() => onPress(pattern)}
      style={[styles.tile, isSelected ? styles.selected : isEmpty && styles.empty]}
    >
      <Text
        variant="strong"
        color={isSelected ? 'ground' : restingInk}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {pattern}
      </Text>
      {!isSelected && <PlayingMark pattern={pattern} />}
      {isChanged && <ChangedMark style={styles.changed} />}
      {names[0] !== undefined && (
        <View style={styles.person}>
          <Avatar name={names[0]} size={17} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.faint, backgroundColor: 'transparent' },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  changed: { position: 'absolute', top: 3, left: 3 },
  person: { position: 'absolute', top: -3, right: -3 },
});
