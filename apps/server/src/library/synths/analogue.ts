import { type Control, settle, wobble } from '../signal/curves.ts';
import { filter } from '../signal/filter.ts';
import { oscillator, pitchToHz, type Wave } from '../signal/oscillators.ts';
import { amplify, MAX_SECONDS, mix } from '../signal/signal.ts';
import type { Source } from '../sources/source.ts';
import { synthesised } from '../sources/synthesised.ts';

/** Starts each oscillator elsewhere in its cycle, so that they do not all peak together. */
const PHASE_SPREAD = 0.618;
const VIBRATO_HZ = 5.5;
const PUNCH_SECONDS = 0.08;

type Layer = [wave: Wave, semitones?: number, gain?: number];

/** Copies of a wave, detuned up to `cents` either way. Even gaps between them would throb. */
export function unison(wave: Wave, count: number, cents: number): Layer[] {
  return Array.from({ length: count }, (_, index) => {
    const position = (2 * index) / (count - 1) - 1;
    const detuning = Math.sign(position) * Math.abs(position) ** 1.4;
    return [wave, (detuning * cents) / 100, 1 - Math.abs(position) / 2];
  });
}

interface Patch {
  layers: Layer[];
  cutoffHz: Control;
  q?: number;
  vibratoSemitones?: number;
  /** How far above its pitch the note starts, which gives a bass the knock of a kick. */
  punchSemitones?: number;
}

/** A held note of a subtractive synthesiser: oscillators through a 24 dB low-pass filter. */
export function analogue(pitch: number, patch: Patch): Source {
  const { layers, cutoffHz, q, vibratoSemitones = 0, punchSemitones = 0 } = patch;

  return synthesised(() => {
    const voices = layers.map(([wave, semitones = 0, gain = 1], index) => {
      const startHz = pitchToHz(pitch + semitones + punchSemitones);
      const course = settle(startHz, pitchToHz(pitch + semitones), PUNCH_SECONDS);
      const hz = wobble(course, vibratoSemitones, VIBRATO_HZ);
      return amplify(oscillator(wave, hz, MAX_SECONDS, (index ** 2 * PHASE_SPREAD) % 1), gain);
    });

    return filter(filter(mix(...voices), 'low', cutoffHz), 'low', cutoffHz, q);
  }, pitch);
}
