import { screen } from '@testing-library/react-native';

import { createPerson } from '../person.ts';
import { launchApp } from '../phone.tsx';
import { songLink } from '../server.ts';

test('a stranger who opens the link of a private song is denied, and learns nothing', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong({ title: 'Secret', visibility: 'private' });

  launchApp({ signedInAs: await createPerson('Stranger'), link: songLink(song.id) });

  expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  expect(screen.queryByText('Secret')).not.toBeOnTheScreen();
});
