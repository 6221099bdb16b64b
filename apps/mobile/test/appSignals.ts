import { createEmitter, type Emitter } from '../src/sync/emitter.ts';
import type { AppSignal } from '../src/sync/ports.ts';

/** Signals that a test sends itself, with `emit`. */
export function createAppSignals(): Emitter<AppSignal> {
  return createEmitter<AppSignal>();
}
