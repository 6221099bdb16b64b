import { filesToEvict, MAX_CACHED_BYTES } from './eviction.ts';

function halfTheCache(lastModified: number) {
  return { size: MAX_CACHED_BYTES / 2, lastModified };
}

test('a cache that is just full keeps everything', () => {
  expect(filesToEvict([1, 2].map(halfTheCache))).toEqual([]);
});

test('an overfull cache loses its oldest files', () => {
  expect(filesToEvict([3, 1, 4, 2].map(halfTheCache))).toEqual([2, 1].map(halfTheCache));
});
