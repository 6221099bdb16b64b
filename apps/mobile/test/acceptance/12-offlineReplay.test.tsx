import { screen, waitFor } from '@testing-library/react-native';

import { openBeat, touch } from '../editor.ts';
import { createPerson } from '../person.ts';
import { songLink } from '../server.ts';
import { at, stepsIn } from '../strokes.ts';
import { watchSong } from '../watchSong.ts';

async function toggleThreeNotesOffline() {
  const { phone, songId, kickId } = await openBeat();
  const otherPhone = await watchSong(await createPerson('Friend'), songId);

  phone.goOffline();
  for (const column of [0, 3, 6]) await touch('drum-grid', 'tap', [at(column, 0)]);
  await screen.findByText('Pending sync · 3');

  const stepsOnOtherPhone = () => stepsIn(otherPhone.store.getState().song, kickId);
  return { phone, songId, stepsOnOtherPhone };
}

test('notes toggled offline wait on the phone, under an offline banner', async () => {
  const { stepsOnOtherPhone } = await toggleThreeNotesOffline();

  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(stepsOnOtherPhone()).toEqual([]);
});

test('on reconnecting all three reach another phone, and the badge clears', async () => {
  const { phone, stepsOnOtherPhone } = await toggleThreeNotesOffline();

  phone.goOnline();

  await waitFor(() => expect(stepsOnOtherPhone()).toEqual([0, 3, 6]));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('they still arrive if the app was closed in between', async () => {
  const { phone, songId, stepsOnOtherPhone } = await toggleThreeNotesOffline();

  phone.restart(songLink(songId));
  await screen.findByText('Pending sync · 3');
  phone.goOnline();

  await waitFor(() => expect(stepsOnOtherPhone()).toEqual([0, 3, 6]));
});
