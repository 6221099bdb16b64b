import { setTimeout as sleep } from 'node:timers/promises';

export const PATIENCE_MS = 60_000;
const POLL_EVERY_MS = 100;

/** Tries a check until it passes, for what Detox's own `waitFor` cannot see. */
export async function eventually(check: () => unknown, timeoutMs = PATIENCE_MS) {
  const deadline = Date.now() + timeoutMs;

  for (;;) {
    try {
      await check();
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(POLL_EVERY_MS);
    }
  }
}
