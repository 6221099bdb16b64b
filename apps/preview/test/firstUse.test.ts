import { expect } from '@playwright/test';
import { createPerson, PASSWORD, uniqueEmail } from '@stepjam/mobile/test/person.ts';
import { songLink } from '@stepjam/mobile/test/server.ts';

import { test } from './fixtures.ts';

test.use({ viewport: { width: 320, height: 568 } });

test('on the smallest phone, a newcomer gets from an invitation into the song without scrolling', async ({
  openPhone,
}) => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  const invitation = await creator.createInvitation(song.id);
  const creatorsPhone = await openPhone({ signedInAs: creator, link: songLink(song.id) });
  const phone = await openPhone({ link: invitation.url });

  await phone.getByLabel('E-mail', { exact: true }).fill(uniqueEmail('friend'));
  await phone.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expect(phone.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
  await phone.getByRole('button', { name: 'Continue' }).tap();

  await phone.getByLabel('Display name').fill('Friend');
  await expect(phone.getByRole('button', { name: 'Start' })).toBeInViewport({ ratio: 1 });
  await phone.getByRole('button', { name: 'Start' }).tap();

  await expect(creatorsPhone.getByTestId('online-person')).toHaveText('F');
});
