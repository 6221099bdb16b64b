import type { Range } from '@stepjam/core/song';

/** The values that a slider can take, in rising order. They lie evenly along its track. */
export type Stops = readonly number[];

export function linearStops({ min, max }: Range, step = 1): Stops {
  const count = Math.round((max - min) / step) + 1;
  return Array.from({ length: count }, (_, index) => tidy(min + index * step));
}

/** Repeats round `mantissas`, from 1 up to 10, in every decade of the range. */
export function logarithmicStops({ min, max }: Range, mantissas: readonly number[]): Stops {
  const decades = Array.from({ length: Math.ceil(Math.log10(max)) }, (_, power) => 10 ** power);
  const values = decades.flatMap((decade) => mantissas.map((mantissa) => mantissa * decade));
  const inside = values.map(Math.round).filter((value) => value > min && value < max);
  return [min, ...new Set(inside), max];
}

export function nearestStopIndex(stops: Stops, value: number): number {
  const distances = stops.map((stop) => Math.abs(stop - value));
  return distances.indexOf(Math.min(...distances));
}

/** Drops the binary noise of a sum such as 0.1 + 0.2. */
function tidy(value: number): number {
  return Number(value.toFixed(6));
}
