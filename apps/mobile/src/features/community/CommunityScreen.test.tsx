import { PAGE_SIZE } from '@stepjam/core/api/paging';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap } from '../../../test/actions.ts';
import {
  createListedSong,
  findAsStranger,
  publishRender,
  uniqueTitle,
} from '../../../test/community.ts';
import { createPerson } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { orThrow } from '../../api/orThrow.ts';
import { listSongs } from '../../api/songs.ts';

async function findPublicSong() {
  const { title } = await createListedSong(await createPerson('Creator'));
  return { title, ...(await findAsStranger(title)) };
}

async function findRenderOfPrivateSong() {
  const creator = await createPerson('Creator');
  const { id, title } = await createListedSong(creator, { visibility: 'private' });
  const { publicUrl } = await publishRender(creator, id);
  return { title, publicUrl, ...(await findAsStranger(title)) };
}

function untilPlaying() {
  return waitFor(() => expect(screen.getByTestId('now-playing')).not.toBeBusy());
}

test('a public song with no render plays from its data', async () => {
  const { title } = await findPublicSong();

  await tap(`Play ${title}`);
  await untilPlaying();

  expect(screen.getByTestId('now-playing')).toHaveTextContent(title);
});

test('leaving the tab stops what was playing', async () => {
  const { title } = await findPublicSong();
  await tap(`Play ${title}`);
  await untilPlaying();

  await tap('Samples');

  expect(screen.queryByTestId('now-playing', { includeHiddenElements: true })).toBeNull();
});

test('a song with no notes says so, rather than play silence', async () => {
  const creator = await createPerson('Creator');
  const { title } = await creator.createSong({ title: uniqueTitle(), visibility: 'public' });
  await findAsStranger(title);

  await tap(`Play ${title}`);

  expect(await screen.findByText(`${title} has no notes yet`)).toBeOnTheScreen();
});

test('a stranger can play the render of a private song', async () => {
  const { title } = await findRenderOfPrivateSong();

  await tap(`Play ${title}`);

  expect(await screen.findByText(/^0:0[1-9] \/ 0:10$/)).toBeOnTheScreen();
});

test('a stranger is not offered the private song behind a render', async () => {
  const { title } = await findRenderOfPrivateSong();

  expect(screen.queryByRole('button', { name: `Open song ${title}` })).not.toBeOnTheScreen();
});

test('sharing a render shares its listening page', async () => {
  const { title, publicUrl: url, phone } = await findRenderOfPrivateSong();

  await tap(`Options for ${title}`);
  await tap('Share link');

  await waitFor(() => expect(phone.sharing.shareLink).toHaveBeenCalledWith({ url, title }));
});

test('a remix opens as a private song of my own', async () => {
  const { title, stranger } = await findPublicSong();

  await tap(`Options for ${title}`);
  await tap('Remix');
  await screen.findByTestId('song-editor');

  expect(await orThrow(listSongs(stranger.http))).toMatchObject([
    { role: 'creator', visibility: 'private' },
  ]);
});

test('the next page loads at the end of the list', async () => {
  const creator = await createPerson('Creator');
  const title = uniqueTitle();
  for (let count = 0; count <= PAGE_SIZE; count++) {
    await creator.createSong({ title, visibility: 'public' });
  }

  await findAsStranger(title);

  await waitFor(() => {
    const list = screen.getByTestId('community-list');
    fireEvent(list, 'endReached');
    expect(list.props.data).toHaveLength(PAGE_SIZE + 1);
  });
});

test('offline, Community says so and offers a retry', async () => {
  const phone = launchApp({ signedInAs: await createPerson('Listener') });
  phone.goOffline();

  await tap('Community');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
