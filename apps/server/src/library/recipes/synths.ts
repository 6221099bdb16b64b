import { settle, wobble } from '../signal/curves.ts';
import { crush, damp, room, saturate } from '../signal/effects.ts';
import { museScoreNote } from '../sources/museScore.ts';
import { analogue, unison } from '../synths/analogue.ts';
import { fm } from '../synths/fm.ts';
import { recipesOf } from './recipe.ts';

export const LEADS = recipesOf('leads', {
  Supersaw: {
    source: analogue(60, { layers: unison('saw', 7, 26), cutoffHz: 14_000 }),
    loops: true,
  },
  'Saw Lead': { source: analogue(72, { layers: [['saw']], cutoffHz: 6000, q: 2 }), loops: true },
  'Square Lead': {
    source: analogue(60, { layers: [['square']], cutoffHz: 6000, vibratoSemitones: 0.08 }),
    loops: true,
  },
  'Chip Lead': {
    source: analogue(72, { layers: [['pulse']], cutoffHz: 18_000 }),
    effects: [damp(1.2, 0.1), crush(5, 48_000)],
  },
  'Whistle Lead': {
    source: analogue(84, {
      layers: [['triangle'], ['saw', 0, 0.15]],
      cutoffHz: 7000,
      vibratoSemitones: 0.2,
    }),
    loops: true,
  },
  'Acid Lead': {
    source: analogue(48, { layers: [['square']], cutoffHz: settle(5000, 500, 0.8), q: 10 }),
    effects: [saturate(4), damp(1, 0.2)],
  },
  Hoover: {
    source: analogue(48, {
      layers: [...unison('pulse', 5, 40), ['saw', 12]],
      cutoffHz: 9000,
      punchSemitones: -7,
    }),
    effects: [saturate(2)],
    loops: true,
  },
  'Trance Pluck': {
    source: analogue(60, { layers: unison('saw', 5, 16), cutoffHz: settle(14_000, 500, 0.45) }),
    effects: [damp(1), room(1.6, 0.4)],
  },
  'Tropical Pluck': {
    source: fm(72, { ratio: 2, depth: settle(2.4, 0.3, 0.25) }),
    effects: [damp(0.6)],
  },
  'Glass Pluck': {
    source: fm(72, { ratio: 7, depth: settle(1.6, 0.1, 0.8) }),
    effects: [damp(1.4)],
  },
  'Metal Lead': { source: fm(60, { ratio: 3, depth: settle(5, 1.8, 0.8) }), loops: true },
  'Synth Brass': { source: museScoreNote('Synth Brass 1', 60), loops: true },
  'Breathy Lead': { source: museScoreNote('Chiffer Lead', 72), loops: true },
  'Calliope Lead': { source: museScoreNote('Calliope Lead', 72), cents: -7, loops: true },
});

export const PADS = recipesOf('pads', {
  'Warm Pad': {
    source: analogue(60, { layers: unison('saw', 5, 11), cutoffHz: settle(350, 1100, 0.9) }),
    loops: true,
  },
  'Dark Pad': {
    source: analogue(48, {
      layers: unison('square', 5, 12),
      cutoffHz: settle(150, 600, 0.9),
      q: 2,
    }),
    loops: true,
  },
  'Shimmer Pad': {
    source: analogue(60, {
      layers: [
        ...unison('triangle', 3, 7),
        ['sine', 12.03, 0.6],
        ['sine', 23.96, 0.5],
        ['triangle', 36.04, 0.35],
        ['sine', 48, 0.15],
      ],
      cutoffHz: settle(500, 12_000, 2),
    }),
    loops: true,
  },
  'Pulsing Pad': {
    source: analogue(60, { layers: unison('saw', 5, 14), cutoffHz: wobble(1100, 20, 4), q: 3 }),
    cents: -9,
    loops: true,
  },
  'String Machine': { source: museScoreNote('Synth Strings 1', 60), loops: true },
  'Bell Pad': { source: museScoreNote('Fantasia', 60), loops: true },
  'Space Pad': { source: museScoreNote('Space Voice', 60), loops: true },
  'Glass Pad': { source: museScoreNote('Bowed Glass', 60), loops: true },
  'Metal Pad': { source: museScoreNote('Metal Pad', 60), loops: true },
  'Halo Pad': { source: museScoreNote('Halo Pad', 60), loops: true },
  'Sweep Pad': { source: museScoreNote('Sweep Pad', 60), loops: true },
  'Dream Pad': { source: museScoreNote('Atmosphere', 60), loops: true },
  'Cinema Pad': { source: museScoreNote('Orchestral Pad', 48), loops: true },
});
