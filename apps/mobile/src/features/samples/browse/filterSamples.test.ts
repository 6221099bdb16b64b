import { expect, test } from 'vitest';

import { samples as italian } from '../../../i18n/it/samples.ts';
import { filterSamples, type SampleFilter } from './filterSamples.ts';

const SAMPLES = [
  { name: 'Dusty Kick', category: 'kicks' },
  { name: 'Dusty Snare', category: 'snares' },
  { name: 'Caffè più forte (100%)', category: 'vocals' },
] as const;

function found(filter: SampleFilter) {
  return filterSamples(SAMPLES, filter, (category) => italian.shelves[category]).map(
    ({ name }) => name,
  );
}

test('a search ignores case and accents', () => {
  expect(found({ search: 'CAFFE piú' })).toEqual(['Caffè più forte (100%)']);
});

test('a search takes its words in any order, with stray spaces', () => {
  expect(found({ search: ' kick   dus ' })).toEqual(['Dusty Kick']);
});

test('a search takes punctuation as it is typed', () => {
  expect(found({ search: '(100%' })).toEqual(['Caffè più forte (100%)']);
});

test('a search finds a sound by its category, in the language of the reader', () => {
  expect(found({ search: 'rullante' })).toEqual(['Dusty Snare']);
});

test('a category narrows a search', () => {
  expect(found({ search: 'dusty', category: 'kicks' })).toEqual(['Dusty Kick']);
});
