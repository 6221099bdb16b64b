const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Doubles with each failure. The random part spreads out phones that lost the same server. */
export function backOffMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
