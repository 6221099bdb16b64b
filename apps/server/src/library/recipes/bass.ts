import { settle, wobble } from '../signal/curves.ts';
import { damp, lowPass, saturate } from '../signal/effects.ts';
import { museScoreNote } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { analogue, unison } from '../synths/analogue.ts';
import { fm } from '../synths/fm.ts';
import { recipesOf } from './recipe.ts';

export const BASS = recipesOf('bass', {
  '808 Bass': {
    source: analogue(36, { layers: [['sine']], cutoffHz: 2000, punchSemitones: 19 }),
    effects: [damp(5, 0.3), saturate(3)],
  },
  'Dirty 808': {
    source: analogue(36, {
      layers: [['sine'], ['sine', 12, 0.5]],
      cutoffHz: 2000,
      punchSemitones: 24,
    }),
    effects: [damp(3, 0.1), saturate(16), lowPass(3500)],
  },
  'Short 808': {
    source: analogue(36, { layers: [['sine']], cutoffHz: 2000, punchSemitones: 26 }),
    effects: [damp(0.6, 0.12), saturate(5)],
  },
  'Sub Bass': {
    source: analogue(36, {
      layers: [['sine'], ['sine', 12, 0.35], ['saw', 0, 0.5]],
      cutoffHz: 600,
    }),
    effects: [saturate(1.5)],
    loops: true,
  },
  'Reese Bass': {
    source: analogue(36, { layers: unison('saw', 3, 24), cutoffHz: 1100 }),
    cents: 5,
    effects: [saturate(2)],
    loops: true,
  },
  'Acid Bass': {
    source: analogue(36, { layers: [['saw']], cutoffHz: settle(3200, 320, 0.7), q: 9 }),
    effects: [damp(1.6, 0.2), saturate(3)],
  },
  'Square Bass': { source: analogue(36, { layers: [['square']], cutoffHz: 5000 }), loops: true },
  'Pluck Bass': {
    source: analogue(36, {
      layers: [['saw'], ['square', 12, 0.6]],
      cutoffHz: settle(4000, 260, 0.25),
      q: 1.5,
    }),
    effects: [damp(0.7, 0.06), saturate(1.5)],
  },
  'Wobble Bass': {
    source: analogue(36, {
      layers: [['square'], ['saw', 12, 0.7]],
      cutoffHz: wobble(520, 24, 4),
      q: 4,
    }),
    effects: [saturate(3)],
    loops: true,
  },
  'Deep House Bass': {
    source: fm(36, { ratio: 2, depth: settle(4, 0.9, 0.7) }),
    effects: [damp(1.8, 0.1)],
  },
  'Donk Bass': {
    source: fm(36, { ratio: 3, depth: settle(7, 0.3, 0.35) }),
    effects: [damp(0.6, 0.05)],
  },
  'Organ Bass': {
    source: analogue(48, {
      layers: [['sine'], ['sine', 19, 0.6], ['sine', 12, 0.25]],
      cutoffHz: 3000,
    }),
    effects: [damp(1, 0.08), saturate(1.2)],
  },
  'Growl Bass': {
    source: fm(36, { ratio: 1, depth: wobble(6, 10, 2) }),
    effects: [saturate(4)],
    loops: true,
  },
  'Jungle Bass': { source: sonicPi('bass_dnb_f', 29) },
  'Hard Bass': { source: sonicPi('bass_hard_c', 36), cents: 14 },
  'Thick Bass': { source: sonicPi('bass_thick_c', 36), cents: 4 },
  'Trance Bass': { source: sonicPi('bass_trance_c', 36), cents: 7 },
  'Talking Bass': { source: sonicPi('bass_voxy_hit_c', 36), cents: -4 },
  'Woody Bass': { source: sonicPi('bass_woodsy_c', 36), cents: 4 },
  'Upright Bass': { source: museScoreNote('Acoustic Bass', 36), effects: [saturate(1.5)] },
  'Finger Bass': { source: museScoreNote('Fingered Bass', 36), effects: [saturate(1.5)] },
  'Picked Bass': { source: museScoreNote('Picked Bass', 36), effects: [saturate(1.5)] },
  'Fretless Bass': { source: museScoreNote('Fretless Bass', 36) },
  'Slap Bass': { source: museScoreNote('Slap Bass', 36) },
  'Funk Bass': { source: museScoreNote('Pop Bass', 36), cents: 4 },
  'Disco Bass': { source: museScoreNote('Synth Bass 1', 36) },
  'Rubber Bass': { source: museScoreNote('Synth Bass 2', 36) },
});
