import type { AudioFocus } from '../src/audio/ports.ts';
import { createEmitter } from '../src/sync/emitter.ts';

export interface TestAudioFocus extends AudioFocus {
  isHeld: () => boolean;
  /** As when a call comes in. */
  lose: () => void;
}

export function createAudioFocus(): TestAudioFocus {
  const losses = createEmitter<undefined>();
  let isHeld = false;

  function hold(value: boolean) {
    isHeld = value;
    return Promise.resolve();
  }

  return {
    acquire: () => hold(true),
    release: () => hold(false),
    onLost: losses.subscribe,
    isHeld: () => isHeld,
    lose: () => losses.emit(undefined),
  };
}
