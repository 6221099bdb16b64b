import { cellKey, type Note, type TrackPlace } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';

import { Avatar } from '../../../ui/Avatar.tsx';
import { colors } from '../../../ui/theme.ts';
import type { Box } from './strokes/grid.ts';
import { useFlashes } from './useFlashes.ts';

const APPEAR_MS = 140;

interface Props {
  place: TrackPlace;
  notes: readonly Note[];
  boxOf: (note: Note) => Box;
  cornerRadius: number;
}

/** Outlines the notes that others have just added, with their initial. */
export function NoteFlashes({ place, notes, boxOf, cornerRadius }: Props): ReactNode {
  const authorOf = useFlashes(place);

  return notes.map((note) => {
    const author = authorOf(note);
    if (author === undefined) return null;

    const { x: left, y: top, width, height } = boxOf(note);
    return (
      // Reanimated leaves these animations out by itself where motion is reduced.
      <Animated.View
        key={cellKey(note)}
        entering={ZoomIn.duration(APPEAR_MS)}
        exiting={FadeOut}
        testID="note-flash"
        style={[styles.flash, { left, top, width, height, borderRadius: cornerRadius }]}
      >
        <Avatar name={author} size={20} />
      </Animated.View>
    );
  });
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.text,
  },
});
