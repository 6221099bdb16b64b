import { z } from 'zod';

import { idSchema } from '../song/index.ts';
import { cursorSchema, searchSchema } from './paging.ts';
import { personSchema, thumbnailSchema } from './songs.ts';
import { lineOfText } from './text.ts';

export const COMMUNITY_ERROR_CODES = ['block_limit'] as const;

export const MAX_BLOCKS_PER_USER = 1000;
export const MAX_REPORT_COMMENT_LENGTH = 500;
export const REPORT_REASONS = ['offensive', 'harassment', 'copyright', 'spam', 'other'] as const;

/** A published export. Neither of its URLs needs a token, and the audio honours Range. */
const renderSchema = z.object({
  id: idSchema,
  publicUrl: z.string(),
  audioUrl: z.string(),
  durationMs: z.int(),
  sizeBytes: z.int(),
});
export type Render = z.infer<typeof renderSchema>;

const openableSongSchema = z.object({ id: idSchema, bpm: z.int(), thumbnail: thumbnailSchema });

const entrySchema = z.object({
  /** The song's id or the render's, which with `kind` is also what a report names. */
  id: idSchema,
  title: z.string(),
  creator: personSchema,
  listedAt: z.iso.datetime(),
});

const communityEntrySchema = z.discriminatedUnion('kind', [
  entrySchema.extend({
    kind: z.literal('song'),
    song: openableSongSchema,
    /** Its latest published render. Without one, it plays from its data. */
    render: renderSchema.nullable(),
  }),
  entrySchema.extend({
    kind: z.literal('render'),
    /** Null where the viewer may not open the song. */
    song: openableSongSchema.nullable(),
    render: renderSchema,
  }),
]);
export type CommunityEntry = z.infer<typeof communityEntrySchema>;

/** `GET /community`: public songs and published renders, or one kind of them, newest first. */
export const communityQuerySchema = z.object({
  kind: z.enum(['song', 'render']).optional(),
  search: searchSchema.optional(),
  cursor: cursorSchema.optional(),
});
export type CommunityQuery = z.input<typeof communityQuerySchema>;

export const communityPageSchema = z.object({
  entries: z.array(communityEntrySchema),
  nextCursor: z.string().nullable(),
});
export type CommunityPage = z.infer<typeof communityPageSchema>;

/** `POST /reports`. Reporting the same thing again replaces one's earlier report. */
export const reportRequestSchema = z.object({
  kind: z.enum(['song', 'render', 'sample', 'person']),
  id: idSchema,
  reason: z.enum(REPORT_REASONS),
  comment: lineOfText(MAX_REPORT_COMMENT_LENGTH).optional(),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;

/** `GET /blocks` */
export const blockListSchema = z.object({ people: z.array(personSchema) });

/** `PUT /blocks/:userId` blocks a person, and `DELETE` lifts that. */
export const blockParamsSchema = z.object({ userId: idSchema });
