import { describe, expect, it } from 'vitest';

import { ALL_RECIPES } from './allRecipes.ts';
import { soundId, soundPath } from './recipe.ts';

describe('recipes', () => {
  it('gives a name the id that stored songs know it by', () => {
    expect(soundId('House Kick')).toBe('eba9320f-bf0a-8149-825b-00fb8b8f0fc8');
  });

  it('gives every sound a file of its own', () => {
    const paths = new Set(ALL_RECIPES.map(({ name }) => soundPath(name)));

    expect(paths.size).toBe(ALL_RECIPES.length);
  });
});
