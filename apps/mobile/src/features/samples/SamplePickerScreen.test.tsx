import { createNote } from '@stepjam/core/song';
import { screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../test/actions.ts';
import { openBeat } from '../../../test/editor.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { uploadSample } from '../../../test/samples.ts';
import { songLink } from '../../../test/server.ts';

async function openDrumPicker() {
  await tap('Add sampler');
  await tap('Drum');
}

async function tryAnotherKickInTheLoop() {
  const beat = await openBeat(({ kickAt }) => [createNote(kickAt(0))]);
  await tap('Play');
  await tap('Edit sound');
  await tap('Change sound');
  await tap(/^909 Kick,/);

  return beat;
}

test('a chosen drum becomes the selected track', async () => {
  await openBeat();
  await openDrumPicker();

  await type('Search sounds', '808 cowbell');
  await tap(/^808 Cowbell,/);
  await tap('Use 808 Cowbell');

  expect(
    await screen.findByRole('button', { name: '808 Cowbell', selected: true }),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('sample-picker')).not.toBeOnTheScreen();
});

test('hearing a drum and adding it leaves the loop playing', async () => {
  await openBeat();
  await tap('Play');
  await openDrumPicker();

  await tap(/^909 Kick,/);
  await tap('Use 909 Kick');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('one of my uploads can be added to a song', async () => {
  const { creator, savedSong } = await openBeat();
  const { id: sampleId } = await uploadSample(creator, { name: 'Doorbell' });
  await openDrumPicker();

  await tap('Mine');
  await tap(/^Doorbell,/);
  await tap('Use Doorbell');

  await waitFor(async () =>
    expect((await savedSong()).samplers).toContainEqual(expect.objectContaining({ sampleId })),
  );
});

test('a kit adds all of its samplers', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  launchApp({ signedInAs: creator, link: songLink(song.id) });
  await openDrumPicker();

  await tap('Kits');
  await tap('Add the Trap kit');

  await waitFor(async () => expect((await creator.readSong(song.id)).samplers).toHaveLength(7));
});

test('a kit that would pass the limit of drums cannot be added', async () => {
  await openBeat();
  await openDrumPicker();

  await tap('Kits');

  expect(await screen.findByRole('button', { name: 'Add the Trap kit' })).toBeDisabled();
});

test('trying a sound leaves the loop playing', async () => {
  await tryAnotherKickInTheLoop();

  expect(screen.getByRole('button', { name: 'Stop the loop' })).toBeOnTheScreen();
});

test('of the sounds that are tried, only the one that is used reaches the song', async () => {
  const { savedSong } = await tryAnotherKickInTheLoop();

  await tap(/^808 Kick,/);
  await tap('Use 808 Kick');

  expect(await screen.findByRole('heading', { name: '808 Kick' })).toBeOnTheScreen();
  await waitFor(async () => expect((await savedSong()).version).toBe(2));
});

test('a sound that was only tried is forgotten when the picker closes', async () => {
  await tryAnotherKickInTheLoop();

  await tap('Close');
  await tap('Change sound');

  expect(await screen.findByRole('button', { name: /^Dusty Kick,/ })).toBeSelected();
});
