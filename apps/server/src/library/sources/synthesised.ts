import { SAMPLE_RATE, type Signal } from '../signal/signal.ts';
import type { Source } from './source.ts';

/** A sound of our own. Nothing is rendered until it is needed. */
export function synthesised(render: () => Signal, pitch: number | null = null): Source {
  return {
    origin: 'stepjam',
    pitch,
    record: () => Promise.resolve({ channels: [render()], sampleRate: SAMPLE_RATE }),
  };
}
