import { vi } from 'vitest';

import type { OpenSong, SongState } from '../../src/sync/types.ts';

export function eventually<Value>(check: () => Value | Promise<Value>) {
  return vi.waitFor(check, { timeout: 90_000, interval: 10 });
}

export function until(song: OpenSong, condition: (state: SongState) => boolean) {
  return eventually(() => {
    if (!condition(song.store.getState())) throw new Error(`Never true: ${String(condition)}`);
  });
}
