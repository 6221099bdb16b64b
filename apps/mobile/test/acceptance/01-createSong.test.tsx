import { screen } from '@testing-library/react-native';

import { tap, type } from '../actions.ts';
import { createPerson } from '../person.ts';
import { launchApp } from '../phone.tsx';

async function createFirstSong() {
  launchApp({ signedInAs: await createPerson('Creator') });

  await tap('Create your first song');
  await type('Title', 'Test');
  await tap('Create song');
  await screen.findByRole('heading', { name: 'Test' });
}

test('a new song opens in the editor at 120 BPM, on pattern 1 at 1 measure', async () => {
  await createFirstSong();

  expect(screen.getByTestId('transport-bpm')).toHaveTextContent(/120/);
  expect(screen.getByTestId('pattern-1')).toBeSelected();
  expect(screen.getByTestId('pattern-length')).toHaveTextContent('1 measure');
});

test('Songs lists a new song as private', async () => {
  await createFirstSong();

  await tap('Back');

  expect(await screen.findByRole('button', { name: /^Test, Private/ })).toBeOnTheScreen();
});
