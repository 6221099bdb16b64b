import { encodePcm, writeWav } from '@stepjam/core/samples';
import type { BasicSoundBank } from 'spessasynth_core';

import { master } from './mastering/master.ts';
import type { Recipe } from './recipes/recipe.ts';
import { SAMPLE_RATE } from './signal/signal.ts';
import { loadSoundBank } from './sources/museScore.ts';

const FORMAT = { sampleRateHz: SAMPLE_RATE, bitDepth: 16 };

export interface Builder {
  /** The WAV file of a recipe: the same bytes every time. */
  build(recipe: Recipe): Promise<Uint8Array>;
}

/** Costs nothing until it builds its first sound. */
export function createBuilder(): Builder {
  let soundBank: BasicSoundBank | undefined;

  return {
    async build(recipe) {
      soundBank ??= await loadSoundBank();

      const recording = await recipe.source.record(soundBank);
      return writeWav(encodePcm([master(recording, recipe)], FORMAT));
    },
  };
}
