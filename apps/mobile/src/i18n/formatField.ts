import type { TFunction } from 'i18next';

type Translate = TFunction<['units', 'music']>;
type Format = (value: number, t: Translate) => string;

function decimal(value: number, digits: number, t: Translate): string {
  return String(Number(value.toFixed(digits)))
    .replace('.', t('decimalMark'))
    .replace('-', '−');
}

const whole: Format = (value) => String(Math.round(value));
const percent: Format = (fraction) => `${Math.round(fraction * 100)}%`;
const semitones: Format = (value, t) => (value > 0 ? '+' : '') + decimal(value, 2, t);
const duration: Format = (ms, t) =>
  ms < 1000 ? `${Math.round(ms)} ms` : `${decimal(ms / 1000, 2, t)} s`;
const frequency: Format = (hz, t) =>
  hz < 1000 ? `${Math.round(hz)} Hz` : `${decimal(hz / 1000, 1, t)} kHz`;

const pan: Format = (value, t) => {
  const amount = Math.round(Math.abs(value) * 100);
  if (amount === 0) return t('centre');
  return t(value < 0 ? 'left' : 'right', { amount });
};

const FORMATS = {
  bpm: (bpm) => `${bpm} BPM`,
  swing: (swing) => `${swing}%`,
  masterVolume: percent,
  delaySteps: (count, t) => t('music:steps', { count }),
  delayFeedback: percent,
  reverbSize: percent,
  lengthMeasures: (count, t) => t('music:measures', { count }),

  attack: duration,
  decay: duration,
  sustain: percent,
  release: duration,
  lpCutoff: frequency,
  lpRes: percent,
  hpCutoff: frequency,
  hpRes: percent,

  trimStart: percent,
  trimEnd: percent,
  tune: semitones,
  chokeGroup: (group, t) => (group === 0 ? t('off') : String(group)),
  glide: duration,
  volume: percent,
  pan,
  delaySend: percent,
  reverbSend: percent,

  lengthSteps: (count, t) => t('music:steps', { count }),
  velocity: whole,
  pitchOffset: semitones,
  roll: (hits) => `×${hits}`,
} satisfies Record<string, Format>;

export type NumericField = keyof typeof FORMATS;

export function isNumericField(name: string): name is NumericField {
  return Object.hasOwn(FORMATS, name);
}

/** The value of a song's field with its unit, such as "200 ms" or "1.2 kHz". */
export function formatField(t: Translate, field: NumericField, value: number): string {
  return FORMATS[field](value, t);
}
