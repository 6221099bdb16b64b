import { expect, it } from 'vitest';

import { byline } from './wording.ts';

it('counts the makers that are too many to name', () => {
  expect(byline([...'ABCDEFGHIJ'], 'it')).toBe('Di A, B, C, D, E, F, G e altri 3');
});

it('names the app when no maker has chosen a name', () => {
  expect(byline([], 'en')).toBe('Made with Stepjam');
});
