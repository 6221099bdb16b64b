import { RoundedRect } from '@shopify/react-native-skia';
import { STEPS_PER_BEAT } from '@stepjam/core/music';
import type { ReactNode } from 'react';

import { colors, radius, trackColor } from '../../../../ui/theme.ts';
import { stepsOf, type StepSpan } from '../../stepSpan.ts';
import { NoteShape } from '../NoteShape.tsx';
import { notesStartingIn, type PatternTrack } from '../patternTrack.ts';
import type { Grid } from '../strokes/grid.ts';
import { padBox } from './drumGeometry.ts';

interface Props {
  track: PatternTrack;
  grid: Grid;
  measure: StepSpan;
}

/** The Skia drawing of one measure. Every second beat is lighter, so that steps are easy to count. */
export function DrumPads({ track, grid, measure }: Props): ReactNode {
  const notes = notesStartingIn(track, measure);

  return stepsOf(measure).map((step) => {
    const box = padBox(grid, step);
    const note = notes.find((each) => each.step === step);

    if (!note) {
      const isLighter = Math.floor(step / STEPS_PER_BEAT) % 2 === 1;
      const color = isLighter ? colors.line : colors.raised;
      return <RoundedRect key={step} {...box} r={radius.md} color={color} />;
    }

    return (
      <NoteShape
        key={step}
        note={note}
        box={box}
        stepWidth={box.width}
        cornerRadius={radius.md}
        dotCorner="right"
        color={trackColor(track.sampler)}
      />
    );
  });
}
