import { z } from 'zod';

import {
  REFUSAL_CODES,
  SKIP_CODES,
  appliedChangeSchema,
  changeSchema,
  idSchema,
  isStorableText,
  notePlaceSchema,
  songContentSchema,
} from '../song/index.ts';
import { remixCreditSchema, roleSchema, versionSchema, visibilitySchema } from './songs.ts';
import { upToFirstFault } from './upToFirstFault.ts';

export const MAX_EDITS_BODY_BYTES = 8 * 1024 * 1024;
const MAX_EDITS_PER_REQUEST = 10_000;
/** A phone that is further behind loads the whole song. */
export const MAX_EDITS_BEHIND = 500;
const MAX_CLIENT_ID_LENGTH = 64;
/** A sampler has the most, at 25. */
const MAX_FIELDS_PER_CHANGE = 100;

const clientIdSchema = z
  .string()
  .min(1)
  .max(MAX_CLIENT_ID_LENGTH)
  .refine(isStorableText, 'Must be plain text');
/** Counts from 1 for each user, client and song. Gaps are allowed. */
const seqSchema = versionSchema.min(1);

const sentFieldsSchema = z
  .record(z.string(), z.unknown())
  .refine((fields) => Object.keys(fields).length <= MAX_FIELDS_PER_CHANGE, 'Too many fields')
  .pipe(changeSchema.shape.fields);

const sentChangeSchema = changeSchema.extend({
  fields: sentFieldsSchema.default({}),
  expect: changeSchema.shape.expect
    .unwrap()
    .extend({ fields: sentFieldsSchema.optional() })
    .optional(),
});

const editSchema = z.object({
  seq: seqSchema,
  changes: upToFirstFault(z.array(sentChangeSchema)),
  /** An earlier `seq`. The server takes back what that edit really did, and ignores `changes`. */
  undoes: seqSchema.optional(),
});
export type Edit = z.infer<typeof editSchema>;

/** A `SkipCode` means that the rest of the edit landed, a `RefusalCode` that none of it did. */
const refusalSchema = z.object({
  seq: seqSchema,
  code: z.enum([...REFUSAL_CODES, ...SKIP_CODES]),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** `POST /songs/:id/edits` */
export const editsRequestSchema = z.object({
  clientId: clientIdSchema,
  edits: upToFirstFault(z.array(editSchema).max(MAX_EDITS_PER_REQUEST)).refine(
    (edits) => edits.every(({ seq }, index) => seq >= (edits[index - 1]?.seq ?? 0)),
    'Send edits in the order of their seq',
  ),
});
export type EditsRequest = z.infer<typeof editsRequestSchema>;

/** A repeated request gets its refusals again. */
export const editsReplySchema = z.object({
  version: versionSchema,
  refused: z.array(refusalSchema),
});
export type EditsReply = z.infer<typeof editsReplySchema>;

/**
 * The reply of every route that makes a single edit, such as `PUT /songs/:id/fields`. An edit that
 * breaks a rule gets the error `edit_refused` instead, with a `RefusalCode` as `details.reason`.
 */
export const writeReplySchema = z.object({
  version: versionSchema,
  /** False if the song was already as wanted. */
  changed: z.boolean(),
  /** Why some of the changes were left out, if any were. */
  skipped: z.array(z.enum(SKIP_CODES)),
});
export type WriteReply = z.infer<typeof writeReplySchema>;

/** `PATCH /notes`: one change to one note. */
export const noteRequestSchema = z.strictObject({
  songId: idSchema,
  ...notePlaceSchema.shape,
  ...sentChangeSchema.pick({ op: true, fields: true }).shape,
});

export const editKindSchema = z.enum(['edit', 'undo', 'revert', 'restore']);
export type EditKind = z.infer<typeof editKindSchema>;

/** An edit as it really happened. One that did not come through `/edits` has no client or seq. */
export const loggedEditSchema = z.object({
  version: versionSchema,
  userId: idSchema,
  ts: z.iso.datetime(),
  clientId: clientIdSchema.nullable(),
  seq: seqSchema.nullable(),
  kind: editKindSchema,
  changes: z.array(appliedChangeSchema),
});
export type LoggedEdit = z.infer<typeof loggedEditSchema>;

/** Where a song stands for the caller, read in one snapshot with whatever comes with it. */
const songStatusSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  visibility: visibilitySchema,
  role: roleSchema,
  version: versionSchema,
  updatedAt: z.iso.datetime(),
  /** The last `seq` handled for the caller's `clientId`, or 0. */
  lastSeq: versionSchema,
  /** That client's latest refusals, which it may have seen already. */
  refused: z.array(refusalSchema),
});
export type SongStatus = z.infer<typeof songStatusSchema>;

/** `GET /songs/:id` */
export const songQuerySchema = z.object({
  clientId: clientIdSchema.optional(),
  /** Asks for `packedSongSchema` instead. */
  notes: z.literal('packed').optional(),
});

export const songReplySchema = z.object({
  ...songStatusSchema.shape,
  ...songContentSchema.shape,
  remixOf: remixCreditSchema.nullable(),
});
export type SongReply = z.infer<typeof songReplySchema>;

/** `GET /songs/:id/edits`: catching up, and the poll of a phone that has no socket. */
export const editsSinceQuerySchema = songQuerySchema.pick({ clientId: true }).extend({
  since: z.coerce.number().pipe(versionSchema).default(0),
});

export const editsSinceReplySchema = songStatusSchema.extend({
  /** Null when the caller must load the whole song: the edits are too many, too large or gone. */
  edits: z.array(loggedEditSchema).nullable(),
});
export type EditsSinceReply = z.infer<typeof editsSinceReplySchema>;
