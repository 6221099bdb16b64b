import { highPass, saturate } from '../signal/effects.ts';
import { museScoreHit } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { membrane, struck } from '../synths/drums.ts';
import { cowbell } from '../synths/metals.ts';
import { recipesOf } from './recipe.ts';

export const TOMS = recipesOf('toms', {
  '808 Tom': {
    source: membrane({ hz: [165, 125], dropSeconds: 0.3, ringSeconds: 0.5, drive: 1.3 }),
  },
  'Disco Tom': {
    source: membrane({ hz: [620, 150], dropSeconds: 1.1, ringSeconds: 0.7, drive: 1.2 }),
  },
  'High Tom': { source: sonicPi('drum_tom_hi_hard') },
  'Mid Tom': { source: museScoreHit('Standard', 50) },
  'Low Tom': { source: sonicPi('drum_tom_lo_hard') },
  'Floor Tom': { source: museScoreHit('Standard', 41) },
  'Synthwave Tom': { source: museScoreHit('Electronic', 47) },
  'Fuzz Tom': { source: sonicPi('elec_fuzz_tom') },
  Taiko: { source: museScoreHit('Taiko Drum', 55) },
});

export const PERCUSSION = recipesOf('percussion', {
  '808 Cowbell': { source: cowbell(0.7) },
  '808 Rim': { source: struck([455, 0.8, 0.04], [1667, 1, 0.03]), effects: [saturate(3)] },
  '909 Rim': {
    source: struck([220, 1, 0.09], [500, 0.9, 0.06], [1000, 0.7, 0.04]),
    effects: [saturate(4), highPass(250)],
  },
  '808 Conga': {
    source: membrane({ hz: [370, 310], dropSeconds: 0.06, ringSeconds: 0.28, drive: 0.6 }),
  },
  Shaker: { source: museScoreHit('Standard', 82), effects: [highPass(600)], seconds: 0.12 },
  Cabasa: { source: museScoreHit('Standard', 69) },
  Maracas: { source: museScoreHit('Standard', 70) },
  Tambourine: { source: museScoreHit('Standard', 54) },
  Cowbell: { source: sonicPi('drum_cowbell') },
  'High Bongo': { source: museScoreHit('Standard', 60) },
  'Low Bongo': { source: museScoreHit('Standard', 61) },
  'Conga Slap': { source: museScoreHit('Standard', 62) },
  'High Conga': { source: museScoreHit('Standard', 63) },
  'Low Conga': { source: museScoreHit('Standard', 64) },
  Timbale: { source: museScoreHit('Standard', 65) },
  Agogo: { source: museScoreHit('Standard', 67) },
  'Short Guiro': { source: museScoreHit('Standard', 73) },
  'Long Guiro': { source: museScoreHit('Standard', 74) },
  Clave: { source: museScoreHit('Standard', 75) },
  Woodblock: { source: museScoreHit('Standard', 76) },
  'Temple Block': { source: museScoreHit('Temple Blocks', 60) },
  Cuica: { source: museScoreHit('Standard', 78) },
  'Muted Triangle': { source: museScoreHit('Standard', 80) },
  Triangle: { source: museScoreHit('Standard', 81) },
  'Sleigh Bells': { source: museScoreHit('Standard', 83) },
  Castanets: { source: museScoreHit('Standard', 85) },
  Vibraslap: { source: museScoreHit('Standard', 58) },
  Drumsticks: { source: museScoreHit('Standard', 31) },
  'Samba Whistle': { source: museScoreHit('Standard', 71) },
  'Brush Swirl': { source: museScoreHit('Brush', 40), effects: [highPass(150)] },
  'Techno Blip': { source: sonicPi('tbd_perc_blip') },
  'Metal Tap': { source: sonicPi('tbd_perc_tap_1') },
  'Glass Tap': { source: sonicPi('tbd_perc_tap_2') },
  'Electro Bongo': { source: sonicPi('elec_bong') },
  'Electro Wood': { source: sonicPi('elec_wood') },
  'Bubble Pop': { source: sonicPi('elec_blup') },
  'Glitch Knock': { source: sonicPi('glitch_perc2') },
  'Glitch Clank': { source: sonicPi('glitch_perc4') },
  'Glitch Rattle': { source: sonicPi('glitch_perc3') },
});
