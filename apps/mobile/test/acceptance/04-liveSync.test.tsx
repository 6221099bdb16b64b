import { createNote } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';

import { tap } from '../actions.ts';
import { findCell, openBeat, touch } from '../editor.ts';
import { createPerson } from '../person.ts';
import { at, stepsIn } from '../strokes.ts';
import { watchSong } from '../watchSong.ts';

async function openOnTwoPhones() {
  const beat = await openBeat();
  const otherPhone = await watchSong(await createPerson('Friend'), beat.songId);
  await screen.findByRole('button', { name: 'Go to Friend' });

  return { ...beat, otherPhone };
}

test('a step toggled here shows on the other phone', async () => {
  const { otherPhone, kickId } = await openOnTwoPhones();

  await touch('drum-grid', 'tap', [at(4, 0)]);

  await waitFor(() => expect(stepsIn(otherPhone.store.getState().song, kickId)).toEqual([4]));
});

test('a step toggled on the other phone shows here, and Activity lists the edit', async () => {
  const { otherPhone, kickAt } = await openOnTwoPhones();

  otherPhone.edit([createNote(kickAt(4))]);

  expect(await findCell('Step 5', { checked: true })).toBeOnTheScreen();
  await tap('Song menu');
  await tap('Activity');
  expect(await screen.findByText('Friend added a note to Dusty Kick')).toBeOnTheScreen();
});
