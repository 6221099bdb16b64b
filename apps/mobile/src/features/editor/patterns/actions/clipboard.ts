import { deleteNote, type Change, type Note, type SamplerKind } from '@stepjam/core/song';

import { isInSpan, stepsOf, type StepSpan } from '../../stepSpan.ts';
import { notesStartingIn, placeOf, type PatternTrack } from '../patternTrack.ts';
import { recreateNote } from './recreateNote.ts';

export interface Clip {
  kind: SamplerKind;
  stepCount: number;
  /** Their steps count from the start of the clip. */
  notes: readonly Note[];
}

export function copySpan(track: PatternTrack, span: StepSpan): Clip {
  const notes = notesStartingIn(track, span).map((note) => ({
    ...note,
    step: note.step - span.firstStep,
  }));
  return { kind: track.sampler.kind, stepCount: span.stepCount, notes };
}

/** Replaces a span with the clip, repeated or cut to fit. */
export function pasteClip(
  track: PatternTrack,
  span: StepSpan,
  clip: Clip,
  rhythmPitch: number,
): Change[] {
  const notes = clip.kind === track.sampler.kind ? clip.notes : rhythmOf(clip, rhythmPitch);

  const pasted = stepsOf(span, clip.stepCount).flatMap((firstStep) =>
    notes.map((note) => ({ ...note, ...placeOf(track, note), step: firstStep + note.step })),
  );

  return [
    ...notesStartingIn(track, span).map(deleteNote),
    ...pasted.filter(({ step }) => isInSpan(step, span)).map(recreateNote),
  ];
}

/**
 * What carries over between a drum and an instrument: one pitch, with each note held until the
 * next. That is how a bass line starts from the kick.
 */
function rhythmOf({ notes, stepCount }: Clip, pitch: number): Note[] {
  const steps = [...new Set(notes.map(({ step }) => step))].sort((a, b) => a - b);

  return notes.map((note) => {
    const nextStep = steps.find((step) => step > note.step) ?? stepCount;
    return { ...note, pitch, lengthSteps: nextStep - note.step };
  });
}
