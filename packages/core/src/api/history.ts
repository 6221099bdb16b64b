import { z } from 'zod';

import {
  appliedChangeSchema,
  idSchema,
  patternNumberSchema,
  settingsSchema,
  songContentSchema,
} from '../song/index.ts';
import { personSchema, songParamsSchema, thumbnailSchema, versionSchema } from './songs.ts';
import { editKindSchema } from './sync.ts';
import { lineOfText } from './text.ts';

export const HISTORY_ERROR_CODES = ['version_limit'] as const;

export const ACTIVITY_LENGTH = 100;
export const MAX_CHANGES_IN_ACTIVITY = 200;
export const MAX_VERSION_NAME_LENGTH = 60;
/** Counted for each person in each song, so that nobody can use up another's. */
export const MAX_NAMED_VERSIONS = 100;

const activityEntrySchema = z.object({
  version: versionSchema,
  user: personSchema.nullable(),
  ts: z.iso.datetime(),
  kind: editKindSchema,
  /** Of a larger edit, the first `MAX_CHANGES_IN_ACTIVITY`, with changes to notes put last. */
  changes: z.array(appliedChangeSchema),
  changeCount: z.int(),
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

/** `GET /songs/:id/activity`, newest first. */
export const activityReplySchema = z.object({ edits: z.array(activityEntrySchema) });

export const savedVersionSchema = z.object({
  id: idSchema,
  version: versionSchema,
  /** Saved before `user` began to edit, before they restored or reverted, or by them by name. */
  reason: z.enum(['before_edits', 'before_restore', 'named']),
  name: z.string().nullable(),
  user: personSchema.nullable(),
  noteCount: z.int(),
  thumbnail: thumbnailSchema,
  createdAt: z.iso.datetime(),
});
export type SavedVersion = z.infer<typeof savedVersionSchema>;

/** `GET /songs/:id/versions`. For the next page, send the reply's `next` as `before`. */
export const versionsQuerySchema = z.object({ before: idSchema.optional() });

/** Newest first. */
export const versionsReplySchema = z.object({
  versions: z.array(savedVersionSchema),
  next: idSchema.nullable(),
});
export type VersionsReply = z.infer<typeof versionsReplySchema>;

/** `POST /songs/:id/versions`, answered with the saved version. */
export const saveVersionRequestSchema = z.object({ name: lineOfText(MAX_VERSION_NAME_LENGTH) });

/** `GET /songs/:id/versions/:versionId`, and `DELETE` for a version that the caller named. */
export const versionParamsSchema = songParamsSchema.extend({ versionId: idSchema });

export const versionReplySchema = savedVersionSchema.extend({ content: songContentSchema });
export type VersionReply = z.infer<typeof versionReplySchema>;

/**
 * `POST /songs/:id/restore`. A `samplerId` brings back that track alone and a `pattern` that
 * pattern alone, which any participant may do. The whole song is for the creator to restore.
 */
export const restoreRequestSchema = z.strictObject({
  versionId: idSchema,
  samplerId: idSchema.optional(),
  pattern: patternNumberSchema.optional(),
});
export type RestoreRequest = z.infer<typeof restoreRequestSchema>;

/** `POST /songs/:id/revert`: all of one person's kept edits, or one edit. */
export const revertRequestSchema = z.union(
  [z.strictObject({ userId: idSchema }), z.strictObject({ version: versionSchema })],
  'Give either a userId or a version',
);
export type RevertRequest = z.infer<typeof revertRequestSchema>;

/** `POST /songs/:id/remix` copies the song, or a saved version, and answers with the new song. */
export const remixRequestSchema = z.object({
  versionId: idSchema.optional(),
  title: settingsSchema.shape.title.optional(),
});
export type RemixRequest = z.infer<typeof remixRequestSchema>;
