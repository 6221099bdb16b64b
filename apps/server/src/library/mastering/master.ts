import type { SampleCategory } from '@stepjam/core/api/samples';

import type { Effect } from '../signal/effects.ts';
import { filter } from '../signal/filter.ts';
import { MAX_SECONDS, type Signal } from '../signal/signal.ts';
import type { Recording } from '../sources/source.ts';
import { centre, trimEnd, trimStart } from './edges.ts';
import { level } from './level.ts';
import { makeLoop } from './loop.ts';
import { resample } from './resample.ts';
import { toMono } from './toMono.ts';

const RUMBLE_HZ = 15;

export interface Treatment {
  category: SampleCategory;
  /** Retunes the recording: a few cents to bring it to pitch, or hundreds to change its size. */
  cents?: number;
  /** Applied in order, with time counted from the sound's onset. */
  effects?: Effect[];
  /** Cuts a sound that would ring on for longer than a beat needs. */
  seconds?: number;
  /** Gives the sound a loop, so that a long note holds. */
  loops?: boolean;
}

/** Turns a raw recording into a sound that is in tune, on the beat, free of clicks and levelled. */
export function master(recording: Recording, treatment: Treatment): Signal {
  const { category, cents = 0, effects = [], seconds = MAX_SECONDS, loops = false } = treatment;

  const tuned = resample(toMono(recording.channels), recording.sampleRate * 2 ** (cents / 1200));
  const coloured = effects.reduce((signal, effect) => effect(signal), trimStart(tuned));
  const cleaned = trimStart(filter(coloured, 'high', RUMBLE_HZ));
  const ended = loops ? makeLoop(cleaned) : centre(trimEnd(cleaned, seconds));

  return level(ended, category);
}
