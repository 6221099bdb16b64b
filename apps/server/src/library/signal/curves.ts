/** A value that moves over the length of a sound: a pitch, a cutoff or a level. */
export type Curve = (seconds: number) => number;

/** A setting that either stays put or moves. */
export type Control = number | Curve;

const SIXTY_DECIBELS = Math.log(1000);

export function valueAt(control: Control, seconds: number): number {
  return typeof control === 'number' ? control : control(seconds);
}

/** Stays at 1 for `holdSeconds`, then falls by 60 dB in `decaySeconds`. */
export function decay(decaySeconds: number, holdSeconds = 0): Curve {
  return (seconds) =>
    Math.exp((-SIXTY_DECIBELS * Math.max(0, seconds - holdSeconds)) / decaySeconds);
}

/** Leaves `from` quickly and settles on `to`, as the pitch of a struck drum does. */
export function settle(from: number, to: number, settleSeconds: number): Curve {
  const remaining = decay(settleSeconds);
  return (seconds) => to + (from - to) * remaining(seconds);
}

/** Covers equal ratios in equal times, which the ear hears as a steady rise or fall. */
export function sweep(from: number, to: number, sweepSeconds: number): Curve {
  return (seconds) => from * (to / from) ** Math.min(1, seconds / sweepSeconds);
}

/** Swings a frequency above and below its course. */
export function wobble(centre: Control, semitones: number, rateHz: number): Curve {
  return (seconds) =>
    valueAt(centre, seconds) * 2 ** ((semitones * Math.sin(2 * Math.PI * rateHz * seconds)) / 12);
}
