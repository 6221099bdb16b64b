export interface PcmFormat {
  sampleRateHz: number;
  bitDepth: number;
  channelCount: number;
}

/** Audio as a WAV file holds it: whole frames of interleaved, signed, little-endian integers. */
export interface Pcm extends PcmFormat {
  data: Uint8Array;
}

export function bytesPerFrame({ bitDepth, channelCount }: PcmFormat): number {
  return (bitDepth / 8) * channelCount;
}

export function frameCountOf(pcm: Pcm): number {
  return pcm.data.length / bytesPerFrame(pcm);
}

/** Rounded up, so that the shortest sound still has a length. */
export function durationMsOf(pcm: Pcm): number {
  return Math.ceil((frameCountOf(pcm) * 1000) / pcm.sampleRateHz);
}

/** Quantises equally long channels of values from −1 to 1, clipping any beyond. */
export function encodePcm(
  channels: readonly Float32Array[],
  { sampleRateHz, bitDepth }: Omit<PcmFormat, 'channelCount'>,
): Pcm {
  const format = { sampleRateHz, bitDepth, channelCount: channels.length };
  const frameBytes = bytesPerFrame(format);
  const valueBytes = bitDepth / 8;
  const fullScale = 2 ** (bitDepth - 1);
  const data = new Uint8Array((channels[0]?.length ?? 0) * frameBytes);

  channels.forEach((values, channel) => {
    values.forEach((value, frame) => {
      const integer = Math.max(-fullScale, Math.min(fullScale - 1, Math.round(value * fullScale)));
      const offset = frame * frameBytes + channel * valueBytes;

      for (let byte = 0; byte < valueBytes; byte++) data[offset + byte] = integer >> (8 * byte);
    });
  });

  return { ...format, data };
}

/** One array of values from −1 to 1 for each channel of 16-bit or 24-bit audio. */
export function decodePcm(pcm: Pcm): Float32Array[] {
  const view = new DataView(pcm.data.buffer, pcm.data.byteOffset, pcm.data.byteLength);
  const frameBytes = bytesPerFrame(pcm);
  const valueBytes = pcm.bitDepth / 8;
  const fullScale = 2 ** (pcm.bitDepth - 1);

  function integerAt(offset: number): number {
    if (pcm.bitDepth === 16) return view.getInt16(offset, true);
    return (view.getInt16(offset + 1, true) << 8) | view.getUint8(offset);
  }

  return Array.from({ length: pcm.channelCount }, (_, channel) => {
    const values = new Float32Array(frameCountOf(pcm));
    for (let frame = 0; frame < values.length; frame++) {
      values[frame] = integerAt(frame * frameBytes + channel * valueBytes) / fullScale;
    }
    return values;
  });
}
