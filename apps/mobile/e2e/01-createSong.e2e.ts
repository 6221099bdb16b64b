import { test } from '@jest/globals';
import { by } from 'detox';

import { createPerson } from '../test/person.ts';
import { enter, expectSpoken, see, tap } from './support/actions.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

async function createFirstSong() {
  await phone.startAs(await createPerson('Creator'));

  await tap(by.id('first-song'));
  await enter(by.id('song-title'), 'Test');
  await tap(by.id('create-song'));
  await see(by.id('song-menu'));
}

test('a new song opens in the editor at 120 BPM, with pattern 1 at 1 measure', async () => {
  await createFirstSong();

  await expectSpoken(by.id('transport-bpm'), '120');
  await see(by.id('pattern-1'));
  await expectSpoken(by.id('pattern-length'), '1 measure');
});

test('Songs lists a new song as private', async () => {
  await createFirstSong();

  await tap(by.id('header-back'));

  await expectSpoken(by.id('song-row'), /^Test, Private/);
});
