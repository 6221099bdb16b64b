import { expect, test } from 'vitest';

import { en } from './en.ts';
import { it as italian } from './it.ts';

/** The same tree, with each text replaced by the names of the values that it shows. */
function placeholdersOf(texts: object | string): unknown {
  if (typeof texts === 'string') return new Set(texts.match(/(?<={{)\w+/g));

  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, placeholdersOf(value)]),
  );
}

test('every Italian text shows the same values as its English one', () => {
  expect(placeholdersOf(italian)).toEqual(placeholdersOf(en));
});
