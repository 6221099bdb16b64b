import { z } from 'zod';

export const UPLOAD_ERROR_CODES = ['wrong_offset', 'too_many_uploads'] as const;

export const MAX_CHUNK_BYTES = 512 * 1024;
/** Each is staged as a file. The largest sample fits in chunks of 4 KiB. */
export const MAX_CHUNKS_PER_UPLOAD = 4096;
export const MAX_UNFINISHED_UPLOADS = 50;
export const UPLOAD_LIFETIME_HOURS = 24;

/** Carries the byte to send next, in the reply to `HEAD …/content`. */
export const UPLOAD_OFFSET_HEADER = 'upload-offset';

/** The 202 that answers each chunk of `PUT …/content` but the last. */
export const uploadProgressSchema = z.object({ offset: z.int() });
