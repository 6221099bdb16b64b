import { STEPS_PER_BEAT } from '@stepjam/core/music';
import { DRUM_PITCH, RANGES } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../../ui/Text.tsx';
import { stepsOf, type StepSpan } from '../../stepSpan.ts';
import { noteCovering, type PatternTrack } from '../patternTrack.ts';
import type { Grid } from '../strokes/grid.ts';
import { padBox } from './drumGeometry.ts';

const LINE_HEIGHT = 12;
const MARGIN = 5;

interface Props {
  track: PatternTrack;
  grid: Grid;
  measure: StepSpan;
}

/** Numbers the first step of each beat, in the corner of its pad. */
export function BeatNumbers({ track, grid, measure }: Props): ReactNode {
  return stepsOf(measure, STEPS_PER_BEAT).map((step) => {
    const { x, y, height } = padBox(grid, step);
    const velocity = noteCovering(track, { step, pitch: DRUM_PITCH })?.velocity ?? 0;
    const liesOnFill = (height * velocity) / RANGES.velocity.max > MARGIN + LINE_HEIGHT / 2;

    return (
      <Text
        key={step}
        color={liesOnFill ? 'ground' : 'quiet'}
        allowFontScaling={false}
        style={[styles.number, { left: x + MARGIN + 1, top: y + height - LINE_HEIGHT - MARGIN }]}
      >
        {step + 1}
      </Text>
    );
  });
}

const styles = StyleSheet.create({
  number: { position: 'absolute', fontSize: 11, lineHeight: LINE_HEIGHT, fontWeight: '700' },
});
