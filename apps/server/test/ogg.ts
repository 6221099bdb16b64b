import { toneAt } from '@stepjam/core/test/wavParts';
import { createOggEncoder } from 'wasm-media-encoders';

const SAMPLE_RATE_HZ = 48_000;

/** A tone as a real Ogg Vorbis file, made by the encoder that the app uses. */
export async function encodeOgg(seconds: number): Promise<Buffer> {
  const encoder = await createOggEncoder();
  encoder.configure({ sampleRate: SAMPLE_RATE_HZ, channels: 2, vbrQuality: 5 });

  const channels = [0, 1].map((channel) =>
    Float32Array.from({ length: seconds * SAMPLE_RATE_HZ }, (_, frame) =>
      toneAt(frame, channel, SAMPLE_RATE_HZ),
    ),
  );

  // The encoder reuses its output buffer, so the first part is copied before the second is made.
  return Buffer.concat([Buffer.from(encoder.encode(channels)), encoder.finalize()]);
}
