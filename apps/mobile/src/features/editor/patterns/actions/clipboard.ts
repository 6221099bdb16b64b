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

/**
 * Replaces a span with the clip, repeated or cut to fit. Between a drum and an instrument only the
 * rhythm carries over, all on `rhythmPitch`: that is how a bass line starts from the kick.
 */
export function pasteClip(
  track: PatternTrack,
  span: StepSpan,
  clip: Clip,
  rhythmPitch: number,
): Change[] {
  const keepsPitches = clip.kind === track.sampler.kind;

  const pasted = stepsOf(span, clip.stepCount).flatMap((firstStep) =>
    clip.notes.map((note) => {
      const cell = { step: firstStep + note.step, pitch: keepsPitches ? note.pitch : rhythmPitch };
      return { ...note, ...placeOf(track, cell) };
    }),
  );

  return [
    ...notesStartingIn(track, span).map(deleteNote),
    ...pasted.filter(({ step }) => isInSpan(step, span)).map(recreateNote),
  ];
}
