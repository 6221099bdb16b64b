import { crush, damp, gate, highPass, lowPass, room, saturate } from '../signal/effects.ts';
import { museScoreHit } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { clap, snare } from '../synths/drums.ts';
import { recipesOf } from './recipe.ts';

export const SNARES = recipesOf('snares', {
  '808 Snare': {
    source: snare({
      shell: { hz: 180, seconds: 0.2 },
      wires: { hz: [2000, 9000], seconds: 0.2, gain: 0.6 },
    }),
  },
  '909 Snare': {
    source: snare({
      shell: { hz: 195, seconds: 0.14 },
      wires: { hz: [600, 8000], seconds: 0.36, gain: 1.5 },
    }),
  },
  'Trap Snare': {
    source: snare({
      shell: { hz: 330, seconds: 0.09 },
      wires: { hz: [2600, 12_000], seconds: 0.26, gain: 2.4 },
    }),
  },
  'Dubstep Snare': { source: sonicPi('sn_dub') },
  'Fat Snare': { source: sonicPi('sn_dolf') },
  'Break Snare': { source: sonicPi('sn_generic') },
  'Club Snare': { source: sonicPi('sn_zome') },
  'Live Snare': { source: sonicPi('drum_snare_hard') },
  'Electro Snare': { source: sonicPi('elec_snare') },
  'Chip Snare': { source: sonicPi('elec_hi_snare') },
  'Lo-Fi Snare': { source: sonicPi('elec_lo_snare') },
  'Zap Snare': { source: sonicPi('elec_mid_snare') },
  'Tight Snare': {
    source: museScoreHit('Standard 1', 40),
    effects: [damp(0.2, 0.03), saturate(2)],
  },
  'Piccolo Snare': { source: museScoreHit('Standard 2', 38) },
  'Dusty Snare': {
    source: museScoreHit('Standard 3', 40),
    cents: -200,
    effects: [saturate(5), crush(8, 16_000), lowPass(4200), damp(0.25, 0.09)],
  },
  'Rock Snare': { source: museScoreHit('Power 1', 38) },
  'Arena Snare': { source: museScoreHit('Power', 38) },
  'Gated Snare': {
    source: museScoreHit('Power 2', 40),
    effects: [room(3, 1.2), saturate(3), gate(0.26)],
  },
  'Synthwave Snare': { source: museScoreHit('Electronic', 38) },
  'Brush Snare': { source: museScoreHit('Brush', 39) },
  'Rim Snare': { source: museScoreHit('Marching Snare', 52) },
  'Side Stick': { source: museScoreHit('Standard', 37) },
});

export const CLAPS = recipesOf('claps', {
  '808 Clap': {
    source: clap({ hz: 1000, q: 2.4, hands: 4, spacingSeconds: 0.011, tailSeconds: 0.5 }),
  },
  '909 Clap': {
    source: clap({ hz: 1250, q: 1.3, hands: 4, spacingSeconds: 0.009, tailSeconds: 0.28 }),
  },
  'Trap Clap': {
    source: clap({ hz: 2300, q: 1, hands: 3, spacingSeconds: 0.007, tailSeconds: 0.2 }),
  },
  'Dry Clap': {
    source: clap({ hz: 1400, q: 2.5, hands: 2, spacingSeconds: 0.008, tailSeconds: 0.08 }),
  },
  'Hand Clap': { source: museScoreHit('Standard', 39) },
  'Stadium Clap': { source: museScoreHit('Standard', 39), cents: -200, effects: [room(2.2, 1.2)] },
  'Lo-Fi Clap': {
    source: clap({ hz: 620, q: 2, hands: 3, spacingSeconds: 0.013, tailSeconds: 0.2 }),
    effects: [crush(6, 8000), lowPass(4000)],
  },
  'Finger Snap': { source: sonicPi('perc_snap'), effects: [saturate(2)] },
  'Room Snap': {
    source: sonicPi('perc_snap2'),
    effects: [highPass(500), room(0.7, 0.7), saturate(2)],
  },
});
