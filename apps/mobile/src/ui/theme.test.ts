import { expect, test } from 'vitest';

import { colors, trackColor } from './theme.ts';

const SLOTS = [1, 2, 3, 4, 5, 6, 7, 8];
const INKS = ['text', 'quiet', 'accent', 'warning', 'danger'] as const;
const GROUNDS = [colors.ground, colors.panel, colors.raised, colors.line];

/** WCAG 2's relative luminance. */
function luminance(color: string) {
  const weighted = [0.2126, 0.7152, 0.0722].map((weight, channel) => {
    const value = parseInt(color.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  });

  return weighted.reduce((sum, part) => sum + part);
}

function contrast(light: string, dark: string) {
  return (luminance(light) + 0.05) / (luminance(dark) + 0.05);
}

test.each(INKS)('%s text meets WCAG AA on every ground', (ink) => {
  expect(Math.min(...GROUNDS.map((ground) => contrast(colors[ink], ground)))).toBeGreaterThan(4.5);
});

test.each(['accent', 'text'] as const)(
  'dark text meets WCAG AA on a control filled with %s',
  (fill) => {
    expect(contrast(colors[fill], colors.ground)).toBeGreaterThan(4.5);
  },
);

test.each(['ground', 'panel', 'raised'] as const)('faint shapes meet WCAG AA on %s', (ground) => {
  expect(contrast(colors.faint, colors[ground])).toBeGreaterThan(3);
});

test.each(SLOTS)('dark text meets WCAG AA on track colour %d', (slot) => {
  expect(contrast(trackColor({ kind: 'drum', slot }), colors.ground)).toBeGreaterThan(4.5);
});

test('five drums and three instruments all differ in colour', () => {
  const drums = SLOTS.slice(0, 5).map((slot) => trackColor({ kind: 'drum', slot }));
  const instruments = SLOTS.slice(0, 3).map((slot) => trackColor({ kind: 'instrument', slot }));

  expect(new Set([...drums, ...instruments]).size).toBe(8);
});
