import type { AudioFocus } from '@stepjam/mobile/src/audio/ports.ts';

/** A browser's tabs share the speaker. */
export const audioFocus: AudioFocus = {
  acquire: () => Promise.resolve(),
  release: () => Promise.resolve(),
  onLost: () => () => undefined,
};
