const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;

/** Real files have a dozen at most. */
const MAX_CHUNKS = 1000;

const CHUNK_ID = /^[A-Za-z_][\w ]{3}$/;

/** What RF64 puts where a size would be, since the true one is in its `ds64` chunk. */
const SIZE_IS_ELSEWHERE = 0xffff_ffff;
const DS64_DATA_SIZE_OFFSET = 8;

export function isWav(file: Uint8Array): boolean {
  return ['RIFF', 'RF64', 'BW64'].includes(idAt(file, 0)) && idAt(file, 8) === 'WAVE';
}

/**
 * The body of each chunk of a WAV file, by id. The size in the file's own header is ignored, since
 * many tools get it wrong, and a chunk that claims more than is there ends with the file.
 */
export function readChunks(file: Uint8Array): Map<string, DataView> {
  const view = new DataView(file.buffer, file.byteOffset, file.byteLength);
  const chunks = new Map<string, DataView>();

  function startsChunk(offset: number): boolean {
    const bytesLeft = file.length - offset - CHUNK_HEADER_BYTES;
    if (bytesLeft < 0) return false;
    return CHUNK_ID.test(idAt(file, offset)) && view.getUint32(offset + 4, true) <= bytesLeft;
  }

  function audioSize(statedSize: number, start: number): number {
    const size = statedSize === SIZE_IS_ELSEWHERE ? rf64Size(chunks.get('ds64')) : statedSize;

    // A recorder that was stopped abruptly leaves a zero here, with the audio after it.
    return size === 0 && !startsChunk(start) ? Infinity : size;
  }

  let offset = FILE_HEADER_BYTES;
  for (let count = 0; count < MAX_CHUNKS && offset + CHUNK_HEADER_BYTES <= file.length; count++) {
    const id = idAt(file, offset);
    const statedSize = view.getUint32(offset + 4, true);
    const start = offset + CHUNK_HEADER_BYTES;
    const size = id === 'data' ? audioSize(statedSize, start) : statedSize;

    const body = file.subarray(start, start + size);
    if (!chunks.has(id)) chunks.set(id, new DataView(body.buffer, body.byteOffset, body.length));

    // A chunk of odd size should be followed by a pad byte, which some writers leave out.
    const end = start + body.length;
    offset = body.length % 2 === 1 && !startsChunk(end) ? end + 1 : end;
  }

  return chunks;
}

function rf64Size(ds64: DataView | undefined): number {
  if (!ds64 || ds64.byteLength < DS64_DATA_SIZE_OFFSET + 4) return Infinity;
  return ds64.getUint32(DS64_DATA_SIZE_OFFSET, true);
}

function idAt(file: Uint8Array, offset: number): string {
  return String.fromCharCode(...file.subarray(offset, offset + 4));
}
