import { expect, test } from 'vitest';

import { MODES } from '../song/index.ts';
import { isInScale, scalePitches } from './scales.ts';

const WHITE_KEYS = [60, 62, 64, 65, 67, 69, 71];

test.each(MODES.map((mode, index) => ({ mode, root: WHITE_KEYS[index] ?? NaN })))(
  '$mode from $root is the white keys',
  ({ mode, root }) => {
    expect(scalePitches(root, mode, 60, 71)).toEqual(WHITE_KEYS);
  },
);

test('a scale repeats in every octave, below its root too', () => {
  expect([3, 4, 123, 124].map((pitch) => isInScale(pitch, 60, 'aeolian'))).toEqual([
    true,
    false,
    true,
    false,
  ]);
});
