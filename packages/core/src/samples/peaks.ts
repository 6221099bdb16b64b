export const PEAK_COUNT = 96;
export const MAX_PEAK = 100;

/** A sound's outline: the loudest moment of each slice, scaled so that the tallest is MAX_PEAK. */
export function peaksOf(channels: readonly Float32Array[]): number[] {
  const framesPerSlice = (channels[0]?.length ?? 0) / PEAK_COUNT;

  const levels = Array.from({ length: PEAK_COUNT }, (_, slice) => {
    const start = Math.floor(slice * framesPerSlice);
    const end = Math.ceil((slice + 1) * framesPerSlice);
    return Math.max(0, ...channels.map((values) => loudest(values.subarray(start, end))));
  });

  const tallest = Math.max(...levels);
  return tallest === 0 ? levels : levels.map((level) => Math.round((level / tallest) * MAX_PEAK));
}

function loudest(values: Float32Array): number {
  return values.reduce((level, value) => Math.max(level, Math.abs(value)), 0);
}
