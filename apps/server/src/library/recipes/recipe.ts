import { createHash } from 'node:crypto';

import type { SampleCategory } from '@stepjam/core/api/samples';

import type { Treatment } from '../mastering/master.ts';
import type { Source } from '../sources/source.ts';

export const LIBRARY_FOLDER = 'builtin';

export interface Recipe extends Treatment {
  /** Songs know a sound by an id made from this. A new name makes a new sound beside the old. */
  name: string;
  source: Source;
}

/** The recipes of one category, by name. */
export function recipesOf(
  category: SampleCategory,
  recipes: Record<string, Omit<Recipe, 'name' | 'category'>>,
): Recipe[] {
  return Object.entries(recipes).map(([name, recipe]) => ({ name, category, ...recipe }));
}

/** The same on every server: a hash of the name, in the shape of a version 8 UUID. */
export function soundId(name: string): string {
  const hash = createHash('sha256').update(name).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export function soundPath(name: string): string {
  return `${LIBRARY_FOLDER}/${name.toLowerCase().replaceAll(' ', '-')}.wav`;
}
