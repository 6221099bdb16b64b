import { SAMPLE_RATE } from '@stepjam/core/music';
import { z } from 'zod';

import encoder from '../../../../generated/ogg-encoder.json';

/** Nominally 224 kbit/s, at which the longest song takes two thirds of the server's limit. */
const VORBIS_QUALITY = 7;

/** Audio travels as the base64 of 32-bit floats. */
export type EncoderRequest = { type: 'encode'; left: string; right: string } | { type: 'finish' };

/** The page replies to each request, and once with no bytes as soon as it is ready. */
export const encoderReplySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('bytes'), base64: z.string() }),
  z.object({ type: z.literal('unsupported') }),
  z.object({ type: z.literal('failed'), message: z.string() }),
]);

/** libvorbis as WebAssembly. The script is text because Hermes keeps no function's source. */
export const ENCODER_PAGE = `<!doctype html>
<meta charset="utf-8">
<script>${encoder.script}</script>
<script>
  let encoder;

  function fromBase64(text) {
    const characters = atob(text);
    const bytes = new Uint8Array(characters.length);
    for (let index = 0; index < bytes.length; index++) bytes[index] = characters.charCodeAt(index);
    return bytes;
  }

  function toBase64(bytes) {
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }

  function reply(message) {
    ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  async function replyWith(makeBytes) {
    try {
      reply({ type: 'bytes', base64: toBase64(await makeBytes()) });
    } catch (error) {
      reply({ type: 'failed', message: String(error) });
    }
  }

  async function start() {
    encoder = await WasmMediaEncoder.createEncoder('audio/ogg', fromBase64('${encoder.wasmBase64}'));
    encoder.configure({ channels: 2, sampleRate: ${SAMPLE_RATE}, vbrQuality: ${VORBIS_QUALITY} });
    return [];
  }

  function answer({ type, left, right }) {
    if (type === 'finish') return encoder.finalize();
    return encoder.encode([left, right].map((text) => new Float32Array(fromBase64(text).buffer)));
  }

  // iOS sends a message to the window and Android to the document. Capturing hears both.
  addEventListener('message', ({ data }) => replyWith(() => answer(JSON.parse(data))), true);

  if (typeof WebAssembly === 'undefined') reply({ type: 'unsupported' });
  else replyWith(start);
</script>`;
