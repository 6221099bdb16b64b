import { amplify, correlation, dot, mix } from '../signal/signal.ts';

/** Below this, a sum of the two channels sounds hollow. */
const MIN_CORRELATION = 0.3;

/** The sum of two channels or, where they would cancel, the stronger one alone. */
export function toMono(channels: Float32Array[]): Float32Array {
  const [left = new Float32Array(), right] = channels;
  if (!right) return left;

  if (correlation(left, right) >= MIN_CORRELATION) return amplify(mix(left, right), 0.5);
  return dot(left, left) >= dot(right, right) ? left : right;
}
