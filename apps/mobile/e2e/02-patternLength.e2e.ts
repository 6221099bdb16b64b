import { expect, test } from '@jest/globals';
import { by } from 'detox';

import { findAll, see, tap } from './support/actions.ts';
import { createBeat } from './support/beat.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

async function openLengthSelector() {
  const { creator, songId } = await createBeat();
  await phone.openSongAs(creator, songId);

  await tap(by.id('pattern-length'));
  await see(by.id('length-8'));
}

test('the length selector offers only 1, 2, 4 and 8 measures', async () => {
  await openLengthSelector();

  const choices = await findAll(by.text(/^\d+ steps$/));

  expect(choices.map(({ text }) => text)).toEqual([
    '16 steps',
    '32 steps',
    '64 steps',
    '128 steps',
  ]);
});

test('choosing 4 measures shows 64 steps', async () => {
  await openLengthSelector();

  await tap(by.id('length-4'));

  for (const page of [1, 2, 3, 4]) {
    await tap(by.id(`page-${page}`));
    await see(by.id(`step-${page * 16}`));
  }
  expect(await findAll(by.text(/^\d+–\d+$/))).toHaveLength(4);
});
