/** How a long step is watched and stopped. */
export interface Progress {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}
