import { expect, test } from 'vitest';

import { fileNameOf } from './fileName.ts';

test.each([
  ['Città 100% #2', 'Città 100% #2.ogg'],
  ['Drum/Bass: "live" [v2]?', 'Drum Bass live v2.ogg'],
  ['../up', 'up.ogg'],
  ['???', 'Stepjam.ogg'],
])('the song %s is shared as %s', (title, name) => {
  expect(fileNameOf(title)).toBe(name);
});
