import { expect, test } from 'vitest';

import { readTestIds } from './testIds.ts';

const { given, named } = readTestIds();

test('the Detox tests name no test id that the app lacks', () => {
  expect(named).toContain('create-song');
  expect(named.filter((id) => !given.includes(id))).toEqual([]);
});

test('an id that the app puts together counts only with the values that it can take', () => {
  expect(given.filter((id) => id.startsWith('sign-in-by-')).sort()).toEqual([
    'sign-in-by-link',
    'sign-in-by-password',
  ]);
});
