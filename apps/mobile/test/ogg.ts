import type { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';

/** Decodes with another build of Vorbis and another reader of Ogg than the app's. */
export async function decodeOgg(Decoder: typeof OggVorbisDecoder, ogg: Uint8Array) {
  const decoder = new Decoder();
  await decoder.ready;

  const { channelData, sampleRate, errors } = await decoder.decodeFile(ogg);
  decoder.free();

  const [left, right] = channelData;
  if (!left || !right || errors.length > 0) throw new Error('This is not a whole stereo OGG.');
  return { left, right, sampleRate };
}

/** The file's comments, such as `TITLE=Night Bus`. */
export function readTags(ogg: Buffer) {
  let offset = ogg.indexOf('\x03vorbis') + 7;

  const readInteger = () => ogg.readUInt32LE((offset += 4) - 4);
  function readText() {
    const length = readInteger();
    return ogg.toString('utf8', offset, (offset += length));
  }

  const vendor = readText();
  if (!vendor.includes('libVorbis')) throw new Error('There is no comment header.');
  return Array.from({ length: readInteger() }, readText);
}
