import { damp, saturate } from '../signal/effects.ts';
import { museScoreNote } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { recipesOf } from './recipe.ts';

export const WINDS = recipesOf('winds', {
  'Brass Section': { source: museScoreNote('Brass Section', 60), loops: true },
  Trumpet: { source: museScoreNote('Trumpet', 67), loops: true },
  'Muted Trumpet': { source: museScoreNote('Harmon Mute Trumpet', 72), loops: true },
  Trombone: { source: museScoreNote('Trombone', 48), loops: true },
  'French Horns': { source: museScoreNote('French Horns', 60), loops: true },
  'Alto Sax': { source: museScoreNote('Alto Sax', 60), cents: 3, loops: true },
  'Baritone Sax': { source: museScoreNote('Baritone Sax', 48), loops: true },
  Clarinet: { source: museScoreNote('Clarinet', 60), loops: true },
  Flute: { source: museScoreNote('Flute', 72), cents: -5, loops: true },
  'Pan Flute': { source: museScoreNote('Pan Flute', 72), loops: true },
  Harmonica: { source: museScoreNote('Harmonica', 72), loops: true },
});

export const VOCALS = recipesOf('vocals', {
  'Choir Aah': { source: museScoreNote('Choir Aahs', 60), cents: -3, loops: true },
  'Voice Ooh': { source: museScoreNote('Voice Oohs', 60), loops: true },
  'Synth Voice': { source: museScoreNote('Synth Voice', 72), loops: true },
  'Vocal Chop': { source: museScoreNote('Solo Vox', 72), effects: [damp(0.25, 0.18), saturate(2)] },
  'Ghost Choir': { source: sonicPi('ambi_choir') },
});
