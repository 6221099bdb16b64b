import {
  cellKey,
  hasOverrides,
  patternSteps,
  trackOf,
  type Note,
  type NotePlace,
  type Sampler,
  type Song,
  type Track,
  type TrackPlace,
} from '@stepjam/core/song';

import { isInSpan, type StepSpan } from '../stepSpan.ts';

export type Cell = Pick<NotePlace, 'step' | 'pitch'>;

/** One sampler in one pattern: what every tool and track action works on. */
export interface PatternTrack extends TrackPlace {
  sampler: Sampler;
  /** With those that a shortened pattern hides. */
  notes: Track;
  patternSteps: number;
}

export function patternTrack(song: Song, place: TrackPlace): PatternTrack | undefined {
  const { pattern, samplerId } = place;
  const sampler = song.samplers.get(samplerId);
  if (!sampler) return undefined;

  const notes = trackOf(song, place);
  return { pattern, samplerId, sampler, notes, patternSteps: patternSteps(song, pattern) };
}

export function placeOf({ pattern, samplerId }: TrackPlace, { step, pitch }: Cell): NotePlace {
  return { pattern, samplerId, step, pitch };
}

export function wholePattern(track: Pick<PatternTrack, 'patternSteps'>): StepSpan {
  return { firstStep: 0, stepCount: track.patternSteps };
}

export function notesStartingIn(track: PatternTrack, span: StepSpan): Note[] {
  return [...track.notes.values()].filter(({ step }) => isInSpan(step, span));
}

/** Also those that start earlier and are held into the span. Earliest first. */
export function notesSoundingIn(track: PatternTrack, { firstStep, stepCount }: StepSpan): Note[] {
  return [...track.notes.values()]
    .filter((note) => note.step < firstStep + stepCount && endStep(track, note) > firstStep)
    .sort((a, b) => a.step - b.step);
}

/** The first step after a note. A drum hit takes one step, and no note outlasts its pattern. */
export function endStep(track: PatternTrack, note: Note): number {
  const lengthSteps = track.sampler.kind === 'drum' ? 1 : note.lengthSteps;
  return Math.min(note.step + lengthSteps, track.patternSteps);
}

/** Where notes overlap, the one that starts last lies on top. */
export function noteCovering(track: PatternTrack, cell: Cell): Note | undefined {
  for (let step = cell.step; step >= 0; step--) {
    const note = track.notes.get(cellKey({ step, pitch: cell.pitch }));
    if (note && endStep(track, note) > cell.step) return note;
  }
  return undefined;
}

export function hasOwnSound(note: Note): boolean {
  return hasOverrides(note) || note.pitchOffset !== 0;
}

export function notesCovering(track: PatternTrack, cells: readonly Cell[]): Note[] {
  return [...new Set(cells.flatMap((cell) => noteCovering(track, cell) ?? []))];
}
