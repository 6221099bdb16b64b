import { DEFAULT_SAMPLER, type Sampler } from '@stepjam/core/song';
import { KICK } from '@stepjam/core/test/songs';
import { expect, test } from 'vitest';

import { envelopeOutline } from './envelopeOutline.ts';

function outlineOf(fields: Partial<Sampler>) {
  const sampler = { ...DEFAULT_SAMPLER, id: KICK, kind: 'drum', slot: 1, sampleId: null } as const;
  return envelopeOutline({ ...sampler, ...fields }, 1000);
}

test('an attack of 200 ms peaks a fifth of the way into a one-second sample', () => {
  expect(outlineOf({ attack: 200 })).toContainEqual({ position: 0.2, level: 1 });
});

test('an octave up, the same attack covers twice as much of the sample', () => {
  expect(outlineOf({ attack: 200, decay: 50, tune: 12 })).toContainEqual({
    position: 0.4,
    level: 1,
  });
});

test("a drum's outline spans exactly the trimmed part", () => {
  const outline = outlineOf({ trimStart: 0.25, trimEnd: 0.75 });

  expect([outline.at(0)?.position, outline.at(-1)?.position]).toEqual([0.25, 0.75]);
});

test('a sample trimmed to nothing has no outline', () => {
  expect(outlineOf({ trimStart: 0.5, trimEnd: 0.5 })).toEqual([]);
});
