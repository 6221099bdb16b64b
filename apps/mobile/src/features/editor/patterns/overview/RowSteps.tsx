import { STEPS_PER_BEAT } from '@stepjam/core/music';
import { DEFAULT_NOTE, type Note, type TrackPlace } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { initialOf } from '../../../../ui/initialOf.ts';
import { Text } from '../../../../ui/Text.tsx';
import { colors, trackColor } from '../../../../ui/theme.ts';
import { stepsOf, type StepSpan } from '../../stepSpan.ts';
import { endStep, notesSoundingIn } from '../patternTrack.ts';
import { useFlashes } from '../useFlashes.ts';
import { usePatternTrack } from '../usePatternTrack.ts';

const SOFTEST_OPACITY = 0.3;

/** The only part of a row that reads its notes, and so the only part that an edit draws again. */
export function RowSteps({ measure, ...place }: TrackPlace & { measure: StepSpan }): ReactNode {
  const track = usePatternTrack(place);
  const authorOf = useFlashes(place);
  if (!track) return null;

  const latestFirst = notesSoundingIn(track, measure).reverse();
  const backgroundColor = trackColor(track.sampler);

  return stepsOf(measure).map((step) => {
    const note = latestFirst.find((each) => each.step <= step && step < endStep(track, each));
    const author = note?.step === step ? authorOf(note) : undefined;

    return (
      <View
        key={step}
        style={[
          styles.step,
          step % STEPS_PER_BEAT === 0 && styles.onBeat,
          step % STEPS_PER_BEAT === STEPS_PER_BEAT - 1 && styles.beforeBeat,
          note && { backgroundColor, opacity: opacityOf(note) },
          note && note.step < step && styles.held,
          author !== undefined && styles.flash,
        ]}
      >
        {author !== undefined && (
          <Text color="ground" allowFontScaling={false} style={styles.initial}>
            {initialOf(author)}
          </Text>
        )}
      </View>
    );
  });
}

function opacityOf({ velocity }: Note): number {
  return Math.min(SOFTEST_OPACITY + ((1 - SOFTEST_OPACITY) * velocity) / DEFAULT_NOTE.velocity, 1);
}

const styles = StyleSheet.create({
  step: {
    flex: 1,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 1,
    borderRadius: 3,
    backgroundColor: colors.raised,
  },
  onBeat: { marginLeft: 2, backgroundColor: colors.line },
  beforeBeat: { marginRight: 2 },
  held: { height: 10 },
  flash: { opacity: 1, outlineWidth: 1.5, outlineStyle: 'solid', outlineColor: colors.text },
  initial: { fontSize: 10, lineHeight: 12, fontWeight: '700' },
});
