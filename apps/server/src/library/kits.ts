import type { Kit, KitSampler } from '@stepjam/core/api/library';
import type { SamplerFields } from '@stepjam/core/song';

import { soundId } from './recipes/recipe.ts';

type Settings = Partial<Omit<SamplerFields, 'sampleId'>>;

const HAT_CHOKE_GROUP = 1;

function drum(name: string, volume: number, settings: Settings = {}): KitSampler {
  return { kind: 'drum', sampleId: soundId(name), volume, ...settings };
}

function hat(name: string, volume: number): KitSampler {
  return drum(name, volume, { chokeGroup: HAT_CHOKE_GROUP, pan: 0.15 });
}

function bass(name: string, volume: number, settings: Settings = {}): KitSampler {
  return { kind: 'instrument', sampleId: soundId(name), volume, mono: true, ...settings };
}

/** Its volume leaves room for three or four notes at once. */
function chords(name: string, volume: number, settings: Settings): KitSampler {
  return { kind: 'instrument', sampleId: soundId(name), volume, ...settings };
}

export const KITS: Kit[] = [
  {
    id: 'house',
    name: 'House',
    samplers: [
      drum('House Kick', 0.8),
      drum('909 Clap', 0.8, { reverbSend: 0.15 }),
      hat('909 Closed Hat', 0.7),
      hat('909 Open Hat', 0.6),
      drum('Shaker', 0.45, { pan: -0.25 }),
      bass('Deep House Bass', 0.7),
      chords('House Piano', 0.5, { release: 150, reverbSend: 0.2 }),
    ],
  },
  {
    id: 'techno',
    name: 'Techno',
    samplers: [
      drum('Techno Kick', 0.8),
      drum('909 Snare', 0.7, { reverbSend: 0.15 }),
      hat('Minimal Hat', 0.65),
      hat('909 Open Hat', 0.6),
      drum('909 Rim', 0.6, { pan: -0.25, delaySend: 0.2 }),
      bass('Acid Bass', 0.55, { glide: 60 }),
      chords('Dub Stab', 0.5, { release: 200, delaySend: 0.35, reverbSend: 0.25 }),
    ],
  },
  {
    id: 'trap',
    name: 'Trap',
    samplers: [
      drum('Trap Kick', 0.8),
      drum('Trap Snare', 0.75),
      hat('808 Closed Hat', 0.75),
      hat('808 Open Hat', 0.55),
      drum('808 Clap', 0.7, { reverbSend: 0.1 }),
      bass('808 Bass', 0.8, { glide: 90, release: 200 }),
      chords('Trap Bell', 0.45, { release: 600, delaySend: 0.15, reverbSend: 0.3 }),
    ],
  },
  {
    id: 'boom-bap',
    name: 'Boom Bap',
    samplers: [
      drum('Dusty Kick', 0.8),
      drum('Dusty Snare', 0.85, { reverbSend: 0.08 }),
      hat('Dusty Hat', 0.65),
      hat('Open Hat', 0.5),
      drum('Tambourine', 0.4, { pan: -0.25 }),
      bass('Upright Bass', 0.7, { release: 90 }),
      chords('Tine Piano', 0.5, { release: 250, reverbSend: 0.15 }),
    ],
  },
  {
    id: 'rock',
    name: 'Rock',
    samplers: [
      drum('Rock Kick', 0.8),
      drum('Rock Snare', 0.9, { reverbSend: 0.15 }),
      hat('Closed Hat', 0.7),
      hat('Open Hat', 0.6),
      drum('Low Tom', 0.7, { pan: -0.2, reverbSend: 0.15 }),
      drum('Crash', 0.7, { pan: -0.3 }),
      bass('Picked Bass', 0.55),
      chords('Distortion Guitar', 0.45, { release: 80, reverbSend: 0.1 }),
    ],
  },
  {
    id: 'pop',
    name: 'Pop',
    samplers: [
      drum('Pop Kick', 0.8),
      drum('Tight Snare', 0.8, { reverbSend: 0.15 }),
      hat('Studio Closed Hat', 0.65),
      hat('Studio Open Hat', 0.55),
      drum('Finger Snap', 0.7, { pan: -0.2, reverbSend: 0.25 }),
      bass('Finger Bass', 0.65),
      chords('Grand Piano', 0.6, { release: 300, reverbSend: 0.2 }),
    ],
  },
];
