import {
  checksum,
  CHECKSUM_OFFSET,
  FULL_SEGMENT_BYTES,
  PAGE_HEADER_BYTES,
  pageSize,
  segmentSizes,
} from '@stepjam/core/api/oggPage';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** A comment packet with no tags ends in their count, which takes four bytes, and a framing bit. */
const NO_TAGS_BYTES = 5;
const FRAMING_BIT = 1;

/** Vorbis comments by their field names, such as `TITLE`. In all, they must stay under 60 kB. */
export type Tags = Record<string, string>;

/** Writes tags, which the encoder cannot, into the second page of its first output. */
export function withTags(opening: Uint8Array, tags: Tags): Uint8Array<ArrayBuffer> {
  const start = pageSize(opening);
  const end = start + pageSize(opening.subarray(start));
  const page = tagPage(opening.subarray(start, end), tags);

  return Uint8Array.from([...opening.subarray(0, start), ...page, ...opening.subarray(end)]);
}

/** The page holds the comment packet, as yet in one short segment, and then the setup packet. */
function tagPage(page: Uint8Array, tags: Tags): Uint8Array {
  const sizes = segmentSizes(page);
  const [commentBytes = 0, ...setupSizes] = sizes;
  const packets = page.subarray(PAGE_HEADER_BYTES + sizes.length);

  const vendor = packets.subarray(0, commentBytes - NO_TAGS_BYTES);
  const comment = [...vendor, ...encodeTags(tags), FRAMING_BIT];
  const taggedSizes = [...sizesOfPacket(comment.length), ...setupSizes];

  const tagged = Uint8Array.from([
    ...page.subarray(0, PAGE_HEADER_BYTES - 1),
    taggedSizes.length,
    ...taggedSizes,
    ...comment,
    ...packets.subarray(commentBytes),
  ]);
  tagged.set(encodeInteger(checksum(tagged)), CHECKSUM_OFFSET);
  return tagged;
}

function encodeTags(tags: Tags): number[] {
  const utf8 = new TextEncoder();
  const fields = Object.entries(tags).map(([name, value]) => utf8.encode(`${name}=${value}`));

  return [
    ...encodeInteger(fields.length),
    ...fields.flatMap((field) => [...encodeInteger(field.length), ...field]),
  ];
}

/** In four bytes, the lowest first. */
function encodeInteger(value: number): number[] {
  return [0, 8, 16, 24].map((shift) => (value >>> shift) & 0xff);
}

function sizesOfPacket(packetBytes: number): number[] {
  const fullCount = Math.floor(packetBytes / FULL_SEGMENT_BYTES);
  return [...Array<number>(fullCount).fill(FULL_SEGMENT_BYTES), packetBytes % FULL_SEGMENT_BYTES];
}
