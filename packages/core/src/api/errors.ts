import { z } from 'zod';

import { AUTH_ERROR_CODES } from './auth.ts';
import { COMMUNITY_ERROR_CODES } from './community.ts';
import { EXPORT_ERROR_CODES } from './exports.ts';
import { HISTORY_ERROR_CODES } from './history.ts';
import { INVITATION_ERROR_CODES } from './invitations.ts';
import { SOCKET_ERROR_CODES } from './socket.ts';
import { SONG_ERROR_CODES } from './songs.ts';
import { SAMPLE_ERROR_CODES } from './samples.ts';
import { UPLOAD_ERROR_CODES } from './uploads.ts';

const COMMON_ERROR_CODES = [
  'invalid_request',
  'unauthenticated',
  'forbidden',
  'not_found',
  'too_large',
  'rate_limited',
  'unavailable',
  'internal_error',
] as const;

const ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...INVITATION_ERROR_CODES,
  ...SONG_ERROR_CODES,
  ...SOCKET_ERROR_CODES,
  ...HISTORY_ERROR_CODES,
  ...SAMPLE_ERROR_CODES,
  ...UPLOAD_ERROR_CODES,
  ...EXPORT_ERROR_CODES,
  ...COMMUNITY_ERROR_CODES,
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** The values behind a refusal, so that the app can word it in the reader's language. */
const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** The body of every reply that is not a success. The message is English, for developers. */
export const errorReplySchema = z.object({
  code: z.enum(ERROR_CODES),
  message: z.string(),
  details: errorDetailsSchema.optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
