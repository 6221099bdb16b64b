import { z } from 'zod';

import { idSchema } from '../song/index.ts';

export const EXPORT_ERROR_CODES = [
  'empty_arrangement',
  'invalid_ogg',
  'export_quota',
  'export_unfinished',
  'export_finished',
] as const;

/** The longest song, 51 minutes, fits at 340 kbit/s. */
export const MAX_EXPORT_BYTES = 128 * 1024 * 1024;
export const MAX_EXPORT_MINUTES = 60;
export const EXPORT_QUOTA_BYTES = 1024 * 1024 * 1024;
export const MAX_EXPORTS_PER_USER = 500;

const exportStatusSchema = z.enum(['queued', 'rendering', 'done', 'failed']);

/**
 * The reply to `POST /songs/:id/exports`, to `GET` and `PATCH /exports/:id`, to the last chunk of
 * `PUT /exports/:id/content` and to `PUT /exports/:id/publication`.
 */
export const exportSchema = z.object({
  id: idSchema,
  songId: idSchema,
  userId: idSchema,
  userName: z.string(),
  status: exportStatusSchema,
  /** Once it is done, the OGG is at `/media/<audioPath>`. */
  audioPath: z.string().nullable(),
  /** Both are 0 until they are known. */
  sizeBytes: z.int(),
  durationMs: z.int(),
  published: z.boolean(),
  /** The listening page. Publishing again after unpublishing gives a new one. */
  publicUrl: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Export = z.infer<typeof exportSchema>;

export const exportParamsSchema = z.object({ id: idSchema });

/** `GET /songs/:id/exports`, newest first. */
export const exportListSchema = z.object({ exports: z.array(exportSchema) });

/** `PATCH /exports/:id`. An export begins as `queued`, and only its last chunk makes it `done`. */
export const updateExportRequestSchema = z.object({
  status: exportStatusSchema.extract(['rendering', 'failed']),
});
export type UpdateExportRequest = z.infer<typeof updateExportRequestSchema>;

/** `PUT /exports/:id/publication`, for the song's creator. */
export const publicationRequestSchema = z.object({ published: z.boolean() });
