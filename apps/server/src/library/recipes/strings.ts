import { damp, lowPass } from '../signal/effects.ts';
import { museScoreNote } from '../sources/museScore.ts';
import { recipesOf } from './recipe.ts';

export const GUITARS = recipesOf('guitar', {
  'Nylon Guitar': { source: museScoreNote('Nylon String Guitar', 60) },
  'Steel Guitar': { source: museScoreNote('Steel String Guitar', 55) },
  'Jazz Guitar': { source: museScoreNote('Jazz Guitar', 55) },
  'Clean Guitar': { source: museScoreNote('Clean Guitar', 60) },
  'Muted Guitar': { source: museScoreNote('Palm Muted Guitar', 48) },
  'Funk Guitar': { source: museScoreNote('Funk Guitar', 60), effects: [damp(0.6, 0.08)] },
  'Overdrive Guitar': {
    source: museScoreNote('Overdrive Guitar', 55),
    effects: [lowPass(2600)],
    loops: true,
  },
  'Distortion Guitar': { source: museScoreNote('Distortion Guitar', 48), loops: true },
  Ukulele: { source: museScoreNote('Ukulele', 67) },
  Banjo: { source: museScoreNote('Banjo', 60) },
  Mandolin: { source: museScoreNote('Mandolin', 67) },
  Sitar: { source: museScoreNote('Sitar', 60) },
});

export const STRINGS = recipesOf('strings', {
  'String Section': { source: museScoreNote('Strings Fast', 60), loops: true },
  'Tremolo Strings': { source: museScoreNote('Violins Tremolo', 72), cents: -5, loops: true },
  'Low Strings': { source: museScoreNote('Basses Fast', 36), loops: true },
  Pizzicato: { source: museScoreNote('Strings Pizzicato', 60), cents: -5 },
  Violin: { source: museScoreNote('Violin', 72), cents: -3, loops: true },
  Cello: { source: museScoreNote('Cello', 48), cents: 9, loops: true },
  Harp: { source: museScoreNote('Harp', 60) },
  Koto: { source: museScoreNote('Koto', 60), cents: 3 },
});
