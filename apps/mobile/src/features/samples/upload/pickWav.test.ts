import { err, ok } from 'neverthrow';
import { expect, test, vi } from 'vitest';

import { pickWav } from './pickWav.ts';

const FILE = { name: 'Tone.wav', sizeBytes: 1000, modifiedAtMs: 0 };

test('closing the picker is no failure', async () => {
  expect(await pickWav(() => Promise.resolve(null))).toEqual(ok(null));
});

test('a huge file is refused without being read', async () => {
  const read = vi.fn();

  const picked = await pickWav(() => Promise.resolve({ ...FILE, sizeBytes: 2e9, read }));

  expect(picked).toEqual(err({ reason: 'too_big', sizeBytes: 2e9 }));
  expect(read).not.toHaveBeenCalled();
});

test('a file that the phone cannot read is refused as unreadable', async () => {
  const read = () => Promise.reject(new Error('Not downloaded'));

  const picked = await pickWav(() => Promise.resolve({ ...FILE, read }));

  expect(picked).toEqual(err({ reason: 'unreadable' }));
});
