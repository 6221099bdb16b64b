import type { Timer } from '../../src/audio/live/speaker.ts';

/** Timers that fire only when a test moves time on. */
export function createClock() {
  const timers = new Set<{ task: () => void; dueMs: number }>();
  let nowMs = 0;

  const timer: Timer = (task, delayMs) => {
    const entry = { task, dueMs: nowMs + delayMs };
    timers.add(entry);
    return () => timers.delete(entry);
  };

  function advance(ms: number) {
    nowMs += ms;

    for (const entry of timers) {
      if (entry.dueMs > nowMs) continue;

      timers.delete(entry);
      entry.task();
    }
  }

  return { timer, advance };
}
