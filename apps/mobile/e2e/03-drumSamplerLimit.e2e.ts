import { randomUUID } from 'node:crypto';

import { test } from '@jest/globals';
import { createSampler } from '@stepjam/core/song';
import { by, element, expect } from 'detox';

import { createPerson } from '../test/person.ts';
import { see, tap } from './support/actions.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

test('a ninth drum sampler is blocked with a limit message', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  const drums = Array.from({ length: 8 }, () =>
    createSampler(randomUUID(), { kind: 'drum', sampleId: null }),
  );
  await creator.edit(song.id, drums);
  await phone.openSongAs(creator, song.id);

  await tap(by.id('add-sampler'));
  await tap(by.id('add-drum'));

  await see(by.text(/^A song can have up to 8 drum samplers.*$/));
  await expect(element(by.id('sample-picker'))).not.toExist();
});
