import { test } from '@jest/globals';
import { by, element, expect } from 'detox';

import { createPerson } from '../test/person.ts';
import { songLink } from '../test/server.ts';
import { see } from './support/actions.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

test('a stranger who opens the link of a private song is denied, and learns nothing', async () => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong({ title: 'Secret', visibility: 'private' });
  await phone.startAs(await createPerson('Stranger'));

  await phone.openLink(songLink(song.id));

  await see(by.text('Access denied'));
  await expect(element(by.text('Secret'))).not.toExist();
});
