import { expect, type Page } from '@playwright/test';
import { createPerson } from '@stepjam/mobile/test/person.ts';
import { songLink } from '@stepjam/mobile/test/server.ts';

import { test } from './fixtures.ts';

const RIGHT_SIDE = { x: 386, y: 600 };

function named(phone: Page, name: string) {
  return phone.getByLabel(name, { exact: true });
}

test('one drag pulls the end of a note on to the next page', async ({ openPhone }) => {
  const creator = await createPerson('Creator');
  const song = await creator.createSong();
  const phone = await openPhone({ signedInAs: creator, link: songLink(song.id) });
  await named(phone, 'Add the Boom Bap kit').tap();
  await named(phone, 'Upright Bass').tap();
  await named(phone, 'C2, step 5').tap();

  await named(phone, 'C2, step 5').hover();
  // Sent together, since on a slow machine a pause between them would be a hold.
  await Promise.all([phone.mouse.down(), phone.mouse.move(RIGHT_SIDE.x, RIGHT_SIDE.y)]);
  await named(phone, 'C2, step 12').hover();
  await phone.mouse.up();

  const savedNotes = async () => (await creator.readSong(song.id)).notes;
  await expect.poll(savedNotes).toMatchObject([{ step: 4, lengthSteps: 8 }]);
});
