import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';

import { packNotes, packedTrackSchema, unpackNotes } from '@stepjam/core/api/packedSong';
import { songContentSchema, toContent, type Song, type SongContent } from '@stepjam/core/song';
import { z } from 'zod';

const FORMAT = 1;
/** An edit is waiting on this, and the default quality takes a hundred times as long. */
const COMPRESSION = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };

const compress = promisify(brotliCompress);
const decompress = promisify(brotliDecompress);

const storedSchema = z.object({
  format: z.literal(FORMAT),
  content: songContentSchema.omit({ notes: true }),
  tracks: z.array(packedTrackSchema),
});

export function packContent(song: Song): Promise<Buffer> {
  const { notes, ...content } = toContent(song);
  const stored = { format: FORMAT, content, tracks: packNotes(notes) };
  return compress(JSON.stringify(stored), COMPRESSION);
}

export async function unpackContent(packed: Buffer): Promise<SongContent> {
  const json = await decompress(packed);
  const { content, tracks } = storedSchema.parse(JSON.parse(json.toString()));
  return { ...content, notes: unpackNotes(tracks) };
}
