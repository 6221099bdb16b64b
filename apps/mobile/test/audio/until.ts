import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for as long as the test may run. Jest and Vitest have no such function in common. */
export async function until(isReady: () => unknown) {
  while (!isReady()) await sleep(1);
}
