import { z } from 'zod';

import { idSchema, samplerSchema, settingsSchema } from '../song/index.ts';

export const SONG_ERROR_CODES = ['song_deleted', 'song_limit', 'edit_refused'] as const;

export const MAX_SONGS_PER_USER = 1000;
export const VISIBILITIES = ['private', 'public'] as const;
/** PostgreSQL's `integer`. */
const MAX_COUNTER = 2 ** 31 - 1;

export const visibilitySchema = z.enum(VISIBILITIES);
export type Visibility = z.infer<typeof visibilitySchema>;

/**
 * A visitor may edit a public song, which makes them an editor. Someone who was removed from it,
 * or blocked by its creator, may only read it.
 */
export const roleSchema = z.enum(['creator', 'editor', 'visitor', 'removed']);
export type Role = z.infer<typeof roleSchema>;

/** The number of edits that a song has had. */
export const versionSchema = z.int().min(0).max(MAX_COUNTER);

export const songParamsSchema = z.object({ id: idSchema });

/** Someone else, as everyone may see them. It is null wherever their account was deleted. */
export const personSchema = z.object({ id: idSchema, displayName: z.string() });
export type Person = z.infer<typeof personSchema>;

/** The first measure of a few tracks. Bit `n` of `steps` is set if step `n` has a note. */
export const thumbnailSchema = z.array(
  samplerSchema.pick({ kind: true, slot: true }).extend({ steps: z.int() }),
);
export type Thumbnail = z.infer<typeof thumbnailSchema>;

/** The original that a remix credits. Its id is null once it is gone or closed to the reader. */
export const remixCreditSchema = z.object({
  songId: idSchema.nullable(),
  title: z.string(),
  creator: personSchema.nullable(),
});
export type RemixCredit = z.infer<typeof remixCreditSchema>;

/** `POST /songs`, answered with the song: see `songReplySchema`. */
export const createSongRequestSchema = z.object({
  title: settingsSchema.shape.title,
  visibility: visibilitySchema.default('private'),
  bpm: settingsSchema.shape.bpm.optional(),
  swing: settingsSchema.shape.swing.optional(),
});
export type CreateSongRequest = z.input<typeof createSongRequestSchema>;

const songSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  visibility: visibilitySchema,
  bpm: z.int(),
  /** `creator` puts it under "My songs", `editor` under "Shared with me". */
  role: roleSchema.extract(['creator', 'editor']),
  participantCount: z.int(),
  thumbnail: thumbnailSchema,
  version: versionSchema,
  /** Someone else has edited the song since the version last sent to `PUT /songs/:id/seen`. */
  hasUnseenEdits: z.boolean(),
  updatedAt: z.iso.datetime(),
});
export type SongSummary = z.infer<typeof songSummarySchema>;

/** `GET /songs`: the songs that the caller takes part in, the last edited first. */
export const songListReplySchema = z.object({ songs: z.array(songSummarySchema) });

/** `PUT /songs/:id/seen` */
export const seenRequestSchema = z.object({ version: versionSchema });

/** `PUT /songs/:id/fields`. Only the creator may send a visibility. */
export const songFieldsRequestSchema = settingsSchema
  .pick({ title: true, bpm: true, swing: true })
  .extend({ visibility: visibilitySchema })
  .partial()
  .strict();

const participantSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: roleSchema.extract(['creator', 'editor']),
  /** They joined by editing, so they lose access if the song turns private. */
  joinedByEditing: z.boolean(),
  joinedAt: z.iso.datetime(),
});
export type Participant = z.infer<typeof participantSchema>;

/** `GET /songs/:id/participants`: the creator, then the others as they joined. */
export const participantsReplySchema = z.object({ participants: z.array(participantSchema) });

/** `DELETE /songs/:id/participants/:userId` removes someone or, with one's own id, leaves. */
export const participantParamsSchema = songParamsSchema.extend({ userId: idSchema });
