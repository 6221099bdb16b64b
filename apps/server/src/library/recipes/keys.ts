import { settle } from '../signal/curves.ts';
import { crush, damp, highPass, lowPass, saturate } from '../signal/effects.ts';
import { museScoreNote } from '../sources/museScore.ts';
import { analogue, unison } from '../synths/analogue.ts';
import { fm } from '../synths/fm.ts';
import { recipesOf } from './recipe.ts';

export const KEYS = recipesOf('keys', {
  'Grand Piano': { source: museScoreNote('Grand Piano', 60) },
  'Felt Piano': { source: museScoreNote('Mellow Grand Piano', 60, 45), effects: [lowPass(900)] },
  'House Piano': {
    source: museScoreNote('Bright Grand Piano', 60, 127),
    effects: [highPass(450), saturate(2.5)],
  },
  'Low Piano': { source: museScoreNote('Grand Piano', 43, 115), cents: 6 },
  'Electric Grand': { source: museScoreNote('Electric Grand', 60) },
  'Honky-Tonk Piano': { source: museScoreNote('Honky-Tonk Piano', 67) },
  'Tine Piano': { source: museScoreNote('Tine Electric Piano', 60) },
  'FM Piano': { source: museScoreNote('FM Electric Piano', 60) },
  'Lo-Fi Keys': {
    source: fm(60, { ratio: 1, depth: settle(1.8, 0.5, 2) }),
    effects: [damp(4), crush(8, 8000), lowPass(3000)],
  },
  Clavinet: { source: museScoreNote('Clavinet', 60), cents: -6 },
  Harpsichord: { source: museScoreNote('Harpsichord', 60) },
  Celesta: { source: museScoreNote('Celesta', 72) },
  // This preset sounds an octave below its key.
  'Drawbar Organ': { source: { ...museScoreNote('Drawbar Organ', 72), pitch: 60 }, loops: true },
  'Jazz Organ': { source: museScoreNote('Percussive Organ', 60), loops: true },
  'Rock Organ': { source: museScoreNote('Rock Organ', 60), loops: true },
  'Church Organ': { source: museScoreNote('Church Organ', 60), cents: -7, loops: true },
  Harmonium: { source: museScoreNote('Reed Organ', 60), cents: 5, loops: true },
  Accordion: { source: museScoreNote('Accordion', 60), cents: -7, loops: true },
  'Dub Stab': {
    source: analogue(60, {
      layers: [...unison('saw', 3, 7), ['pulse', 0, 0.5]],
      cutoffHz: settle(4500, 600, 0.35),
      q: 2,
    }),
    effects: [damp(0.6, 0.04)],
  },
  'Poly Synth': {
    source: analogue(60, {
      layers: [...unison('pulse', 3, 8), ['saw', 12, 0.4]],
      cutoffHz: settle(8000, 1800, 1),
    }),
    loops: true,
  },
});

export const MALLETS = recipesOf('mallets', {
  Marimba: { source: museScoreNote('Marimba', 60) },
  Vibraphone: { source: museScoreNote('Vibraphone', 60) },
  Xylophone: { source: museScoreNote('Xylophone', 72) },
  Glockenspiel: { source: museScoreNote('Glockenspiel', 84), cents: -5 },
  Kalimba: { source: museScoreNote('Kalimba', 60), effects: [lowPass(settle(9000, 600, 0.25))] },
  'Music Box': { source: museScoreNote('Music Box', 72), cents: 4 },
  'Steel Drum': { source: museScoreNote('Steel Drums', 60) },
  Dulcimer: { source: museScoreNote('Dulcimer', 60) },
  'Trap Bell': { source: fm(72, { ratio: 3.5, depth: settle(1.8, 0.3, 2.5) }), effects: [damp(3)] },
  'Log Drum': {
    source: fm(48, { ratio: 4, depth: settle(3, 0.1, 0.15) }),
    effects: [damp(0.6), saturate(2)],
  },
});
