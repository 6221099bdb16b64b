import { expect, test } from '@jest/globals';
import { createNote } from '@stepjam/core/song';
import { by } from 'detox';

import { createPerson } from '../test/person.ts';
import { stepsIn } from '../test/strokes.ts';
import { A_NOTE, expectSpoken, see, tap } from './support/actions.ts';
import { createBeat } from './support/beat.ts';
import { eventually } from './support/eventually.ts';
import { connectPhone } from './support/phone.ts';
import { scriptSecondPhone } from './support/secondPhone.ts';

const LIVE_MS = 3000;

const phone = connectPhone();
const secondPhone = scriptSecondPhone();

async function openOnTwoPhones() {
  const beat = await createBeat();
  await phone.openSongAs(beat.creator, beat.songId);
  const theirs = await secondPhone.openSongAs(await createPerson('Friend'), beat.songId);
  await see(by.id('online-person'));

  return { ...beat, theirs };
}

test('a step toggled here shows on the other phone within 3 seconds', async () => {
  const { theirs, kickId } = await openOnTwoPhones();

  await tap(by.id('step-5'));

  await eventually(
    () => expect(stepsIn(theirs.store.getState().song, kickId)).toEqual([4]),
    LIVE_MS,
  );
});

test('a step toggled on the other phone shows here within 3 seconds', async () => {
  const { theirs, kickAt } = await openOnTwoPhones();

  theirs.edit([createNote(kickAt(4))]);

  await expectSpoken(by.id('step-5'), A_NOTE, LIVE_MS);
});

test("Activity lists the other phone's edit", async () => {
  const { theirs, kickAt } = await openOnTwoPhones();
  theirs.edit([createNote(kickAt(4))]);

  await tap(by.id('song-menu'));
  await tap(by.id('open-activity'));

  await see(by.text('Friend added a note to Dusty Kick'));
});
