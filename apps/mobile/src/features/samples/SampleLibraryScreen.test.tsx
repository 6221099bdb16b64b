import { PAGE_SIZE } from '@stepjam/core/api/paging';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tap, type } from '../../../test/actions.ts';
import { createPerson, type Person } from '../../../test/person.ts';
import { launchApp } from '../../../test/phone.tsx';
import { uploadSample, uploadSamples, uploadsOf } from '../../../test/samples.ts';

async function openLibrary(person: Person, source = 'builtin') {
  const phone = launchApp({ signedInAs: person });
  await tap('Samples');
  fireEvent.press(await screen.findByTestId(`source-${source}`));
  return phone;
}

async function openMenuOfMyUpload(shared = false) {
  const uploader = await createPerson('Uploader');
  await uploadSample(uploader, { name: 'Doorbell', shared });
  await openLibrary(uploader, 'mine');
  await tap('Options for Doorbell');
  return uploader;
}

test('a category shows only its own sounds', async () => {
  await openLibrary(await createPerson('Listener'));

  await tap('Claps');

  expect(await screen.findByText('808 Clap')).toBeOnTheScreen();
  expect(screen.queryByText('808 Kick')).not.toBeOnTheScreen();
});

test('a new search looks beyond the open category', async () => {
  await openLibrary(await createPerson('Listener'));
  await tap('Kicks');

  await type('Search sounds', 'marimba');

  expect(await screen.findByText('Marimba')).toBeOnTheScreen();
});

test('a tapped sound plays', async () => {
  const phone = await openLibrary(await createPerson('Listener'));

  await tap(/^Boom Kick,/);

  await waitFor(() => expect(phone.keepAwake).toHaveBeenCalled());
});

test('an upload can be renamed', async () => {
  await openMenuOfMyUpload();

  await tap('Rename or edit');
  await type('Name', 'Front door');
  await tap('Save');

  expect(await screen.findByRole('button', { name: /^Front door,/ })).toBeOnTheScreen();
});

test.each([
  ['Share with Community', true],
  ['Stop sharing', false],
])('"%s" takes effect on the server', async (action, shared) => {
  const uploader = await openMenuOfMyUpload(!shared);

  await tap(action);

  await waitFor(async () => expect(await uploadsOf(uploader)).toMatchObject([{ shared }]));
});

test('deleting an upload frees its slot', async () => {
  await openMenuOfMyUpload();

  await tap('Delete sample');
  await tap('Delete');

  expect(await screen.findByText('0 of 30 used')).toBeOnTheScreen();
});

test('Community finds what others have shared, and not what they keep to themselves', async () => {
  const friend = await createPerson('Friend');
  await uploadSample(friend, { name: `Caffè ${friend.user.id}`, shared: true });
  await uploadSample(friend, { name: `Secret caffè ${friend.user.id}` });
  await openLibrary(await createPerson('Listener'), 'community');

  await type('Search sounds', `CAFFE ${friend.user.id}`);

  expect(await screen.findByTestId('sample-row')).toHaveAccessibleName(/^Caffè .*, Friend,/);
});

test('Community loads its next page at the end of the list', async () => {
  const [friend, listener] = [await createPerson('Friend'), await createPerson('Listener')];
  const name = friend.user.id;
  await uploadSample(listener, { name, shared: true });
  await uploadSamples(friend, PAGE_SIZE, { name, shared: true });
  await openLibrary(listener, 'community');
  await type('Search sounds', name);

  await waitFor(() => {
    const list = screen.getByTestId('sample-list');
    fireEvent(list, 'endReached');
    expect([list.props.data].flat(2)).toHaveLength(PAGE_SIZE + 1);
  });
});

test('Credits gives each source with its licence', async () => {
  await openLibrary(await createPerson('Listener'));

  await tap('Sound credits');

  expect(await screen.findByText(/CC0-1.0 licence/)).toBeOnTheScreen();
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
