import { creditListSchema, kitListSchema } from '@stepjam/core/api/library';
import { sampleListSchema } from '@stepjam/core/api/samples';
import { describe, expect, it } from 'vitest';

import { useTestServer } from '../../test/testServer.ts';

const server = useTestServer();

async function fetchLibrary() {
  const creator = await server.signUp('creator');
  return {
    ...sampleListSchema.parse((await creator.get('/samples?source=builtin')).json()),
    ...kitListSchema.parse((await creator.get('/kits')).json()),
    ...creditListSchema.parse((await creator.get('/credits')).json()),
  };
}

async function tracksOfKit(name: string) {
  const { kits, samples } = await fetchLibrary();
  const samplers = kits.find((kit) => kit.name === name)?.samplers ?? [];

  return samplers.map((sampler) => ({
    ...sampler,
    category: samples.find(({ id }) => id === sampler.sampleId)?.category,
  }));
}

describe.each(['House', 'Techno', 'Trap', 'Boom Bap', 'Rock', 'Pop'])('the %s kit', (name) => {
  it('uses only sounds of the library', async () => {
    const categories = (await tracksOfKit(name)).map(({ category }) => category);

    expect(categories).not.toContain(undefined);
  });

  it('has a kick, a bass and a chord instrument', async () => {
    const tracks = await tracksOfKit(name);

    expect(tracks.at(0)).toMatchObject({ kind: 'drum', category: 'kicks' });
    expect(tracks.at(-2)).toMatchObject({ kind: 'instrument', category: 'bass' });
    expect(tracks.at(-1)).toMatchObject({ kind: 'instrument' });
  });

  it('has a closed and an open hat that choke each other', async () => {
    const hats = (await tracksOfKit(name)).filter(({ category }) => category === 'hats');

    expect(hats).toMatchObject([{ chokeGroup: 1 }, { chokeGroup: 1 }]);
  });
});

describe('the credits', () => {
  it('account for every sound', async () => {
    const { credits, samples } = await fetchLibrary();

    expect(credits.reduce((sum, { soundCount }) => sum + soundCount, 0)).toBe(samples.length);
  });

  it('carry the notice that the MIT licence requires', async () => {
    const { credits } = await fetchLibrary();

    const notice = credits.find(({ licence }) => licence === 'MIT')?.notice;
    expect(notice).toMatch(/Copyright ©.*Permission is hereby granted/s);
  });
});
