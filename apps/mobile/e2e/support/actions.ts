import { expect } from '@jest/globals';
import { element, waitFor } from 'detox';

import { eventually, PATIENCE_MS } from './eventually.ts';

type Matcher = Detox.NativeMatcher;

/** A cell says its velocity only when it holds a note. */
export const A_NOTE = /velocity \d+/;

export async function see(matcher: Matcher) {
  await waitFor(element(matcher)).toBeVisible().withTimeout(PATIENCE_MS);
}

export async function tap(matcher: Matcher) {
  await see(matcher);
  await element(matcher).tap();
}

export async function hold(matcher: Matcher) {
  await see(matcher);
  await element(matcher).longPress();
}

/** Sets the text at once, so that no autocorrection changes it, and presses the return key. */
export async function enter(matcher: Matcher, text: string) {
  await tap(matcher);
  await element(matcher).replaceText(text);
  await element(matcher).tapReturnKey();
}

export async function findAll(matcher: Matcher): Promise<Detox.ElementAttributes[]> {
  const found = await element(matcher).getAttributes();
  return 'elements' in found ? found.elements : [found];
}

/** Waits for what a screen reader would say. Android adds a control's value to its label. */
export async function expectSpoken(matcher: Matcher, words: string | RegExp, timeoutMs?: number) {
  await eventually(async () => {
    const [control] = await findAll(matcher);
    expect([control?.label, control?.value].join(', ')).toMatch(words);
  }, timeoutMs);
}
