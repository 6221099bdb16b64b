import { settle } from '../signal/curves.ts';
import { crush, damp, highPass, lowPass } from '../signal/effects.ts';
import { museScoreHit } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { cymbal } from '../synths/metals.ts';
import { recipesOf } from './recipe.ts';

export const HATS = recipesOf('hats', {
  '808 Closed Hat': { source: cymbal({ seconds: 0.09, hz: 7500 }) },
  '808 Open Hat': { source: cymbal({ seconds: 0.9, hz: 7100 }) },
  '909 Closed Hat': { source: cymbal({ seconds: 0.16, hz: 9500, tuning: 1.47, noiseGain: 0.7 }) },
  '909 Open Hat': {
    source: cymbal({ seconds: 2, hz: 9500, tuning: 1.47, noiseGain: 1.1 }),
    effects: [damp(0.14, 0.17)],
  },
  'Trap Hat': { source: cymbal({ seconds: 0.055, hz: 11_000, tuning: 2.1, noiseGain: 1.2 }) },
  'Closed Hat': { source: sonicPi('drum_cymbal_closed') },
  'Open Hat': { source: sonicPi('drum_cymbal_open') },
  'Studio Closed Hat': { source: museScoreHit('Standard', 42) },
  'Studio Open Hat': { source: museScoreHit('Standard', 46), seconds: 1.5 },
  'Pedal Hat': { source: museScoreHit('Standard', 44) },
  'Dusty Hat': {
    source: sonicPi('hat_zild'),
    effects: [crush(8, 24_000), lowPass(7000), highPass(300)],
  },
  'Thin Hat': { source: sonicPi('hat_bdu') },
  'Crisp Hat': { source: sonicPi('hat_cab') },
  'Loose Hat': { source: sonicPi('hat_cats') },
  'Airy Hat': { source: sonicPi('hat_gnu') },
  'Minimal Hat': { source: sonicPi('hat_hier') },
  'Industrial Hat': { source: sonicPi('hat_metal'), effects: [highPass(300)] },
  'Steam Hat': { source: sonicPi('hat_noiz') },
  'Trance Hat': { source: sonicPi('hat_psych') },
  'Raw Hat': { source: sonicPi('hat_raw') },
  'Glitch Hat': { source: sonicPi('hat_sci') },
  'Snappy Hat': { source: sonicPi('hat_snap') },
  'Half-Open Hat': { source: sonicPi('hat_zan') },
});

export const CYMBALS = recipesOf('cymbals', {
  '808 Cymbal': { source: cymbal({ seconds: 2.8, hz: settle(7000, 3600, 2) }) },
  Crash: { source: museScoreHit('Standard', 49), seconds: 3 },
  'China Cymbal': { source: museScoreHit('Standard', 52), seconds: 3 },
  Splash: { source: sonicPi('drum_splash_hard') },
  Ride: { source: museScoreHit('Standard', 51) },
  'Ride Bell': { source: museScoreHit('Standard', 53), seconds: 3 },
  'Jazz Ride': { source: sonicPi('ride_tri') },
  'Dry Ride': { source: sonicPi('drum_cymbal_soft') },
  'Trash Cymbal': { source: sonicPi('drum_cymbal_hard') },
  'Electro Cymbal': { source: sonicPi('elec_cymbal') },
});
