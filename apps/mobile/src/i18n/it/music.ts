import type { music as en } from '../en/music.ts';

export const music: typeof en = {
  letters: { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' },
  modes: {
    ionian: 'Ionico (maggiore)',
    dorian: 'Dorico',
    phrygian: 'Frigio',
    lydian: 'Lidio',
    mixolydian: 'Misolidio',
    aeolian: 'Eolio (minore)',
    locrian: 'Locrio',
  },
  scales: {
    ionian: '{{root}} ionico',
    dorian: '{{root}} dorico',
    phrygian: '{{root}} frigio',
    lydian: '{{root}} lidio',
    mixolydian: '{{root}} misolidio',
    aeolian: '{{root}} eolio',
    locrian: '{{root}} locrio',
  },
  pattern: 'Pattern {{pattern}}',
  measures_one: '{{count}} battuta',
  measures_other: '{{count}} battute',
  steps_one: '{{count}} step',
  steps_other: '{{count}} step',
  kinds: { drum: 'Batteria', instrument: 'Strumento' },
  noSound: 'Senza suono',
};
