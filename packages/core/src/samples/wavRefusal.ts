import { z } from 'zod';

/** Why a file cannot be a sample, with what was found in it. */
export const wavRefusalSchema = z.discriminatedUnion('reason', [
  z.object({ reason: z.literal('not_wav'), fileType: z.string().optional() }),
  z.object({ reason: z.literal('compressed'), codec: z.string() }),
  z.object({ reason: z.literal('float'), bitDepth: z.int() }),
  z.object({ reason: z.literal('bits'), bitDepth: z.int() }),
  z.object({ reason: z.literal('rate'), sampleRateHz: z.int() }),
  z.object({ reason: z.literal('channels'), channelCount: z.int() }),
  z.object({ reason: z.literal('too_long'), durationMs: z.int() }),
  z.object({ reason: z.literal('too_big'), sizeBytes: z.int() }),
  z.object({ reason: z.literal('empty') }),
  z.object({ reason: z.literal('damaged') }),
]);
export type WavRefusal = z.infer<typeof wavRefusalSchema>;
