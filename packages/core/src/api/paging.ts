import { z } from 'zod';

import { idSchema } from '../song/index.ts';
import { lineOfText } from './text.ts';

export const PAGE_SIZE = 30;
export const MAX_SEARCH_LENGTH = 120;

/** Words that a name must all contain, in any order, ignoring case and accents. */
export const searchSchema = z.union(
  [z.string().trim().length(0), lineOfText(MAX_SEARCH_LENGTH)],
  `Must be plain text of up to ${MAX_SEARCH_LENGTH} characters`,
);

/** The `nextCursor` of the page before: the time and id of its last row. */
export const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.iso.datetime({ precision: 3 }).startsWith('2'), idSchema]))
  .transform(([time, id]) => ({ time, id }));
export type Cursor = z.infer<typeof cursorSchema>;
