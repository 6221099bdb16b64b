import { err, ok, type Result } from 'neverthrow';

import {
  MAX_SAMPLE_BYTES,
  MAX_SAMPLE_CHANNELS,
  MAX_SAMPLE_SECONDS,
  SAMPLE_BIT_DEPTHS,
  SAMPLE_RATES_HZ,
} from './limits.ts';
import { bytesPerFrame, durationMsOf, type Pcm, type PcmFormat } from './pcm.ts';
import { codecNameOf, fileTypeOf } from './otherFormats.ts';
import { isWav, readChunks } from './riff.ts';
import type { WavRefusal } from './wavRefusal.ts';

const PCM_TAG = 1;
const FLOAT_TAG = 3;
const EXTENSIBLE_TAG = 0xfffe;
const MIN_FORMAT_BYTES = 16;
const SUBFORMAT_OFFSET = 24;

const UNITY_NOTE_OFFSET = 12;
const HIGHEST_MIDI_NOTE = 127;

export interface Wav {
  pcm: Pcm;
  /** The MIDI note that the file says was recorded. */
  basePitch: number | null;
}

/** Reads a file that is offered as a sample. It looks only at headers, and copies no audio. */
export function readWav(file: Uint8Array): Result<Wav, WavRefusal> {
  const size = checkWavSize(file.length);
  if (size.isErr()) return err(size.error);
  if (!isWav(file)) return err({ reason: 'not_wav', fileType: fileTypeOf(file) });

  const chunks = readChunks(file);
  return readFormat(chunks.get('fmt '))
    .andThen((format) => readAudio(chunks.get('data'), format))
    .map((pcm) => ({ pcm, basePitch: readBasePitch(chunks.get('smpl')) }));
}

/** The check that can be made before a file is read or sent. */
export function checkWavSize(sizeBytes: number): Result<void, WavRefusal> {
  if (sizeBytes === 0) return err({ reason: 'empty' });
  if (sizeBytes > MAX_SAMPLE_BYTES) return err({ reason: 'too_big', sizeBytes });
  return ok();
}

function readFormat(chunk: DataView | undefined): Result<PcmFormat, WavRefusal> {
  if (!chunk || chunk.byteLength < MIN_FORMAT_BYTES) return err({ reason: 'damaged' });

  const tag = readFormatTag(chunk);
  const channelCount = chunk.getUint16(2, true);
  const sampleRateHz = chunk.getUint32(4, true);
  const frameBytes = chunk.getUint16(12, true);
  const bitDepth = chunk.getUint16(14, true);
  const format = { sampleRateHz, bitDepth, channelCount };

  if (tag === FLOAT_TAG) return err({ reason: 'float', bitDepth });
  if (tag !== PCM_TAG) return err({ reason: 'compressed', codec: codecNameOf(tag) });
  if (!SAMPLE_BIT_DEPTHS.includes(bitDepth)) return err({ reason: 'bits', bitDepth });
  if (channelCount > MAX_SAMPLE_CHANNELS) return err({ reason: 'channels', channelCount });
  if (!SAMPLE_RATES_HZ.includes(sampleRateHz)) return err({ reason: 'rate', sampleRateHz });

  // Wider frames mean padded values, which would be read as loud noise.
  if (channelCount === 0 || frameBytes > bytesPerFrame(format)) return err({ reason: 'damaged' });

  return ok(format);
}

/** ffmpeg and SoX call 24-bit audio "extensible", and give the real tag further on. */
function readFormatTag(chunk: DataView): number {
  const tag = chunk.getUint16(0, true);
  const hasSubformat = tag === EXTENSIBLE_TAG && chunk.byteLength >= SUBFORMAT_OFFSET + 2;
  return hasSubformat ? chunk.getUint16(SUBFORMAT_OFFSET, true) : tag;
}

function readAudio(chunk: DataView | undefined, format: PcmFormat): Result<Pcm, WavRefusal> {
  if (!chunk) return err({ reason: 'damaged' });

  const wholeFrameBytes = chunk.byteLength - (chunk.byteLength % bytesPerFrame(format));
  const pcm = { ...format, data: new Uint8Array(chunk.buffer, chunk.byteOffset, wholeFrameBytes) };
  const durationMs = durationMsOf(pcm);

  if (durationMs === 0) return err({ reason: 'empty' });
  if (durationMs > MAX_SAMPLE_SECONDS * 1000) return err({ reason: 'too_long', durationMs });
  return ok(pcm);
}

function readBasePitch(chunk: DataView | undefined): number | null {
  if (!chunk || chunk.byteLength < UNITY_NOTE_OFFSET + 4) return null;

  // Editors that write this chunk only for its loop points leave the note at zero.
  const note = chunk.getUint32(UNITY_NOTE_OFFSET, true);
  return note > 0 && note <= HIGHEST_MIDI_NOTE ? note : null;
}
