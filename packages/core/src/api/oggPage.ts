/** The fixed part of an Ogg page (RFC 3533). Its last byte counts the segment sizes that follow. */
export const PAGE_HEADER_BYTES = 27;
export const CHECKSUM_OFFSET = 22;
/** A segment of this size says that its packet goes on in the next one. */
export const FULL_SEGMENT_BYTES = 255;

const CHECKSUM_POLYNOMIAL = 0x04c1_1db7;

// Ogg's CRC-32 runs from the high bit down, so zlib's, which runs the other way, cannot serve.
const CHECKSUM_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte << 24;
  for (let bit = 0; bit < 8; bit++) {
    remainder = remainder < 0 ? (remainder << 1) ^ CHECKSUM_POLYNOMIAL : remainder << 1;
  }
  return remainder;
});

export function segmentSizes(page: Uint8Array): Uint8Array {
  const segmentCount = page[PAGE_HEADER_BYTES - 1] ?? 0;
  return page.subarray(PAGE_HEADER_BYTES, PAGE_HEADER_BYTES + segmentCount);
}

/** More than the bytes given, for as long as they hold only part of a page. */
export function pageSize(bytes: Uint8Array): number {
  const segmentCount = bytes[PAGE_HEADER_BYTES - 1] ?? 0;
  return segmentSizes(bytes).reduce((sum, size) => sum + size, PAGE_HEADER_BYTES + segmentCount);
}

/** As a signed 32-bit integer. */
export function checksum(page: Uint8Array): number {
  const blanked = new Uint8Array(page).fill(0, CHECKSUM_OFFSET, CHECKSUM_OFFSET + 4);

  let sum = 0;
  for (const byte of blanked) sum = (sum << 8) ^ (CHECKSUM_TABLE[(sum >>> 24) ^ byte] ?? 0);
  return sum;
}
