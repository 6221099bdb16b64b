const BYTES_PER_MEGABYTE = 1024 * 1024;

export function shownSeconds(durationMs: number): number {
  return upToTenth(durationMs, 1000);
}

export function shownMegabytes(sizeBytes: number): number {
  return upToTenth(sizeBytes, BYTES_PER_MEGABYTE);
}

/** Upwards, so that a click has a length, and a file just past a limit never reads as being on it. */
function upToTenth(amount: number, unit: number): number {
  return Math.ceil((amount * 10) / unit) / 10;
}
