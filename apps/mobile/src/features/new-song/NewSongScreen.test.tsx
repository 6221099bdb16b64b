import { screen } from '@testing-library/react-native';

import { perform, tap, type } from '../../../test/actions.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { orThrow } from '../../api/orThrow.ts';
import { listSongs } from '../../api/songs.ts';
import type { Services } from '../../services/services.ts';

async function startNewSong(title: string, services?: Partial<Services>) {
  const creator = await createPerson('Creator');
  const phone = launchApp({ signedInAs: creator, services });
  await tap('New song');
  await type('Title', title);

  return { creator, phone };
}

test('the song is made with the title, visibility and tempo that were chosen', async () => {
  const { creator } = await startNewSong(' Late ');

  await tap('Public');
  await tap('Increase Tempo');
  await perform('Tempo', 'increment');
  await tap('Create song');
  await screen.findByRole('heading', { name: 'Late' });

  expect(await orThrow(listSongs(creator.http))).toMatchObject([
    { title: 'Late', visibility: 'public', bpm: 122 },
  ]);
});

test('a blank title is refused beside its field', async () => {
  await startNewSong('   ');

  await tap('Create song');

  expect(await screen.findByRole('alert')).toHaveTextContent(/1 to 60 characters/);
});

test('a failure to create keeps what was typed', async () => {
  const { phone } = await startNewSong('Late');
  phone.goOffline();

  await tap('Create song');
  await screen.findByText("Can't reach server");

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Late');
});

test('closing asks before it discards a typed title', async () => {
  await startNewSong('Late');

  await tap('Close');
  await tap('Discard');

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen();
});

test('a song that is made after the screen was closed is listed, and does not replace Songs', async () => {
  await startNewSong('Late', {
    async fetch(url, options) {
      if (options.method === 'POST') {
        await tap('Close');
        await tap('Discard');
        await screen.findByRole('heading', { name: 'Songs' });
      }
      return fetch(url, options);
    },
  });

  await tap('Create song');

  await screen.findByText('Late');
  expect(screen.getByRole('heading', { name: 'Songs' })).toBeOnTheScreen();
});
