import { SAMPLE_RATE, type Signal } from '../signal/signal.ts';

const KERNEL_LOBES = 16;
const POINTS_PER_LOBE = 4096;

/** One half of a sinc under a Blackman window. */
const KERNEL = Float32Array.from({ length: KERNEL_LOBES * POINTS_PER_LOBE + 1 }, (_, point) => {
  const angle = (Math.PI * point) / POINTS_PER_LOBE;
  const sinc = point === 0 ? 1 : Math.sin(angle) / angle;
  const windowAngle = angle / KERNEL_LOBES;
  return sinc * (0.42 + 0.5 * Math.cos(windowAngle) + 0.08 * Math.cos(2 * windowAngle));
});

/** Brings audio from its own rate to the library's, keeping its treble and adding no aliases. */
export function resample(audio: Float32Array, sampleRate: number): Signal {
  if (sampleRate === SAMPLE_RATE) return audio;

  const step = sampleRate / SAMPLE_RATE;
  const bandwidth = Math.min(1, 1 / step);
  const reach = KERNEL_LOBES / bandwidth;

  return new Float32Array(Math.floor(audio.length / step)).map((_, frame) => {
    const centre = frame * step;
    const first = Math.max(0, Math.ceil(centre - reach));
    const last = Math.min(audio.length - 1, Math.floor(centre + reach));

    let sum = 0;
    for (let index = first; index <= last; index++) {
      const point = Math.floor(Math.abs(index - centre) * bandwidth * POINTS_PER_LOBE);
      sum += (audio[index] ?? 0) * (KERNEL[point] ?? 0);
    }
    return sum * bandwidth;
  });
}
