/** The pieces of a WAV file, written apart from the reader and writer that they test. */

export interface ToneFormat {
  sampleRateHz: number;
  bitDepth: number;
  channelCount: number;
  frameCount: number;
}

type Part = Uint8Array | string;

const TONE_HZ = 440;
const TONE_SECONDS = 0.05;
const PCM_TAG = 1;
const EXTENSIBLE_TAG = 0xfffe;
const SUBFORMAT_GUID_TAIL = [0, 0, 0, 0, 0x10, 0, 0x80, 0, 0, 0xaa, 0, 0x38, 0x9b, 0x71];

export function toneFormat(
  sampleRateHz: number,
  bitDepth: number,
  channelCount: number,
): ToneFormat {
  return {
    sampleRateHz,
    bitDepth,
    channelCount,
    frameCount: Math.round(sampleRateHz * TONE_SECONDS),
  };
}

/** A sine that peaks at 0.5 on the first channel and 0.25 on the others. */
export function toneAt(frame: number, channel: number, sampleRateHz: number): number {
  const peak = channel === 0 ? 0.5 : 0.25;
  return peak * Math.sin((2 * Math.PI * TONE_HZ * frame) / sampleRateHz);
}

export function tone({ sampleRateHz, bitDepth, channelCount, frameCount }: ToneFormat): Uint8Array {
  const valueBytes = bitDepth / 8;
  const audio = zeros(frameCount * channelCount * valueBytes);

  for (let index = 0; index < frameCount * channelCount; index++) {
    const value = toneAt(Math.floor(index / channelCount), index % channelCount, sampleRateHz);
    const integer = Math.round(value * 2 ** (bitDepth - 1));
    for (let byte = 0; byte < valueBytes; byte++) {
      audio[index * valueBytes + byte] = integer >> (8 * byte);
    }
  }

  return audio;
}

export function join(...parts: Part[]): Uint8Array<ArrayBuffer> {
  const pieces = parts.map((part) =>
    typeof part === 'string' ? Uint8Array.from(part, (letter) => letter.charCodeAt(0)) : part,
  );
  const whole = zeros(pieces.reduce((length, piece) => length + piece.length, 0));

  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }

  return whole;
}

export function zeros(length: number): Uint8Array<ArrayBuffer> {
  return new Uint8Array(length);
}

function uint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >> 8);
}

export function uint32(value: number): Uint8Array {
  return join(uint16(value), uint16(value >>> 16));
}

interface ChunkOptions {
  statedSize?: number;
  isPadded?: boolean;
}

export function chunk(
  id: string,
  body: Part,
  { statedSize = body.length, isPadded = true }: ChunkOptions = {},
): Uint8Array<ArrayBuffer> {
  return join(id, uint32(statedSize), body, zeros(isPadded ? body.length % 2 : 0));
}

export function wave(chunks: Uint8Array[], statedSize?: number): Uint8Array<ArrayBuffer> {
  return chunk('RIFF', join('WAVE', ...chunks), { statedSize, isPadded: false });
}

export function formatChunk(
  { sampleRateHz, bitDepth, channelCount }: ToneFormat,
  { tag = PCM_TAG, extension = zeros(0), frameBytes = (channelCount * bitDepth) / 8 } = {},
): Uint8Array {
  const rates = join(uint32(sampleRateHz), uint32(sampleRateHz * frameBytes));
  const sizes = join(uint16(frameBytes), uint16(bitDepth));
  return chunk('fmt ', join(uint16(tag), uint16(channelCount), rates, sizes, extension));
}

export function dataChunk(format: ToneFormat, options?: ChunkOptions): Uint8Array {
  return chunk('data', tone(format), options);
}

export function samplerChunk(unityNote: number): Uint8Array {
  return chunk('smpl', join(zeros(12), uint32(unityNote), zeros(20)));
}

/** A 44-byte header and the tone, then any further chunks. */
export function plainWav(format: ToneFormat, ...more: Uint8Array[]): Uint8Array<ArrayBuffer> {
  return wave([formatChunk(format), dataChunk(format), ...more]);
}

export function extensibleWav(format: ToneFormat, tag = PCM_TAG): Uint8Array<ArrayBuffer> {
  const subformat = join(uint16(tag), Uint8Array.from(SUBFORMAT_GUID_TAIL));
  const extension = join(uint16(22), uint16(format.bitDepth), uint32(0), subformat);

  return wave([
    formatChunk(format, { tag: EXTENSIBLE_TAG, extension }),
    chunk('fact', uint32(format.frameCount)),
    dataChunk(format),
  ]);
}
