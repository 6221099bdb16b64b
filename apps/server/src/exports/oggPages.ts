const CAPTURE_PATTERN = 'OggS\0';
const HEADER_BYTES = 27;
const CHECKSUM_OFFSET = 22;
const CHECKSUM_POLYNOMIAL = 0x04c1_1db7;
const FULL_SEGMENT_BYTES = 255;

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

function segmentSizes(page: Buffer): Buffer {
  const segmentCount = page[HEADER_BYTES - 1] ?? 0;
  return page.subarray(HEADER_BYTES, HEADER_BYTES + segmentCount);
}

/** More than the bytes given, for as long as they hold only part of a page. */
function pageSize(bytes: Buffer): number {
  const segmentCount = bytes[HEADER_BYTES - 1] ?? 0;
  return segmentSizes(bytes).reduce((sum, size) => sum + size, HEADER_BYTES + segmentCount);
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

  let offset = HEADER_BYTES + sizes.length;
  let isInsidePacket = continuesPacket;
  for (const size of sizes) {
    if (!isInsidePacket) starts.push(page.subarray(offset, offset + size));
    isInsidePacket = size === FULL_SEGMENT_BYTES;
    offset += size;
  }

  return starts;
}

// Ogg's CRC-32 runs from the high bit down, so zlib's, which runs the other way, cannot serve.
const CHECKSUM_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 24;
  for (let bit = 0; bit < 8; bit++) {
    remainder = remainder < 0 ? (remainder << 1) ^ CHECKSUM_POLYNOMIAL : remainder << 1;
  }
  return remainder;
});

function checksum(page: Buffer): number {
  const blanked = Buffer.from(page).fill(0, CHECKSUM_OFFSET, CHECKSUM_OFFSET + 4);

  let sum = 0;
  for (const byte of blanked) sum = (sum << 8) ^ (CHECKSUM_TABLE[(sum >>> 24) ^ byte] ?? 0);
  return sum;
}
