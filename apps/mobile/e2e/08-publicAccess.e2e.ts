import { expect, test } from '@jest/globals';
import { createNote } from '@stepjam/core/song';
import { by, element, waitFor } from 'detox';

import { createPerson } from '../test/person.ts';
import { enter, see, tap } from './support/actions.ts';
import { createBeat } from './support/beat.ts';
import { eventually, PATIENCE_MS } from './support/eventually.ts';
import { connectPhone } from './support/phone.ts';

const phone = connectPhone();

async function openFromCommunity(title: string) {
  const card = by.id('community-entry').withDescendant(by.text(title));

  await tap(by.id('tab-community'));
  await enter(by.id('search-community'), title);
  await tap(by.id('open-song').withAncestor(card));
}

async function seeAmongEditors(name: string) {
  const editor = by.text(name).withAncestor(by.id('participant-editor'));

  await tap(by.id('song-menu'));
  await tap(by.id('open-song-settings'));
  await waitFor(element(editor)).toExist().withTimeout(PATIENCE_MS);
  await element(by.id('song-settings')).scrollTo('bottom');
  await see(editor);
}

test('a stranger who opens a song from Community and edits it is listed as an editor', async () => {
  const { creator, songId, kickAt, savedNotes } = await createBeat('Open to all');
  await creator.edit(songId, [createNote(kickAt(0))]);
  await phone.startAs(await createPerson('Stranger'));

  await openFromCommunity('Open to all');
  await tap(by.id('step-5'));

  await eventually(async () =>
    expect(await savedNotes()).toMatchObject([{ step: 0 }, { step: 4 }]),
  );
  await seeAmongEditors('Stranger');
});
