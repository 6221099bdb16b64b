import { z } from 'zod';

import { MAX_SAMPLE_NAME_LENGTH } from '../samples/limits.ts';
import { idSchema } from '../song/index.ts';
import { soundOriginSchema } from './library.ts';
import { cursorSchema, searchSchema } from './paging.ts';
import { lineOfText } from './text.ts';

/** The `details` of `invalid_wav` are a `WavRefusal`. */
export const SAMPLE_ERROR_CODES = ['sample_limit', 'invalid_wav'] as const;

/** In the order that the app lists them. */
export const SAMPLE_CATEGORIES = [
  'kicks',
  'snares',
  'claps',
  'hats',
  'cymbals',
  'toms',
  'percussion',
  'bass',
  'keys',
  'guitar',
  'mallets',
  'strings',
  'winds',
  'leads',
  'pads',
  'vocals',
  'effects',
] as const;
export type SampleCategory = (typeof SAMPLE_CATEGORIES)[number];

const categorySchema = z.enum(SAMPLE_CATEGORIES);

/** The MIDI note that was recorded, or null for a sound without a pitch. */
const basePitchSchema = z.int().min(0).max(127).nullable();

export const sampleSchema = z.object({
  id: idSchema,
  source: z.enum(['builtin', 'user']),
  /** Null for a built-in sound, and once the uploader's account is deleted. */
  ownerId: idSchema.nullable(),
  ownerName: z.string().nullable(),
  /** Where a built-in sound comes from, which settles its licence. */
  origin: soundOriginSchema.nullable(),
  name: z.string(),
  category: categorySchema,
  /** The audio is at `/media/<storagePath>`, and never changes. */
  storagePath: z.string(),
  durationMs: z.int(),
  sizeBytes: z.int(),
  shared: z.boolean(),
  basePitch: basePitchSchema,
  /** The part that repeats while a long note is held. */
  loop: z.object({ startSeconds: z.number(), endSeconds: z.number() }).nullable(),
  /** PEAK_COUNT levels from 0 to MAX_PEAK, for drawing the waveform. */
  peaks: z.array(z.number()),
});
export type Sample = z.infer<typeof sampleSchema>;

export const sampleParamsSchema = z.object({ id: idSchema });

/** `GET /samples`. Only `community` is paged. */
export const sampleListQuerySchema = z.object({
  source: z.enum(['builtin', 'mine', 'community']).default('builtin'),
  search: searchSchema.optional(),
  category: categorySchema.optional(),
  cursor: cursorSchema.optional(),
});
export type SampleListQuery = z.input<typeof sampleListQuerySchema>;

export const sampleListSchema = z.object({
  samples: z.array(sampleSchema),
  nextCursor: z.string().nullable(),
});
export type SampleList = z.infer<typeof sampleListSchema>;

/** What the uploader says about a sound. */
export const sampleDetailsSchema = z.object({
  name: lineOfText(MAX_SAMPLE_NAME_LENGTH),
  category: categorySchema,
  basePitch: basePitchSchema,
  shared: z.boolean(),
});
export type SampleDetails = z.infer<typeof sampleDetailsSchema>;

/** `POST /samples`. Without `basePitch`, the pitch is the one that the file names, if any. */
export const newSampleRequestSchema = sampleDetailsSchema
  .partial({ basePitch: true })
  .extend({ shared: z.boolean().default(false), sizeBytes: z.int().min(0) });
export type NewSampleRequest = z.infer<typeof newSampleRequestSchema>;

export const newSampleReplySchema = z.object({ id: idSchema });

/** `PATCH /samples/:id` */
export const updateSampleRequestSchema = sampleDetailsSchema
  .partial()
  .refine((details) => Object.keys(details).length > 0, 'Give a detail to change');
export type UpdateSampleRequest = z.infer<typeof updateSampleRequestSchema>;
