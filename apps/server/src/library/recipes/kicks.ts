import { settle } from '../signal/curves.ts';
import { crush, highPass, lowPass, room, saturate } from '../signal/effects.ts';
import { museScoreHit } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { membrane } from '../synths/drums.ts';
import { recipesOf } from './recipe.ts';

export const KICKS = recipesOf('kicks', {
  '808 Kick': {
    source: membrane({ hz: [130, 49], dropSeconds: 0.09, ringSeconds: 1.1, drive: 2.6 }),
  },
  '909 Kick': {
    source: membrane({
      hz: [320, 52],
      dropSeconds: 0.13,
      holdSeconds: 0.04,
      ringSeconds: 0.36,
      clickGain: 0.5,
      drive: 2,
    }),
  },
  'Trap Kick': {
    source: membrane({
      hz: [480, 62],
      dropSeconds: 0.055,
      holdSeconds: 0.02,
      ringSeconds: 0.17,
      clickGain: 0.8,
      drive: 5,
    }),
  },
  'Gabber Kick': {
    source: membrane({ hz: [700, 55], dropSeconds: 0.2, ringSeconds: 0.5, drive: 40 }),
  },
  'Rumble Kick': {
    source: sonicPi('bd_tek'),
    effects: [room(1.3, 0.5), saturate(3), lowPass(settle(9000, 240, 0.25))],
    seconds: 0.7,
  },
  'House Kick': { source: sonicPi('bd_haus') },
  'Techno Kick': { source: sonicPi('bd_tek') },
  'Punchy Kick': { source: sonicPi('bd_ada') },
  'Boom Kick': { source: sonicPi('bd_boom'), effects: [saturate(4)] },
  'Chip Kick': { source: sonicPi('bd_chip') },
  'Fat Kick': { source: sonicPi('bd_fat'), effects: [saturate(2)] },
  'Deep Kick': { source: sonicPi('bd_gas'), effects: [saturate(4)] },
  'Warehouse Kick': { source: sonicPi('bd_mehackit') },
  'Big Room Kick': { source: sonicPi('bd_sone') },
  'Electro Kick': { source: sonicPi('bd_zome') },
  'Crunch Kick': { source: sonicPi('bd_zum') },
  'Jazz Kick': { source: sonicPi('bd_jazz'), effects: [highPass(50), saturate(2.5)] },
  'Live Kick': { source: sonicPi('drum_bass_hard'), effects: [saturate(1.5)] },
  'Dusty Kick': {
    source: sonicPi('drum_heavy_kick'),
    effects: [saturate(2.5), crush(10, 24_000), lowPass(5000)],
  },
  'Hollow Kick': { source: sonicPi('elec_hollow_kick') },
  'Pop Kick': { source: museScoreHit('Standard 2', 36), effects: [saturate(2)] },
  'Rock Kick': { source: museScoreHit('Power 1', 36), effects: [saturate(2)] },
  'Arena Kick': { source: museScoreHit('Power', 36), effects: [saturate(1.5)] },
  'Metal Kick': { source: museScoreHit('Power 3', 36), effects: [saturate(1.5)] },
  'Synthwave Kick': { source: museScoreHit('Electronic', 36) },
});
