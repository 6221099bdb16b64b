import { expect, it } from 'vitest';

import { plainWav, tone, toneFormat } from '../../test/wavParts.ts';
import { writeWav } from './writeWav.ts';

it('writes a 44-byte header and then the audio', () => {
  const format = toneFormat(48_000, 16, 2);

  expect(writeWav({ ...format, data: tone(format) })).toEqual(plainWav(format));
});

it('pads odd-sized audio without counting the pad as audio', () => {
  const format = { ...toneFormat(44_100, 24, 1), frameCount: 3 };

  expect(writeWav({ ...format, data: tone(format) })).toEqual(plainWav(format));
});
