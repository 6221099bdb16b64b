import { BASS } from './bass.ts';
import { CYMBALS, HATS } from './cymbals.ts';
import { EFFECTS } from './effects.ts';
import { KEYS, MALLETS } from './keys.ts';
import { KICKS } from './kicks.ts';
import { PERCUSSION, TOMS } from './percussion.ts';
import type { Recipe } from './recipe.ts';
import { CLAPS, SNARES } from './snares.ts';
import { GUITARS, STRINGS } from './strings.ts';
import { LEADS, PADS } from './synths.ts';
import { VOCALS, WINDS } from './winds.ts';

const DRUMS = [KICKS, SNARES, CLAPS, HATS, CYMBALS, TOMS, PERCUSSION];
const INSTRUMENTS = [BASS, KEYS, GUITARS, MALLETS, STRINGS, WINDS, LEADS, PADS, VOCALS];

export const ALL_RECIPES: readonly Recipe[] = [...DRUMS, ...INSTRUMENTS, EFFECTS].flat();
