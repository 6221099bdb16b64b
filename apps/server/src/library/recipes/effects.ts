import { decay, sweep, wobble } from '../signal/curves.ts';
import { highPass, lowPass, reverse, room, saturate } from '../signal/effects.ts';
import { museScoreHit } from '../sources/museScore.ts';
import { sonicPi } from '../sources/sonicPi.ts';
import { noiseSweep, toneSweep } from '../synths/sweeps.ts';
import { recipesOf } from './recipe.ts';

export const EFFECTS = recipesOf('effects', {
  'Noise Riser': {
    source: noiseSweep({ seconds: 4, hz: sweep(300, 12_000, 4), gain: sweep(0.4, 1, 4), q: 2 }),
  },
  'Synth Riser': {
    source: toneSweep('saw', {
      seconds: 4,
      hz: wobble(sweep(110, 1760, 4), 0.4, 8),
      gain: sweep(0.15, 1, 4),
    }),
  },
  Downlifter: { source: noiseSweep({ seconds: 3, hz: sweep(9000, 150, 3), gain: decay(6), q: 3 }) },
  'Sub Drop': {
    source: toneSweep('sine', { seconds: 2.5, hz: sweep(170, 30, 2.5), gain: decay(5, 0.5) }),
    effects: [saturate(2.5)],
  },
  Laser: {
    source: toneSweep('square', { seconds: 0.35, hz: sweep(4200, 120, 0.35), gain: decay(0.7) }),
  },
  'Dub Siren': {
    source: toneSweep('square', { seconds: 2, hz: wobble(700, 6, 5), gain: decay(2, 0.8) }),
    effects: [lowPass(3500)],
  },
  'Cinema Boom': {
    source: museScoreHit('Concert Bass Drum', 55),
    effects: [room(3.5, 1), saturate(4)],
  },
  'Reverse Cymbal': { source: museScoreHit('Standard', 49), effects: [reverse(2)] },
  'Reverse Snare': { source: museScoreHit('Power', 38), effects: [room(1.5, 0.8), reverse(0.5)] },
  'Orchestra Hit': { source: museScoreHit('Orchestra Hit', 60), effects: [highPass(60)] },
  'Baby Scratch': { source: museScoreHit('Standard', 29), effects: [highPass(150)] },
  'Wind Chimes': { source: museScoreHit('Standard', 84) },
  Applause: { source: museScoreHit('Applause', 60) },
  Waves: { source: museScoreHit('Sea Shore', 60) },
  Zap: { source: museScoreHit('Standard', 27) },
  'Vinyl Scratch': { source: sonicPi('vinyl_scratch'), effects: [highPass(100)] },
  'Vinyl Backspin': { source: sonicPi('vinyl_backspin') },
  'Vinyl Rewind': { source: sonicPi('vinyl_rewind') },
  'Vinyl Crackle': { source: sonicPi('vinyl_hiss'), effects: [highPass(200)], loops: true },
  'Snare Roll': { source: sonicPi('drum_roll'), loops: true },
  'Bass Drop': { source: sonicPi('bass_drop_c') },
  'Dark Whoosh': { source: sonicPi('ambi_dark_woosh') },
  Swoosh: { source: sonicPi('perc_swash') },
  'Lunar Landing': { source: sonicPi('ambi_lunar_land') },
  'Haunted Hum': { source: sonicPi('ambi_haunted_hum') },
  Steam: { source: sonicPi('ambi_sauna') },
  'Ambient Chord': { source: sonicPi('tbd_pad_2') },
  'Techno Chord': { source: sonicPi('tbd_highkey_c4') },
  'Guitar Slide': { source: sonicPi('guit_e_slide') },
  'Heavy Impact': { source: sonicPi('perc_impact1') },
  'Metal Impact': { source: sonicPi('perc_impact2') },
  'Cash Register': { source: sonicPi('perc_till') },
  'Boxing Bell': { source: sonicPi('perc_bell2') },
  Crow: { source: sonicPi('misc_crow') },
  Robot: { source: sonicPi('mehackit_robot3') },
  Servo: { source: sonicPi('glitch_robot1') },
  'Arcade Blip': { source: sonicPi('elec_blip') },
  'Sonar Ping': { source: sonicPi('elec_ping'), effects: [room(2, 0.6)] },
  'Digital Chime': { source: sonicPi('elec_chime') },
});
