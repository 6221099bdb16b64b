import { expect, test } from 'vitest';

import { createFormatDate } from './formatDate.ts';

test.each([
  ['en', 'en-GB', '21 March'],
  ['en', 'en-US', 'March 21'],
  ['it', 'en-US', '21 marzo'],
] as const)('in %s, on a phone set to %s, a day reads "%s"', (language, phoneTag, expected) => {
  expect(createFormatDate(language, [phoneTag])('2030-03-21T12:00', 'day')).toBe(expected);
});
