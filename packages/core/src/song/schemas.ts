import { z } from 'zod';

import {
  MAX_POSITION_LENGTH,
  MAX_SAMPLERS_PER_KIND,
  MAX_TITLE_LENGTH,
  PATTERN_LENGTHS,
  PATTERN_NUMBERS,
  RANGES,
  clamp,
  type Range,
} from './limits.ts';

export const SAMPLER_KINDS = ['drum', 'instrument'] as const;
export const MODES = [
  'ionian',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'aeolian',
  'locrian',
] as const;

function numberIn({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

function integerIn(range: Range): z.ZodNumber {
  return numberIn(range).int();
}

function clampedInteger(range: Range): z.ZodNumber {
  return z.number().overwrite((value) => clamp(Math.round(value), range));
}

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export function isStorableText(text: string): boolean {
  return !/[\0\ud800-\udfff]/u.test(text);
}

/** Lower case, as PostgreSQL returns it, so that one row never goes by two ids. */
export const idSchema = z.guid().toLowerCase();
export const patternNumberSchema = integerIn({ min: 1, max: PATTERN_NUMBERS.length });

const fraction = numberIn(RANGES.fraction);

export const settingsSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1)
    .max(MAX_TITLE_LENGTH)
    .refine(isStorableText, 'Must be plain text'),
  bpm: clampedInteger(RANGES.bpm),
  swing: clampedInteger(RANGES.swing),
  masterVolume: fraction,
  delaySteps: integerIn(RANGES.delaySteps),
  delayFeedback: numberIn(RANGES.delayFeedback),
  reverbSize: fraction,
});

export const patternFieldsSchema = z.object({ lengthMeasures: z.literal(PATTERN_LENGTHS) });
const patternSchema = patternFieldsSchema.extend({ index: patternNumberSchema });

/** The envelope and filters: a sampler has them all, and a note may override any. */
export const toneSchema = z.object({
  attack: numberIn(RANGES.attack),
  decay: numberIn(RANGES.decay),
  sustain: fraction,
  release: numberIn(RANGES.release),
  lpCutoff: numberIn(RANGES.cutoff),
  lpRes: fraction,
  hpCutoff: numberIn(RANGES.cutoff),
  hpRes: fraction,
});

export const samplerFieldsSchema = toneSchema.extend({
  /** Null on a track that has no sound, such as a copy of one that used a private upload. */
  sampleId: idSchema.nullable(),
  rootNote: integerIn(RANGES.pitch),
  mode: z.enum(MODES),
  /** The part of the sample that plays, as fractions of its length. */
  trimStart: fraction,
  trimEnd: fraction,
  tune: numberIn(RANGES.tune),
  /** Samplers in one group cut each other off. 0 is no group. */
  chokeGroup: integerIn(RANGES.chokeGroup),
  mono: z.boolean(),
  glide: numberIn(RANGES.glide),
  volume: fraction,
  pan: numberIn(RANGES.pan),
  delaySend: fraction,
  reverbSend: fraction,
  muted: z.boolean(),
  solo: z.boolean(),
});
export const samplerSchema = samplerFieldsSchema.extend({
  id: idSchema,
  kind: z.enum(SAMPLER_KINDS),
  slot: integerIn({ min: 1, max: MAX_SAMPLERS_PER_KIND }),
});

export const notePlaceSchema = z.object({
  pattern: patternNumberSchema,
  samplerId: idSchema,
  step: integerIn(RANGES.step),
  pitch: integerIn(RANGES.pitch),
});
export const noteBasicsSchema = z.object({
  lengthSteps: integerIn(RANGES.lengthSteps),
  velocity: integerIn(RANGES.velocity),
  pitchOffset: numberIn(RANGES.pitchOffset),
  /** Hits within the note's step. */
  roll: integerIn(RANGES.roll),
});
export const noteSchema = z.object({
  ...notePlaceSchema.shape,
  ...noteBasicsSchema.shape,
  ...toneSchema.partial().shape,
});

export const slotFieldsSchema = z.object({
  /** A pattern's number, or 0 for a measure of silence. */
  pattern: integerIn({ min: 0, max: PATTERN_NUMBERS.length }),
  /** A fractional index: slots play in the order of these strings. */
  position: z
    .string()
    .max(MAX_POSITION_LENGTH)
    .regex(/^[0-9A-Za-z]+$/),
});
const slotSchema = slotFieldsSchema.extend({
  id: idSchema,
  /** Sorted. In a change, each is a field of its own: see `muteField`. */
  mutedSamplerIds: z.array(idSchema),
});

/** A song as plain JSON, for the wire, the phone's cache and saved versions. */
export const songContentSchema = settingsSchema.extend({
  patterns: z.array(patternSchema),
  samplers: z.array(samplerSchema),
  notes: z.array(noteSchema),
  arrangement: z.array(slotSchema),
});

export type SamplerKind = (typeof SAMPLER_KINDS)[number];
export type Mode = (typeof MODES)[number];
export type PatternLength = (typeof PATTERN_LENGTHS)[number];
export type SongSettings = z.infer<typeof settingsSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type Tone = z.infer<typeof toneSchema>;
export type SamplerFields = z.infer<typeof samplerFieldsSchema>;
export type Sampler = z.infer<typeof samplerSchema>;
export type NotePlace = z.infer<typeof notePlaceSchema>;
export type NoteBasics = z.infer<typeof noteBasicsSchema>;
export type Note = z.infer<typeof noteSchema>;
export type SlotFields = z.infer<typeof slotFieldsSchema>;
export type Slot = z.infer<typeof slotSchema>;
export type SongContent = z.infer<typeof songContentSchema>;

export const TONE_FIELDS = toneSchema.keyof().options;
