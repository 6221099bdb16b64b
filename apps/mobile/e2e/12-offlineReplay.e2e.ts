import { expect, test } from '@jest/globals';
import { by } from 'detox';

import { createPerson } from '../test/person.ts';
import { stepsIn } from '../test/strokes.ts';
import { see, tap } from './support/actions.ts';
import { createBeat } from './support/beat.ts';
import { eventually } from './support/eventually.ts';
import { connectPhone } from './support/phone.ts';
import { scriptSecondPhone } from './support/secondPhone.ts';

const phone = connectPhone();
const secondPhone = scriptSecondPhone();

test('three notes toggled offline reach another phone on reconnecting, and the badge clears', async () => {
  const { creator, songId, kickId } = await createBeat();
  await phone.openSongAs(creator, songId);
  const theirs = await secondPhone.openSongAs(await createPerson('Friend'), songId);
  const theirSteps = () => stepsIn(theirs.store.getState().song, kickId);

  await phone.goOffline();
  await see(by.id('offline-banner'));
  for (const step of [1, 4, 7]) await tap(by.id(`step-${step}`));
  await see(by.text('Pending sync · 3'));
  expect(theirSteps()).toEqual([]);

  await phone.goOnline();

  await eventually(() => expect(theirSteps()).toEqual([0, 3, 6]));
  await see(by.text('Saved'));
});
