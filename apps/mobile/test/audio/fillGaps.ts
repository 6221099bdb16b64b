// The parts of Web Audio that live playback uses and node-web-audio-api lacks.
import type { AudioBufferSourceNode, AudioContext, AudioParam } from 'node-web-audio-api';

export function fillGaps(context: AudioContext) {
  const createBufferSource = context.createBufferSource.bind(context);
  context.createBufferSource = () => lenient(createBufferSource());
  return context;
}

/** Ignores a second stop and the loss of its buffer, which come only once it has been silenced. */
function lenient(source: AudioBufferSourceNode) {
  const strict: object = Object.getPrototypeOf(source);
  const stop = source.stop.bind(source);

  source.stop = (seconds) => {
    stop(seconds);
    source.stop = () => undefined;
  };

  return Object.defineProperty(source, 'buffer', {
    set: (buffer) => buffer && Reflect.set(strict, 'buffer', buffer, source),
  });
}

/** Its own `cancelAndHoldAtTime` holds the wrong value of a ramp, so this keeps track of them. */
export function mendCancelAndHold(param: AudioParam) {
  let points: { value: number; seconds: number; isRamp: boolean }[] = [];

  for (const method of ['setValueAtTime', 'linearRampToValueAtTime'] as const) {
    const schedule = param[method].bind(param);
    param[method] = (value, seconds) => {
      points.push({ value, seconds, isRamp: method !== 'setValueAtTime' });
      return schedule(value, seconds);
    };
  }

  param.cancelAndHoldAtTime = (seconds) => {
    const to = points.find((point) => point.seconds >= seconds);
    points = points.filter((point) => point.seconds < seconds);
    const from = points.at(-1);

    param.cancelScheduledValues(seconds);
    if (!from || !to?.isRamp) return param;

    const progress = (seconds - from.seconds) / (to.seconds - from.seconds);
    return param.linearRampToValueAtTime(from.value + (to.value - from.value) * progress, seconds);
  };
}
