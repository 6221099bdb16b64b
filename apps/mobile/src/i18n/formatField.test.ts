import { expect, it } from 'vitest';

import { createI18n } from './createI18n.ts';
import { formatField } from './formatField.ts';

it.each([
  ['attack', 200, '200 ms', '200 ms'],
  ['release', 1250, '1.25 s', '1,25 s'],
  ['hpCutoff', 180, '180 Hz', '180 Hz'],
  ['lpCutoff', 1200, '1.2 kHz', '1,2 kHz'],
  ['reverbSend', 0.4, '40%', '40%'],
  ['pan', -0.24, 'L 24', 'Sx 24'],
  ['pan', 0, 'Centre', 'Centro'],
  ['pitchOffset', 4, '+4', '+4'],
  ['tune', -0.5, '−0.5', '−0,5'],
  ['lengthMeasures', 1, '1 measure', '1 battuta'],
] as const)('words %s %d as "%s", and in Italian as "%s"', (field, value, english, italian) => {
  const wordedIn = (language: 'en' | 'it') =>
    formatField(createI18n(language).getFixedT(language, ['units', 'music']), field, value);

  expect([wordedIn('en'), wordedIn('it')]).toEqual([english, italian]);
});
