import { expect, test } from 'vitest';

import { lineOfText } from './text.ts';

const name = lineOfText(12);

test('stray spaces and line breaks are tidied before the length is checked', () => {
  expect(name.parse('   Night \r\n  Bus\t')).toBe('Night Bus');
});

test('accents, emoji and markup are kept', () => {
  expect(name.parse('<b>Città 🥁')).toBe('<b>Città 🥁');
});

test.each([
  ['only spaces', '  '],
  ['a NUL', 'a\0b'],
  ['half of a surrogate pair', 'a\ud83e'],
  ['too much text', 'x'.repeat(13)],
])('%s is refused', (_, text) => {
  expect(name.safeParse(text).success).toBe(false);
});
