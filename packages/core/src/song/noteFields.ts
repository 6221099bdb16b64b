import type { NoteFields } from './makeChange.ts';
import { TONE_FIELDS, type Note, type NoteBasics, type Tone } from './schemas.ts';

/** All of a note but its place, without the overrides that are reset. */
export function fieldsOfNote(note: NoteBasics & NoteFields): NoteBasics & Partial<Tone> {
  const { lengthSteps, velocity, pitchOffset, roll } = note;
  const fields: NoteBasics & Partial<Tone> = { lengthSteps, velocity, pitchOffset, roll };

  for (const name of TONE_FIELDS) {
    const override = note[name];
    if (typeof override === 'number') fields[name] = override;
  }
  return fields;
}

export function hasOverrides(note: Note): boolean {
  return TONE_FIELDS.some((name) => note[name] !== undefined);
}

/** The fields that make a note follow its sampler in everything. */
export const NO_OVERRIDES: NoteFields = Object.fromEntries(TONE_FIELDS.map((name) => [name, null]));
