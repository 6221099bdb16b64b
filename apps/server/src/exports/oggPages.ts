import {
  checksum,
  CHECKSUM_OFFSET,
  FULL_SEGMENT_BYTES,
  PAGE_HEADER_BYTES,
  pageSize,
  segmentSizes,
} from '@stepjam/core/api/oggPage';

const CAPTURE_PATTERN = 'OggS\0';

const CONTINUES_PACKET_FLAG = 1;
const ENDS_STREAM_FLAG = 4;

/** A page of an Ogg stream, as RFC 3533 defines it. */
export interface OggPage {
  streamSerial: number;
  sequence: number;
  /** For Vorbis, the number of frames up to the end of this page. */
  granulePosition: number;
  isLast: boolean;
  /** The first segment of each packet that begins on this page. */
  packetStarts: Buffer[];
}

/** Yields a file's pages as its bytes arrive. At the first bytes that are no page, it yields null. */
export async function* oggPages(file: AsyncIterable<Buffer>): AsyncIterable<OggPage | null> {
  let unread: Buffer = Buffer.alloc(0);

  for await (const bytes of file) {
    unread = Buffer.concat([unread, bytes]);

    for (let size = pageSize(unread); size <= unread.length; size = pageSize(unread)) {
      const page = parsePage(unread.subarray(0, size));
      yield page;
      if (!page) return;

      unread = unread.subarray(size);
    }
  }

  if (unread.length > 0) yield null;
}

function parsePage(page: Buffer): OggPage | null {
  if (page.toString('latin1', 0, CAPTURE_PATTERN.length) !== CAPTURE_PATTERN) return null;
  if (page.readInt32LE(CHECKSUM_OFFSET) !== checksum(page)) return null;

  const flags = page.readUInt8(5);
  return {
    granulePosition: Number(page.readBigInt64LE(6)),
    streamSerial: page.readUInt32LE(14),
    sequence: page.readUInt32LE(18),
    isLast: (flags & ENDS_STREAM_FLAG) !== 0,
    packetStarts: packetStarts(page, (flags & CONTINUES_PACKET_FLAG) !== 0),
  };
}

function packetStarts(page: Buffer, continuesPacket: boolean): Buffer[] {
  const sizes = segmentSizes(page);
  const starts: Buffer[] = [];

  let offset = PAGE_HEADER_BYTES + sizes.length;
  let isInsidePacket = continuesPacket;
  for (const size of sizes) {
    if (!isInsidePacket) starts.push(page.subarray(offset, offset + size));
    isInsidePacket = size === FULL_SEGMENT_BYTES;
    offset += size;
  }

  return starts;
}
