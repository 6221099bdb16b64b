import { bytesPerFrame, type Pcm } from './pcm.ts';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_TAG = 1;

/** The plainest WAV file there is, which every decoder reads: a 44-byte header and the audio. */
export function writeWav(pcm: Pcm): Uint8Array<ArrayBuffer> {
  const padBytes = pcm.data.length % 2;
  const file = new Uint8Array(HEADER_BYTES + pcm.data.length + padBytes);
  const view = new DataView(file.buffer);

  function setText(offset: number, text: string): void {
    [...text].forEach((letter, index) => view.setUint8(offset + index, letter.charCodeAt(0)));
  }

  setText(0, 'RIFF');
  view.setUint32(4, file.length - 8, true);
  setText(8, 'WAVE');

  setText(12, 'fmt ');
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_TAG, true);
  view.setUint16(22, pcm.channelCount, true);
  view.setUint32(24, pcm.sampleRateHz, true);
  view.setUint32(28, pcm.sampleRateHz * bytesPerFrame(pcm), true);
  view.setUint16(32, bytesPerFrame(pcm), true);
  view.setUint16(34, pcm.bitDepth, true);

  setText(36, 'data');
  view.setUint32(40, pcm.data.length, true);
  file.set(pcm.data, HEADER_BYTES);

  return file;
}
