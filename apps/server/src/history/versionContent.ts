import { promisify } from 'node:util';
import { brotliCompress, brotliDecompress, constants } from 'node:zlib';

import { songContentSchema, toContent, type Song, type SongContent } from '@stepjam/core/song';
import { z } from 'zod';

const FORMAT = 1;
/** An edit is waiting on this, and the default quality takes a hundred times as long. */
const COMPRESSION = { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } };

const compress = promisify(brotliCompress);
const decompress = promisify(brotliDecompress);

const storedSchema = z.object({ format: z.literal(FORMAT), content: songContentSchema });

export function packContent(song: Song): Promise<Buffer> {
  return compress(JSON.stringify({ format: FORMAT, content: toContent(song) }), COMPRESSION);
}

export async function unpackContent(packed: Buffer): Promise<SongContent> {
  const json = await decompress(packed);
  return storedSchema.parse(JSON.parse(json.toString())).content;
}
