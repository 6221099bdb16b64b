import { describe, expect, it } from 'vitest';

import { createBuilder } from './createBuilder.ts';
import { museScoreHit } from './sources/museScore.ts';
import { sonicPi } from './sources/sonicPi.ts';
import type { Source } from './sources/source.ts';
import { cymbal } from './synths/metals.ts';

const builder = createBuilder();

function build(source: Source) {
  return builder.build({ name: 'Hat', category: 'hats', source });
}

describe('createBuilder', () => {
  it.each([
    sonicPi('hat_gnu'),
    museScoreHit('Standard', 42),
    cymbal({ seconds: 0.1, hz: 8000, noiseGain: 1 }),
  ])('builds the same bytes every time from $origin', async (source) => {
    expect(await build(source)).toEqual(await build(source));
  });

  it('names a preset that the sound bank lacks, rather than play another', async () => {
    await expect(build(museScoreHit('Kazoo', 60))).rejects.toThrow('Kazoo');
  });
});
