import { randomUUID } from 'node:crypto';
import { createSampler } from '@stepjam/core/song';
import { screen } from '@testing-library/react-native';

import { tap } from '../actions.ts';
import { createPerson } from '../person.ts';
import { launchApp } from '../phone.tsx';
import { songLink } from '../server.ts';

async function openSongWithEightDrums() {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  const drums = Array.from({ length: 8 }, () =>
    createSampler(randomUUID(), { kind: 'drum', sampleId: null }),
  );
  await creator.edit(song.id, drums);

  launchApp({ signedInAs: creator, link: songLink(song.id) });
}

test('a ninth drum sampler is blocked with a limit message', async () => {
  await openSongWithEightDrums();

  await tap('Add sampler');
  await tap('Drum');

  expect(await screen.findByText(/A song can have up to 8 drum samplers/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Built-in' })).not.toBeOnTheScreen();
});

test('eight drums leave room for an instrument', async () => {
  await openSongWithEightDrums();

  await tap('Add sampler');
  await tap('Instrument');

  expect(await screen.findByRole('tab', { name: 'Built-in' })).toBeOnTheScreen();
});
