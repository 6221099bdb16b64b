import { type Control, valueAt } from './curves.ts';
import { SAMPLE_RATE, type Signal } from './signal.ts';

type Pass = 'low' | 'band' | 'high';

/** A 12 dB state-variable filter. Unlike a biquad, it stays stable while its cutoff moves. */
export function filter(signal: Signal, pass: Pass, cutoffHz: Control, q = Math.SQRT1_2): Signal {
  const filtered = new Float32Array(signal.length);
  let bandState = 0;
  let lowState = 0;

  for (let frame = 0; frame < signal.length; frame++) {
    const gain = Math.tan((Math.PI * valueAt(cutoffHz, frame / SAMPLE_RATE)) / SAMPLE_RATE);
    const feedback = gain + 1 / q;

    const high = ((signal[frame] ?? 0) - feedback * bandState - lowState) / (1 + gain * feedback);
    const band = gain * high + bandState;
    const low = gain * band + lowState;
    bandState = gain * high + band;
    lowState = gain * band + low;

    if (pass === 'low') filtered[frame] = low;
    else if (pass === 'high') filtered[frame] = high;
    else filtered[frame] = band / q;
  }
  return filtered;
}
