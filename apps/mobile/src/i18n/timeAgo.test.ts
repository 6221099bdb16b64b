import { expect, test } from 'vitest';

import { createI18n } from './createI18n.ts';
import { timeAgo } from './timeAgo.ts';

const DAY_MINUTES = 24 * 60;

test.each([
  [-5, 'just now', 'adesso'],
  [0.9, 'just now', 'adesso'],
  [59, '59 min ago', '59 min fa'],
  [60, '1 h ago', 'un’ora fa'],
  [DAY_MINUTES, 'yesterday', 'ieri'],
  [3 * DAY_MINUTES, '3 days ago', '3 giorni fa'],
  [7 * DAY_MINUTES, 'last week', 'una settimana fa'],
  [65 * DAY_MINUTES, '2 months ago', '2 mesi fa'],
  [800 * DAY_MINUTES, '2 years ago', '2 anni fa'],
])('%d minutes read as "%s" and "%s"', (minutes, english, italian) => {
  expect(timeAgo(createI18n('en').t, minutes * 60_000)).toBe(english);
  expect(timeAgo(createI18n('it').t, minutes * 60_000)).toBe(italian);
});
