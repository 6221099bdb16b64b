import { type Control, valueAt } from './curves.ts';
import { generate, SAMPLE_RATE, type Signal } from './signal.ts';

/** A saw whose jump is rounded over one frame each side (PolyBLEP), which keeps aliasing low. */
function saw(phase: number, step: number): number {
  const ramp = 2 * phase - 1;
  if (phase < step) return ramp + (1 - phase / step) ** 2;
  if (phase > 1 - step) return ramp - (1 - (1 - phase) / step) ** 2;
  return ramp;
}

const WAVES = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  triangle: (phase) => 1 - 4 * Math.abs(((phase + 0.25) % 1) - 0.5),
  saw,
  square: (phase, step) => saw(phase, step) - saw((phase + 0.5) % 1, step),
  pulse: (phase, step) => saw(phase, step) - saw((phase + 0.2) % 1, step),
} satisfies Record<string, (phase: number, step: number) => number>;

export type Wave = keyof typeof WAVES;

export function oscillator(wave: Wave, hz: Control, seconds: number, startPhase = 0): Signal {
  const shape = WAVES[wave];
  let phase = startPhase;

  return generate(seconds, (time) => {
    const step = valueAt(hz, time) / SAMPLE_RATE;
    const value = shape(phase, step);
    phase += step;
    phase -= Math.floor(phase);
    return value;
  });
}

/** White noise from a fixed seed (Park and Miller), so that every server builds the same audio. */
export function noise(seconds: number, seed = 20_250): Signal {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  return generate(seconds, () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  });
}

export function pitchToHz(pitch: number): number {
  return 440 * 2 ** ((pitch - 69) / 12);
}
