import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../test/actions.ts';
import { createListedSong, findAsStranger, uniqueTitle } from '../../../test/community.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { uploadSample } from '../../../test/samples.ts';
import { block } from '../../api/community.ts';

async function openMenuOfSong() {
  const { title } = await createListedSong(await createPerson('Creator'));
  await findAsStranger(title);
  await tap(`Options for ${title}`);
  return title;
}

test.each(['song', 'person'])('a %s can be reported from Community', async (kind) => {
  await openMenuOfSong();

  await tap(`Report this ${kind}`);
  await tap('Spam');
  await type('Details (optional)', 'Adverts,\nand nothing else');
  await tap('Send report');

  expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
  expect(await screen.findByTestId('community')).toBeOnTheScreen();
});

test('a shared sample can be reported', async () => {
  const { name } = await uploadSample(await createPerson('Uploader'), {
    name: uniqueTitle(),
    shared: true,
  });
  launchApp({ signedInAs: await createPerson('Listener') });
  await tap('Samples');
  fireEvent.press(await screen.findByTestId('source-community'));
  await type('Search sounds', name);

  await tap(`Options for ${name}`);
  await tap('Report this sample');
  await tap('Uses someone else’s work');
  await tap('Send report');

  expect(await screen.findByText('Report sent. Thank you.')).toBeOnTheScreen();
});

test('a report needs a reason', async () => {
  await openMenuOfSong();

  await tap('Report this song');
  await tap('Send report');

  expect(await screen.findByRole('alert', { name: 'Choose a reason.' })).toBeOnTheScreen();
});

test('blocking someone takes their songs out of the list', async () => {
  const title = await openMenuOfSong();

  await tap('Block Creator');
  await tap('Block');

  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});

test('a block can be lifted from Account', async () => {
  const [creator, stranger] = [await createPerson('Creator'), await createPerson('Stranger')];
  await block(creator.http, stranger.user.id);
  launchApp({ signedInAs: creator });

  await tap('Account');
  await tap('Blocked people');
  await tap('Unblock Stranger');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
