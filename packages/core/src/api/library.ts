import { z } from 'zod';

import { idSchema, SAMPLER_KINDS, samplerFieldsSchema } from '../song/schemas.ts';

/** Where a built-in sound comes from. */
export const soundOriginSchema = z.enum(['sonic-pi', 'musescore', 'stepjam']);
export type SoundOrigin = z.infer<typeof soundOriginSchema>;

/** For the tags and the page of an export that uses a sound whose origin is `musescore`. */
export const MUSESCORE_CREDIT =
  'MuseScore General SoundFont © S. Christian Collins, Frank Wen, Michael Cowgill and others (MIT)';

/** The fields with which a kit creates one of its samplers. */
const kitSamplerSchema = samplerFieldsSchema
  .partial()
  .extend({ kind: z.enum(SAMPLER_KINDS), sampleId: idSchema });
export type KitSampler = z.infer<typeof kitSamplerSchema>;

/** Drums, a bass and a chord instrument that suit each other. A kit holds no notes. */
const kitSchema = z.object({
  id: z.string(),
  /** A genre, which goes by the same name in every language. */
  name: z.string(),
  samplers: z.array(kitSamplerSchema),
});
export type Kit = z.infer<typeof kitSchema>;

/** `GET /kits` */
export const kitListSchema = z.object({ kits: z.array(kitSchema) });

const creditSchema = z.object({
  origin: soundOriginSchema,
  name: z.string(),
  /** An SPDX identifier, or null for the sounds that Stepjam makes itself. */
  licence: z.string().nullable(),
  /** The makers and the terms, in the source's own language. */
  notice: z.string().nullable(),
  soundCount: z.int(),
});
export type Credit = z.infer<typeof creditSchema>;

/** `GET /credits` */
export const creditListSchema = z.object({ credits: z.array(creditSchema) });
