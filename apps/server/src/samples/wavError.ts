import { MAX_SAMPLE_BYTES, MAX_SAMPLE_SECONDS, type WavRefusal } from '@stepjam/core/samples';

import { ApiError } from '../http/ApiError.ts';

/** The details let the app say the same in the uploader's language. */
export function wavError(refusal: WavRefusal): ApiError {
  const status = refusal.reason === 'too_big' ? 413 : 415;
  return new ApiError(status, 'invalid_wav', describe(refusal), refusal);
}

function describe(refusal: WavRefusal): string {
  switch (refusal.reason) {
    case 'not_wav':
      return `WAV only. This file is ${refusal.fileType ?? 'of another type'}.`;
    case 'compressed':
      return `This WAV is compressed (${refusal.codec}). It must be 16-bit or 24-bit PCM.`;
    case 'float':
      return `This WAV is ${refusal.bitDepth}-bit float. It must be 16-bit or 24-bit PCM.`;
    case 'bits':
      return `This WAV is ${refusal.bitDepth}-bit. It must be 16-bit or 24-bit.`;
    case 'rate':
      return `This WAV's sample rate is ${refusal.sampleRateHz} Hz. It must be 44100 or 48000 Hz.`;
    case 'channels':
      return `This WAV has ${refusal.channelCount} channels. It must be mono or stereo.`;
    case 'too_long':
      return `This WAV is ${refusal.durationMs / 1000} s long. The limit is ${MAX_SAMPLE_SECONDS} s.`;
    case 'too_big':
      return `This file has ${refusal.sizeBytes} bytes. The limit is ${MAX_SAMPLE_BYTES} (10 MB).`;
    case 'empty':
      return 'This file is empty: it holds no audio.';
    case 'damaged':
      return 'This WAV is damaged. Save it again from an audio editor.';
  }
}
