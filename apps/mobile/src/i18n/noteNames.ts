import { scalePitches, SEMITONES_PER_OCTAVE } from '@stepjam/core/music';
import type { Sampler } from '@stepjam/core/song';
import type { TFunction } from 'i18next';

export type Scale = Pick<Sampler, 'rootNote' | 'mode'>;

/** The letter of each semitone from C, when the black keys are sharps and when they are flats. */
const LETTERS = {
  '♯': ['C', 'C', 'D', 'D', 'E', 'F', 'F', 'G', 'G', 'A', 'A', 'B'],
  '♭': ['C', 'D', 'D', 'E', 'E', 'F', 'G', 'G', 'A', 'A', 'B', 'B'],
} as const;

type Accidental = keyof typeof LETTERS;

/** Black keys are spelled as the scale spells them, and as sharps where there is none. */
export interface NoteNames {
  /** "E♭" */
  noteName: (pitch: number, scale?: Scale) => string;
  /** "E♭4", where middle C is "C4". */
  pitchName: (pitch: number, scale?: Scale) => string;
  /** "E♭ dorian" */
  scaleName: (scale: Scale) => string;
}

export function createNoteNames(t: TFunction<'music'>): NoteNames {
  function noteName(pitch: number, scale?: Scale): string {
    const accidental = scale ? accidentalOf(scale) : '♯';
    const isWhiteKey = letterOf(pitch, '♯') === letterOf(pitch, '♭');

    return t(`letters.${letterOf(pitch, accidental)}`) + (isWhiteKey ? '' : accidental);
  }

  return {
    noteName,
    pitchName: (pitch, scale) => `${noteName(pitch, scale)}${octaveOf(pitch)}`,
    scaleName: (scale) => t(`scales.${scale.mode}`, { root: noteName(scale.rootNote, scale) }),
  };
}

/** A scale is spelled so that its notes have different letters. */
function accidentalOf({ rootNote, mode }: Scale): Accidental {
  const pitches = scalePitches(rootNote, mode, 0, SEMITONES_PER_OCTAVE - 1);
  const countLetters = (accidental: Accidental): number =>
    new Set(pitches.map((pitch) => letterOf(pitch, accidental))).size;

  return countLetters('♯') > countLetters('♭') ? '♯' : '♭';
}

function letterOf(pitch: number, accidental: Accidental): (typeof LETTERS)[Accidental][number] {
  return LETTERS[accidental][pitch % SEMITONES_PER_OCTAVE] ?? 'C';
}

function octaveOf(pitch: number): number {
  return Math.floor(pitch / SEMITONES_PER_OCTAVE) - 1;
}
